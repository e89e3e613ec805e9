// The library calls these components as plain functions: they can use no hook, context or fragment.
// A FlexWidget is a LinearLayout, where `flex` shares the free space only with a size of 0 on that axis.
import type { WidgetEntry, WidgetHour, WidgetWeather } from '@copriti/core/widget';
import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, SvgWidget, TextWidget } from 'react-native-android-widget';
import glyphPaths from '@/assets/widget/glyph-paths.json';
import { buildPortraitSvg } from '@/components/portrait/buildPortraitSvg';
import { getWeatherGlyph } from '@/components/weatherGlyph';
import { WIDGET_URL } from '@/services/widget/HomeWidget';
import { type Colors, FONT_FAMILIES } from '@/theme';
import {
  getWidgetMetrics,
  MAX_SENTENCE_LINE_COUNT,
  type WidgetMetrics,
  type WidgetSize,
} from '../widgetMetrics';

interface FixedTextProps {
  text: string;
  fontSize: number;
  color: string;
  maxLines?: number;
}

function FixedText({ text, fontSize, color, maxLines = 1 }: FixedTextProps): ReactElement {
  const style = { fontFamily: FONT_FAMILIES.regular, fontSize, color: color as HexColor };
  return <TextWidget text={text} maxLines={maxLines} truncate="END" allowFontScaling={false} style={style} />;
}

function SkyIcon({ hour, size, colors }: { hour: WidgetHour; size: number; colors: Colors }): ReactElement {
  const { name, color } = getWeatherGlyph(hour.weatherCode, hour.isDay);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 30"><path fill="${colors[color]}" d="${glyphPaths[name]}"/></svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

interface WeatherRowProps {
  weather: WidgetWeather;
  metrics: WidgetMetrics;
  colors: Colors;
}

function WeatherRow({ weather, metrics, colors }: WeatherRowProps): ReactElement {
  const { placeName, currentHour, nextHours, updateLabel, isOld } = weather;
  const updateColor = isOld ? colors.danger : colors.textSecondary;
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <FixedText text={placeName} fontSize={metrics.captionFontSize} color={colors.text} />
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
          <FixedText
            text={currentHour.temperature}
            fontSize={metrics.temperatureFontSize}
            color={colors.text}
          />
          <SkyIcon hour={currentHour} size={metrics.iconSize} colors={colors} />
        </FlexWidget>
        <FixedText text={updateLabel} fontSize={metrics.captionFontSize} color={updateColor} />
      </FlexWidget>
      {nextHours.map((hour, index) => (
        <FlexWidget key={index} style={{ width: metrics.hourColumnWidth, alignItems: 'center' }}>
          <FixedText text={hour.label} fontSize={metrics.captionFontSize} color={colors.textSecondary} />
          <SkyIcon hour={hour} size={metrics.hourIconSize} colors={colors} />
          <FixedText text={hour.temperature} fontSize={metrics.hourFontSize} color={colors.text} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

interface AndroidLayoutProps {
  entry: WidgetEntry;
  size: WidgetSize;
  colors: Colors;
}

export function AndroidLayout({ entry, size, colors }: AndroidLayoutProps): ReactElement {
  const metrics = getWidgetMetrics(entry, size);
  const { portraitHeight, gap } = metrics;
  const { xml, aspectRatio } = buildPortraitSvg(entry.portrait, colors);
  // AndroidSVG draws a document that states no size on a square canvas.
  const portraitSvg = xml.replace('<svg ', `<svg height="${portraitHeight}" `);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
      accessibilityLabel={entry.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: metrics.horizontalPadding,
        paddingVertical: metrics.verticalPadding,
        borderRadius: metrics.cornerRadius,
        backgroundColor: colors.background as HexColor,
      }}
    >
      <FlexWidget
        style={{ flex: 1, height: 0, width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}
      >
        <SvgWidget
          svg={portraitSvg}
          style={{ width: portraitHeight * aspectRatio, height: portraitHeight, marginRight: gap }}
        />
        <FixedText
          text={entry.sentence}
          fontSize={metrics.sentenceFontSize}
          color={colors.text}
          maxLines={MAX_SENTENCE_LINE_COUNT}
        />
      </FlexWidget>
      {entry.weather && <WeatherRow weather={entry.weather} metrics={metrics} colors={colors} />}
    </FlexWidget>
  );
}
