import { NO_COVERAGE_COLOR, RAIN_LEVELS } from '@copriti/core/radar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme';

function Swatches({ colors }: { colors: string[] }): ReactNode {
  return (
    <View style={styles.swatches}>
      {colors.map((color) => (
        <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

export function RadarLegend(): ReactNode {
  const { t } = useTranslation();
  const renderCaption = (key: 'light' | 'heavy' | 'noCoverage'): ReactNode => (
    <Text variant="caption" color="textSecondary">
      {t(`map.radar.legend.${key}`)}
    </Text>
  );

  return (
    <View accessible aria-label={t('map.radar.legend.description')} style={styles.legend}>
      <View style={styles.entry}>
        {renderCaption('light')}
        <Swatches colors={RAIN_LEVELS.map((level) => level.color)} />
        {renderCaption('heavy')}
      </View>
      <View style={styles.entry}>
        <Swatches colors={[NO_COVERAGE_COLOR]} />
        {renderCaption('noCoverage')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatches: { flexDirection: 'row', borderRadius: 4, overflow: 'hidden' },
  swatch: { width: 16, height: 8 },
});
