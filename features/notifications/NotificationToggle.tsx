import type { PushKind } from '@copriti/core/notifications';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toggle } from '@/components/Toggle';
import { useSettings } from '@/contexts/useSettings';
import { TOGGLE_KEYS } from './notificationPrefs';
import { usePushPermission, useRequestPushPermission } from './usePushPermission';
import { useUpdateNotificationPrefs } from './useUpdateNotificationPrefs';

interface NotificationToggleProps extends PropsWithChildren {
  kind: PushKind;
  description: string;
}

/** The toggle of one kind of push, labelled like its Android channel. It stays on when permission is refused. */
export function NotificationToggle({ kind, description, children }: NotificationToggleProps): ReactNode {
  const { t } = useTranslation();
  const { notificationPrefs } = useSettings();
  const updateNotificationPrefs = useUpdateNotificationPrefs();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  function handleChange(isOn: boolean): void {
    updateNotificationPrefs({ [TOGGLE_KEYS[kind]]: isOn });
    if (isOn && permission === 'requestable') void requestPermission();
  }

  return (
    <Toggle
      label={t(`notifications.channels.${kind}`)}
      description={description}
      isOn={notificationPrefs[TOGGLE_KEYS[kind]]}
      onChange={handleChange}
    >
      {children}
    </Toggle>
  );
}
