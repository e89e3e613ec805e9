import { getSkyCondition, type SkyCondition } from '@copriti/core/forecast';

const DAY_GLYPHS = {
  clear: { name: 'day-sunny', color: 'sun' },
  partlyCloudy: { name: 'day-cloudy', color: 'text' },
  overcast: { name: 'cloudy', color: 'text' },
  fog: { name: 'fog', color: 'text' },
  drizzle: { name: 'sprinkle', color: 'rain' },
  rain: { name: 'rain', color: 'rain' },
  heavyRain: { name: 'rain', color: 'rain' },
  snow: { name: 'snow', color: 'text' },
  storm: { name: 'thunderstorm', color: 'rain' },
} as const;

const NIGHT_GLYPHS = {
  ...DAY_GLYPHS,
  clear: { name: 'night-clear', color: 'text' },
  partlyCloudy: { name: 'night-alt-cloudy', color: 'text' },
} as const;

/** `name` is that of a file in assets/weather-icons, and `color` that of a theme colour. */
export type WeatherGlyph = (typeof DAY_GLYPHS | typeof NIGHT_GLYPHS)[SkyCondition];

export function getWeatherGlyph(weatherCode: number, isDay: boolean): WeatherGlyph {
  return (isDay ? DAY_GLYPHS : NIGHT_GLYPHS)[getSkyCondition(weatherCode)];
}
