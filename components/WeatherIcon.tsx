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
import { getWeatherGlyph, type WeatherGlyph } from './weatherGlyph';

const GLYPH_SVGS: Record<WeatherGlyph['name'], ComponentType<SvgProps>> = {
  cloudy: Cloudy,
  'day-cloudy': DayCloudy,
  'day-sunny': DaySunny,
  fog: Fog,
  'night-alt-cloudy': NightCloudy,
  'night-clear': NightClear,
  rain: Rain,
  snow: Snow,
  sprinkle: Sprinkle,
  thunderstorm: Thunderstorm,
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
  const glyph = getWeatherGlyph(weatherCode, isDay);
  const Svg = GLYPH_SVGS[glyph.name];
  return <Svg aria-hidden width={size} height={size} fill={colors[color ?? glyph.color]} />;
}
