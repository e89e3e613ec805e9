import type { WidgetEntry, WidgetHour, WidgetWeather } from '@copriti/core/widget';
import type { ImageProps } from '@expo/ui/swift-ui';
import { getWeatherGlyph, type WeatherGlyph } from '@/components/weatherGlyph';
import { WIDGET_URL } from '@/services/widget/HomeWidget';
import { type ColorName, COLORS, type ColorScheme } from '@/theme';
import { BASE_WIDGET_SIZE, getWidgetMetrics, type WidgetMetrics } from '../widgetMetrics';
import { listLayerUris } from './portraitLayers';

const SYMBOL_NAMES: Record<WeatherGlyph['name'], ImageProps['systemName']> = {
  cloudy: 'cloud',
  'day-cloudy': 'cloud.sun',
  'day-sunny': 'sun.max',
  fog: 'cloud.fog',
  'night-alt-cloudy': 'cloud.moon',
  'night-clear': 'moon',
  rain: 'cloud.rain',
  snow: 'cloud.snow',
  sprinkle: 'cloud.drizzle',
  thunderstorm: 'cloud.bolt.rain',
};

export interface SymbolHour extends Pick<WidgetHour, 'label' | 'temperature'> {
  symbolName: ImageProps['systemName'];
  symbolColor: ColorName;
}

/** The layout can refer to no module, so the theme and the dimensions travel with each entry. */
export interface LayoutProps extends Pick<WidgetEntry, 'sentence' | 'accessibilityLabel'> {
  weather?: Omit<WidgetWeather, 'currentHour' | 'nextHours'> & {
    currentHour: SymbolHour;
    nextHours: SymbolHour[];
  };
  layerUris: Record<ColorScheme, string[]>;
  colors: typeof COLORS;
  metrics: WidgetMetrics;
  url: string;
}

function toSymbolHour({ label, temperature, weatherCode, isDay }: WidgetHour): SymbolHour {
  const { name, color } = getWeatherGlyph(weatherCode, isDay);
  return { label, temperature, symbolName: SYMBOL_NAMES[name], symbolColor: color };
}

/** The result goes into UserDefaults, which rejects `null` and `undefined`. */
export function buildLayoutProps(entry: WidgetEntry): LayoutProps {
  const { sentence, accessibilityLabel, portrait, weather } = entry;
  return {
    sentence,
    accessibilityLabel,
    ...(weather && {
      weather: {
        ...weather,
        currentHour: toSymbolHour(weather.currentHour),
        nextHours: weather.nextHours.map(toSymbolHour),
      },
    }),
    layerUris: { light: listLayerUris(portrait, 'light'), dark: listLayerUris(portrait, 'dark') },
    colors: COLORS,
    metrics: getWidgetMetrics(entry, BASE_WIDGET_SIZE),
    url: WIDGET_URL,
  };
}
