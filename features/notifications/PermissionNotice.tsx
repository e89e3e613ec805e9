import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useServices } from '@/contexts/ServicesContext';
import { usePushPermission, useRequestPushPermission } from './usePushPermission';

/** Says how to grant the permission while it is missing. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <View>
      <Notice icon="bell-off-outline" message={t(`notifications.permission.${permission}.message`)} />
      <TextButton
        variant="body"
        label={t(`notifications.permission.${permission}.action`)}
        onPress={permission === 'denied' ? () => pushGateway.openSystemSettings() : requestPermission}
      />
    </View>
  );
}
