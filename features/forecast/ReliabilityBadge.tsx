import type { Reliability } from '@copriti/core/forecast';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ReliabilityIcon } from './ReliabilityIcon';
import { ReliabilitySheet } from './ReliabilitySheet';

export function ReliabilityBadge({ reliability }: { reliability: Reliability }): ReactNode {
  const { t } = useTranslation();
  const [isExplained, setIsExplained] = useState(false);
  const label = t(`forecast.reliability.badges.${reliability}`);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsExplained(true)} style={styles.badge}>
        <ReliabilityIcon reliability={reliability} />
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {isExplained && <ReliabilitySheet reliability={reliability} onClose={() => setIsExplained(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
