import { renderSampleSentence } from '@copriti/core/advice';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { useSettings } from '@/contexts/useSettings';
import { CARD_RADIUS, SPACING } from '@/theme';

/** The grandmother speaking the selected language and dialect. `isProminent` fills the free height. */
export function SampleSentence({ isProminent }: { isProminent?: boolean }): ReactNode {
  const { colors } = useTheme();
  const settings = useSettings();
  const isStacked = useIsLargeText() || isProminent;
  return (
    <View style={[styles.card, isStacked ? styles.column : styles.row, { backgroundColor: colors.surface }]}>
      <GrandmotherPortrait height={isProminent ? 120 : 72} hasUmbrella />
      <Text
        testID="sample-sentence"
        aria-live="polite"
        variant={isProminent ? 'title' : 'body'}
        align={isStacked ? 'center' : 'left'}
        style={!isStacked && styles.rowText}
      >
        {renderSampleSentence(settings)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md, padding: SPACING.md, borderRadius: CARD_RADIUS },
  column: { flexGrow: 1, justifyContent: 'center' },
  // Holds four lines, so that the controls below do not move while the user compares dialects.
  row: { flexDirection: 'row', minHeight: 112 },
  rowText: { flex: 1 },
});
