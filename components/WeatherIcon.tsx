import { getSkyCondition, type SkyCondition } from '@copriti/core/forecast';
import type { ComponentType, ReactNode } from 'react';
import type { SvgProps } from 'react-native-svg';
import Cloudy from '@/assets/weather-icons/cloudy.svg';
import DayCloudy from '@/assets/weather-icons/day-cloudy.svg';
import DaySunny from '@/assets/weather-icons/day-sunny.svg';
import Fog from '@/assets/weather-icons/fog.svg';
import NightCloudy from '@/assets/weather-icons/night-alt-cloudy.svg';
import NightClear from '@/assets/weather-icons/night-clear.svg';
import Rain from '@/assets/weather-icons/rain.svg';
import Snow from '@/assets/weather-icons/snow.svg';
import Sprinkle from '@/assets/weather-icons/sprinkle.svg';
import Thunderstorm from '@/assets/weather-icons/thunderstorm.svg';
import { useTheme } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme';

interface Glyph {
  Svg: ComponentType<SvgProps>;
  color: ColorName;
}

const DAY_GLYPHS: Record<SkyCondition, Glyph> = {
  clear: { Svg: DaySunny, color: 'sun' },
  partlyCloudy: { Svg: DayCloudy, color: 'text' },
  overcast: { Svg: Cloudy, color: 'text' },
  fog: { Svg: Fog, color: 'text' },
  drizzle: { Svg: Sprinkle, color: 'rain' },
  rain: { Svg: Rain, color: 'rain' },
  heavyRain: { Svg: Rain, color: 'rain' },
  snow: { Svg: Snow, color: 'text' },
  storm: { Svg: Thunderstorm, color: 'rain' },
};

const NIGHT_GLYPHS: Record<SkyCondition, Glyph> = {
  ...DAY_GLYPHS,
  clear: { Svg: NightClear, color: 'text' },
  partlyCloudy: { Svg: NightCloudy, color: 'text' },
};

interface WeatherIconProps {
  weatherCode: number;
  isDay?: boolean;
  size?: number;
  /** Replaces the condition's own colour. */
  color?: ColorName;
}

/** Decorative: the surrounding row's label names the sky, with `formatSky`. */
export function WeatherIcon({ weatherCode, isDay = true, size = 36, color }: WeatherIconProps): ReactNode {
  const { colors } = useTheme();
  const glyph = (isDay ? DAY_GLYPHS : NIGHT_GLYPHS)[getSkyCondition(weatherCode)];
  return <glyph.Svg aria-hidden width={size} height={size} fill={colors[color ?? glyph.color]} />;
}
