import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/TextButton';
import { useSettings } from '@/contexts/useSettings';
import { NotificationToggle } from '../notifications/NotificationToggle';
import { useUpdateNotificationPrefs } from '../notifications/useUpdateNotificationPrefs';
import { usePlace } from '../places/usePlace';
import { SkiAreaChooser } from './SkiAreaChooser';

/** Turning it on without a ski area asks for one; declining turns it off again. */
export function FreshSnowToggle(): ReactNode {
  const { t } = useTranslation();
  const { freshSnow, snowPlaceId } = useSettings().notificationPrefs;
  const updateNotificationPrefs = useUpdateNotificationPrefs();
  const skiArea = usePlace(snowPlaceId);
  const [isChanging, setIsChanging] = useState(false);
  const needsSkiArea = freshSnow && skiArea === null;

  function closeChooser(): void {
    setIsChanging(false);
    if (needsSkiArea) updateNotificationPrefs({ freshSnow: false });
  }

  return (
    <NotificationToggle kind="freshSnow" description={t('snow.push.description')}>
      {freshSnow && skiArea && (
        <TextButton
          variant="body"
          label={skiArea.name}
          accessibilityHint={t('snow.search')}
          onPress={() => setIsChanging(true)}
        />
      )}
      {(isChanging || needsSkiArea) && (
        <SkiAreaChooser
          onSelect={({ id }) => updateNotificationPrefs({ freshSnow: true, snowPlaceId: id })}
          onClose={closeChooser}
        />
      )}
    </NotificationToggle>
  );
}
