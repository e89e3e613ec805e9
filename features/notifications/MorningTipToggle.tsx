import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeDialog } from '@/components/DateTimeDialog';
import { TextButton } from '@/components/TextButton';
import { useSettings } from '@/contexts/useSettings';
import { NotificationToggle } from './NotificationToggle';
import { useUpdateNotificationPrefs } from './useUpdateNotificationPrefs';

export function MorningTipToggle(): ReactNode {
  const { t } = useTranslation();
  const { morningTip, morningTime } = useSettings().notificationPrefs;
  const updateNotificationPrefs = useUpdateNotificationPrefs();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <NotificationToggle kind="morningTip" description={t('morningTip.description')}>
      {morningTip && (
        <TextButton
          variant="body"
          label={t('morningTip.time', { time: morningTime })}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <DateTimeDialog
          mode="time"
          title={t('morningTip.pickerTitle')}
          initialValue={morningTime}
          onConfirm={(time) => updateNotificationPrefs({ morningTime: time })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </NotificationToggle>
  );
}
