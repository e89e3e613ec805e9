import {
  findHourRuns,
  getHoursBetween,
  type HourRun,
  isGaleHour,
  isHeavyRainHour,
  isSnowHour,
} from '../../forecast';
import { getRomeHour, HOUR_MS, toEpochMs } from '../../time';
import type { AdviceSentenceKey } from '../catalog/today';
import { isRainPossible, isUmbrellaHour } from '../rainHours';
import { AFTERNOON_START_HOUR, EVENING_START_HOUR } from '../wakingHours';
import { findRunSituation } from './runSituation';
import type { Situation, SituationContext } from './types';

const RECENT_RAIN_MAX_AGE_MS = 3 * HOUR_MS;
/** The shortest notice for which a sentence suggests going out before the rain. */
const OUTING_MIN_LEAD_MS = 2 * HOUR_MS;

function getNightRainKey({ hours }: SituationContext, run: HourRun): AdviceSentenceKey {
  if (run.hours.length === hours.length) return 'nightRainAllDay';
  return run.hours[0] === hours[0] ? 'nightRainEarly' : 'nightRainLater';
}

function getOngoingRainKey(
  { hours, dayPeriod }: SituationContext,
  run: HourRun,
  isOnlyRun: boolean,
): AdviceSentenceKey {
  if (run.hours.length < hours.length) return isOnlyRun ? 'rainUntil' : 'rainIntermittent';
  return dayPeriod === 'evening' ? 'rainAllEvening' : 'rainAllDay';
}

function getLaterRainKey(
  { hours, dayPeriod, now }: SituationContext,
  run: HourRun,
  isOnlyRun: boolean,
): AdviceSentenceKey {
  if (run.hours.some(isHeavyRainHour)) return 'heavyRainLater';
  // Rain in the last waking hour can continue into the night.
  if (isOnlyRun && run.hours.length === 1 && run.hours[0] !== hours.at(-1)) return 'rainBrief';
  if (toEpochMs(run.start) - now < OUTING_MIN_LEAD_MS || dayPeriod === 'evening') return 'rainLater';

  const startHour = getRomeHour(run.start);
  if (startHour >= EVENING_START_HOUR) return 'rainEvening';
  return dayPeriod === 'morning' && startHour > AFTERNOON_START_HOUR ? 'rainAfternoon' : 'rainLater';
}

export function findRainSituation(context: SituationContext): Situation | null {
  const { hours, dayPeriod } = context;
  const [run, nextRun] = findHourRuns(hours, isUmbrellaHour);
  if (!run) return null;
  if (hours.some(isGaleHour)) return { sentenceKey: 'rainWithGale', isWarning: true };

  const parameters = { start: run.start, end: run.end };
  if (dayPeriod === 'night') return { sentenceKey: getNightRainKey(context, run), parameters };
  const getKey = run.hours[0] === hours[0] ? getOngoingRainKey : getLaterRainKey;
  return { sentenceKey: getKey(context, run, !nextRun), parameters };
}

export function findPossibleRainSituation(context: SituationContext): Situation | null {
  return findRunSituation(context, isRainPossible, {
    night: 'nightRainPossible',
    later: 'rainPossibleLater',
    ongoing: 'rainPossibleNow',
  });
}

export function findRecentRainSituation({ forecast, dayPeriod, now }: SituationContext): Situation | null {
  const recentHours = getHoursBetween(forecast.hours, now - RECENT_RAIN_MAX_AGE_MS, now);
  const hasRained = recentHours.some(isUmbrellaHour) && !recentHours.some(isSnowHour);
  return hasRained && dayPeriod !== 'night' ? { sentenceKey: 'dryAgain' } : null;
}
