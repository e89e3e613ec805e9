import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceNotificationToggle } from '../notifications/PlaceNotificationToggle';
import { SkiAreaChooser } from './SkiAreaChooser';

export function FreshSnowToggle(): ReactNode {
  const { t } = useTranslation();
  return (
    <PlaceNotificationToggle
      kind="freshSnow"
      description={t('snow.push.description')}
      placeHint={t('snow.search')}
      renderChooser={(props) => <SkiAreaChooser {...props} />}
    />
  );
}
