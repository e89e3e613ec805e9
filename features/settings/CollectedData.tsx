import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme';
import { EraseDataButton } from './EraseDataButton';

const TOPICS = [
  { key: 'phone', icon: 'cellphone' },
  { key: 'position', icon: 'near-me' },
  { key: 'notifications', icon: 'bell-outline' },
  { key: 'messages', icon: 'email-outline' },
] as const;

export function CollectedData(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="headline">{t('settings.privacy.summary')}</Text>
      {TOPICS.map(({ key, icon }) => (
        <View key={key} style={styles.topic}>
          <Icon name={icon} />
          <View style={styles.texts}>
            <Text role="heading" variant="title">
              {t(`settings.privacy.${key}.title`)}
            </Text>
            <Text color="textSecondary">{t(`settings.privacy.${key}.message`)}</Text>
          </View>
        </View>
      ))}
      <EraseDataButton />
    </>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm },
  texts: { flex: 1 },
});
