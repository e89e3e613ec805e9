import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useFontScale } from '@/contexts/useFontScale';
import { CARD_RADIUS, OUTLINE_WIDTH, SPACING } from '@/theme';

// Two cards share a line until larger text makes them wider than this allows.
const MIN_CARD_WIDTH = 130;

interface AdviceCardProps {
  icon: IconName;
  title: string;
  answer: string;
  detail: string;
  isHighlighted?: boolean;
}

export function AdviceCard({ icon, title, answer, detail, isHighlighted }: AdviceCardProps): ReactNode {
  const { colors } = useTheme();
  const flexBasis = MIN_CARD_WIDTH * useFontScale('caption');
  const color = isHighlighted ? 'background' : 'text';
  const fill = isHighlighted
    ? { backgroundColor: colors.rain, borderColor: colors.rain }
    : { borderColor: colors.text };

  return (
    <View accessible aria-label={`${title}: ${answer}, ${detail}`} style={[styles.card, fill, { flexBasis }]}>
      <View style={styles.titleRow}>
        <Text variant="caption" color={color} style={styles.title}>
          {title}
        </Text>
        <Icon name={icon} size={22} color={color} />
      </View>
      <Text variant="headline" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {answer}
      </Text>
      <Text variant="caption" color={color}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: CARD_RADIUS,
    borderWidth: OUTLINE_WIDTH,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
