import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';

export function AccuracyAddress(): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  return (
    <View>
      <Text variant="caption" color="textSecondary">
        {t('settings.accuracy')}
      </Text>
      <Text selectable>{`${apiUrl.replace(/\/$/, '')}/accuracy`}</Text>
    </View>
  );
}
