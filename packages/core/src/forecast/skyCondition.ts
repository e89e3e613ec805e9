export type SkyCondition =
  'clear' | 'partlyCloudy' | 'overcast' | 'fog' | 'drizzle' | 'rain' | 'heavyRain' | 'snow' | 'storm';

export function isPrecipitationCode(weatherCode: number): boolean {
  return weatherCode >= 51;
}

export function isStormCode(weatherCode: number): boolean {
  return weatherCode >= 95 && weatherCode <= 99;
}

export function isSnowCode(weatherCode: number): boolean {
  return (weatherCode >= 71 && weatherCode <= 77) || weatherCode === 85 || weatherCode === 86;
}

/** Groups the WMO codes into the conditions that have an icon and a name. */
export function getSkyCondition(weatherCode: number): SkyCondition {
  if (isStormCode(weatherCode)) return 'storm';
  if (isSnowCode(weatherCode)) return 'snow';
  if ([65, 67, 82].includes(weatherCode)) return 'heavyRain';
  if (weatherCode >= 61) return 'rain';
  if (isPrecipitationCode(weatherCode)) return 'drizzle';
  if (weatherCode >= 45) return 'fog';
  if (weatherCode === 3) return 'overcast';
  if (weatherCode === 2) return 'partlyCloudy';
  return 'clear';
}
