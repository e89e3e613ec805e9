import { findHour, type Hour } from '../../forecast';
import type { ImminentRain } from '../../nowcast';
import { MINUTE_MS } from '../../time';
import { isSnowHour, isStormHour } from '../hourConditions';
import type { Situation, SituationContext } from './types';

const SNOW_MAX_TEMP_C = 1;
const ENDING_SOON_MAX_MINUTES = 30;
const MINUTE_COUNT_STEP = 5;

type PrecipitationKind = 'storm' | 'snow' | 'heavyRain' | 'rain';

function roundMinuteCount(minuteCount: number): number {
  return Math.max(1, Math.round(minuteCount / MINUTE_COUNT_STEP)) * MINUTE_COUNT_STEP;
}

/** The radar does not report the kind, so it comes from the forecast for `hour`. */
function getPrecipitationKind({ intensity }: ImminentRain, hour: Hour | undefined): PrecipitationKind {
  if (hour && isStormHour(hour)) return 'storm';
  if (hour && (isSnowHour(hour) || (hour.precipMm === 0 && hour.tempC <= SNOW_MAX_TEMP_C))) return 'snow';
  return intensity === 'heavy' ? 'heavyRain' : 'rain';
}

export function findImminentRainSituation({
  imminentRain,
  forecast,
  now,
}: SituationContext): Situation | null {
  if (!imminentRain) return null;
  const { minutesUntilStart, durationMinutes } = imminentRain;
  const kind = getPrecipitationKind(
    imminentRain,
    findHour(forecast.hours, now + minutesUntilStart * MINUTE_MS),
  );

  if (minutesUntilStart > 0) {
    const parameters = { minuteCount: roundMinuteCount(minutesUntilStart) };
    return { sentenceKey: `${kind}Soon`, parameters, isWarning: true };
  }
  if (kind === 'rain' && durationMinutes !== null && durationMinutes <= ENDING_SOON_MAX_MINUTES) {
    return { sentenceKey: 'rainEndingSoon', parameters: { minuteCount: roundMinuteCount(durationMinutes) } };
  }
  return { sentenceKey: `${kind}Now`, isWarning: kind === 'storm' || kind === 'heavyRain' };
}
