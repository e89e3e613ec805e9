import type { WidgetEntry, WidgetWeather } from '@copriti/core/widget';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useTheme } from '@/contexts/ThemeContext';
import {
  getWidgetMetrics,
  MAX_SENTENCE_LINE_COUNT,
  type WidgetMetrics,
  type WidgetSize,
} from './widgetMetrics';

const LINE_HEIGHT_RATIO = 1.2;

/** A widget cannot grow or scroll, so its text ignores the system font scale. */
function FixedText({ fontSize, ...props }: ComponentProps<typeof Text> & { fontSize: number }): ReactNode {
  const style = { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, flexShrink: 1 };
  return <Text allowFontScaling={false} numberOfLines={1} style={style} {...props} />;
}

function WeatherRow({ weather, metrics }: { weather: WidgetWeather; metrics: WidgetMetrics }): ReactNode {
  return (
    <View style={styles.weather}>
      <View style={styles.fill}>
        <FixedText fontSize={metrics.captionFontSize}>{weather.placeName}</FixedText>
        <View style={styles.row}>
          <FixedText fontSize={metrics.temperatureFontSize}>{weather.currentHour.temperature}</FixedText>
          <WeatherIcon {...weather.currentHour} size={metrics.iconSize} />
        </View>
        <FixedText fontSize={metrics.captionFontSize} color={weather.isOld ? 'danger' : 'textSecondary'}>
          {weather.updateLabel}
        </FixedText>
      </View>
      {weather.nextHours.map((hour, index) => (
        <View key={index} style={[styles.hour, { width: metrics.hourColumnWidth }]}>
          <FixedText fontSize={metrics.captionFontSize} color="textSecondary">
            {hour.label}
          </FixedText>
          <WeatherIcon {...hour} size={metrics.hourIconSize} />
          <FixedText fontSize={metrics.hourFontSize}>{hour.temperature}</FixedText>
        </View>
      ))}
    </View>
  );
}

/** The widget's layout in React Native views, because the iOS one runs only inside its extension. */
export function WidgetPreview({ entry, size }: { entry: WidgetEntry; size: WidgetSize }): ReactNode {
  const { colors } = useTheme();
  const metrics = getWidgetMetrics(entry, size);
  const frameStyle = {
    ...size,
    paddingHorizontal: metrics.horizontalPadding,
    paddingVertical: metrics.verticalPadding,
    borderRadius: metrics.cornerRadius,
    backgroundColor: colors.background,
  };

  return (
    <View
      testID="widget-preview"
      accessible
      role="img"
      aria-label={entry.accessibilityLabel}
      style={frameStyle}
    >
      <View style={[styles.row, styles.fill, { gap: metrics.gap }]}>
        <GrandmotherPortrait height={metrics.portraitHeight} {...entry.portrait} />
        <View style={styles.fill}>
          <FixedText fontSize={metrics.sentenceFontSize} numberOfLines={MAX_SENTENCE_LINE_COUNT}>
            {entry.sentence}
          </FixedText>
        </View>
      </View>
      {entry.weather && <WeatherRow weather={entry.weather} metrics={metrics} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  weather: { flexDirection: 'row' },
  hour: { alignItems: 'center', justifyContent: 'space-between' },
});
