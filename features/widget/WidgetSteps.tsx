import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import type { HomeWidget } from '@/services/widget/HomeWidget';
import { SPACING } from '@/theme';

export function WidgetSteps({ platform }: Pick<HomeWidget, 'platform'>): ReactNode {
  const { t } = useTranslation();
  const steps: { icon: IconName; text: string }[] = [
    { icon: 'numeric-1-circle-outline', text: t('widget.holdStep') },
    { icon: 'numeric-2-circle-outline', text: t(`widget.${platform}.galleryStep`) },
    { icon: 'numeric-3-circle-outline', text: t(`widget.${platform}.addStep`) },
  ];

  return (
    <View style={styles.steps}>
      <SectionLabel label={t('widget.stepsTitle')} />
      {steps.map(({ icon, text }) => (
        <View key={icon} style={styles.step}>
          <Icon name={icon} size={22} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.md },
  step: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
