import type { Alert } from '@copriti/core/alerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { SPACING, TEXT_STYLES } from '@/theme';

function GuidanceRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={TEXT_STYLES.body.lineHeight} />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

/** What the level means and what to do, in plain words and never in the grandmother's voice. */
export function AlertGuidance({ alert: { level, phenomenon } }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.section}>
        <SectionLabel label={t('alerts.meaning.title')} />
        <Text>{t(`alerts.meaning.${level}`)}</Text>
      </View>
      <View style={styles.section}>
        <SectionLabel label={t('alerts.guidance.title')} />
        <GuidanceRow icon="check" text={t(`alerts.guidance.${phenomenon}.do`)} />
        <GuidanceRow icon="close" text={t(`alerts.guidance.${phenomenon}.avoid`)} />
        <GuidanceRow icon="bullhorn-outline" text={t(`alerts.guidance.${level}`)} />
        <GuidanceRow icon="phone-outline" text={t('alerts.guidance.emergency')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
