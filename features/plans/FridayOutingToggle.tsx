import type { PlaceKind } from '@copriti/core/places';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/TextButton';
import { useSettings } from '@/contexts/useSettings';
import { NotificationToggle } from '../notifications/NotificationToggle';
import { useUpdateNotificationPrefs } from '../notifications/useUpdateNotificationPrefs';
import { TownChooser } from '../places/TownChooser';
import { usePlace } from '../places/usePlace';
import { useSavedPlaces } from '../places/useSavedPlaces';

const OUTING_KINDS: readonly PlaceKind[] = ['municipality', 'hut', 'pass', 'peak'];

/** Turning it on without a place selects the first saved one. */
export function FridayOutingToggle(): ReactNode {
  const { t } = useTranslation();
  const { fridayOuting, outingPlaceId } = useSettings().notificationPrefs;
  const updateNotificationPrefs = useUpdateNotificationPrefs();
  const place = usePlace(outingPlaceId);
  const defaultPlaceId = useSavedPlaces().find(({ kind }) => OUTING_KINDS.includes(kind))?.id;
  const [isChoosing, setIsChoosing] = useState(false);

  const selectDefaultPlace = useEffectEvent(() => {
    if (defaultPlaceId) updateNotificationPrefs({ outingPlaceId: defaultPlaceId });
  });
  useEffect(() => {
    if (fridayOuting && outingPlaceId === null) selectDefaultPlace();
  }, [fridayOuting, outingPlaceId]);

  return (
    <NotificationToggle kind="fridayOuting" description={t('plans.outing.description')}>
      {fridayOuting && (
        <TextButton
          variant="body"
          label={place?.name ?? t('plans.outing.choosePlace')}
          accessibilityHint={t('plans.outing.choosePlace')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <TownChooser
          title={t('plans.fields.place.title')}
          kinds={OUTING_KINDS}
          hasCurrentPlace={false}
          onSelect={({ id }) => updateNotificationPrefs({ outingPlaceId: id })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </NotificationToggle>
  );
}
