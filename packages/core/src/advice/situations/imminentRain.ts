import { findHour, type Hour, isPrecipitationCode, isSnowCode, isStormCode } from '../../forecast';
import { type ImminentRain, NOWCAST_RANGE_MS } from '../../nowcast';
import { MINUTE_MS, toEpochMs } from '../../time';
import { findUmbrellaPeriod } from '../umbrellaPeriod';
import { findRainSituation } from './rain';
import type { Situation, SituationContext } from './types';

const SNOW_MAX_TEMP_C = 1;
const ENDING_SOON_MAX_MINUTES = 30;

export type PrecipitationKind = 'storm' | 'snow' | 'heavyRain' | 'rain';

/** The radar does not report the kind, so it comes from the forecast for `hour`. */
export function getPrecipitationKind(
  { intensity }: Pick<ImminentRain, 'intensity'>,
  hour: Pick<Hour, 'weatherCode' | 'tempC'> | undefined,
): PrecipitationKind {
  if (hour && isStormCode(hour.weatherCode)) return 'storm';
  if (hour && isSnowCode(hour.weatherCode)) return 'snow';
  if (hour && !isPrecipitationCode(hour.weatherCode) && hour.tempC <= SNOW_MAX_TEMP_C) return 'snow';
  return intensity === 'heavy' ? 'heavyRain' : 'rain';
}

function isRainForecastBeyondNowcast({ hours, now }: SituationContext): boolean {
  const period = findUmbrellaPeriod(hours);
  return period !== null && toEpochMs(period.start) <= now && toEpochMs(period.end) >= now + NOWCAST_RANGE_MS;
}

function findCurrentRainSituation(
  context: SituationContext,
  durationMinutes: number | null,
): Situation | null {
  // When the radar and the forecast agree on lasting rain, only the forecast has its end.
  if (durationMinutes === null && isRainForecastBeyondNowcast(context)) return findRainSituation(context);
  if (durationMinutes === null || durationMinutes > ENDING_SOON_MAX_MINUTES)
    return { sentenceKey: 'rainNow' };
  return { sentenceKey: 'rainEndingSoon', parameters: { minuteCount: durationMinutes } };
}

export function findImminentRainSituation(context: SituationContext): Situation | null {
  const { imminentRain, forecast, now } = context;
  if (!imminentRain) return null;
  const { minutesUntilStart, durationMinutes } = imminentRain;
  const startHour = findHour(forecast.hours, now + minutesUntilStart * MINUTE_MS);
  const kind = getPrecipitationKind(imminentRain, startHour);

  if (minutesUntilStart > 0) {
    return { sentenceKey: `${kind}Soon`, parameters: { minuteCount: minutesUntilStart }, isWarning: true };
  }
  if (kind === 'rain') return findCurrentRainSituation(context, durationMinutes);
  return { sentenceKey: `${kind}Now`, isWarning: kind !== 'snow' };
}
