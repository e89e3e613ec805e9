import { isUmbrellaHour } from '../advice';
import { getSkyCondition, type Hour, type SkyCondition } from '../forecast';

const WET_CONDITIONS: readonly SkyCondition[] = ['drizzle', 'rain', 'heavyRain', 'snow', 'storm'];

/** Wider than the umbrella rule, since a trail offers no shelter: a precipitation icon is enough. */
export function isWetHour(hour: Hour): boolean {
  return isUmbrellaHour(hour) || WET_CONDITIONS.includes(getSkyCondition(hour.weatherCode));
}
