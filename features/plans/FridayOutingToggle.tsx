import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OUTING_KINDS } from '../mountain/outingKinds';
import { PlaceNotificationToggle } from '../notifications/PlaceNotificationToggle';
import { TownChooser } from '../places/TownChooser';
import { TOWN_KINDS } from '../places/userPlaces';

const PLACE_KINDS = [...TOWN_KINDS, ...OUTING_KINDS];

export function FridayOutingToggle(): ReactNode {
  const { t } = useTranslation();
  return (
    <PlaceNotificationToggle
      kind="fridayOuting"
      description={t('plans.outing.description')}
      placeHint={t('plans.outing.choosePlace')}
      renderChooser={(props) => (
        <TownChooser
          title={t('plans.fields.place.title')}
          kinds={PLACE_KINDS}
          hasCurrentPlace={false}
          {...props}
        />
      )}
    />
  );
}
