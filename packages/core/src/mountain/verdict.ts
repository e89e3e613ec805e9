import { getReliability, isWetHour } from '../advice';
import { findSevereAlert, isAlertValidBetween } from '../alerts';
import { isCacheOld, isFogHour, isHeatHour, isSnowHour, isWindyHour } from '../forecast';
import { HOUR_MS, toEpochMs } from '../time';
import type { OutingSentenceKey } from './catalog';
import { hasUnknownHazard } from './trail';
import type { OutingConditions, OutingInput, OutingVerdict } from './types';

const MIN_OUTING_DURATION_MS = 2 * HOUR_MS;
const PERSISTENT_MIN_WET_SHARE = 0.5;
const SEVERE_COLD_MAX_FEELS_C = -15;

function findBlockingKey(
  conditions: OutingConditions,
  { alerts, now }: OutingInput,
): OutingSentenceKey | null {
  const { day, start, hours, returnTime, returnReason } = conditions;
  const sunset = toEpochMs(day.sunset);
  if (now >= sunset) return 'dark';
  if (now >= returnTime) return `${returnReason}DescendNow`;
  if (findSevereAlert(alerts, start, sunset)) return 'severeAlert';
  if (conditions.dangerousWindOnset !== null) return 'dangerousWind';
  if (returnTime - start < MIN_OUTING_DURATION_MS) return `${returnReason}TooClose`;
  if (hours.filter(isWetHour).length / hours.length >= PERSISTENT_MIN_WET_SHARE) {
    return hours.some(isSnowHour) ? 'persistentSnow' : 'persistentRain';
  }
  return null;
}

function findCautionKey(conditions: OutingConditions, { alerts }: OutingInput): OutingSentenceKey | null {
  const { day, start, hours, trail } = conditions;
  if (conditions.stormOnset !== null) return 'storm';
  if (alerts.some((alert) => isAlertValidBetween(alert, start, toEpochMs(day.sunset)))) return 'yellowAlert';
  if (hours.some(isSnowHour)) return 'snow';
  if (hours.some(isWetHour)) return 'rain';
  if (trail.hazards.icy) return 'icyTrail';
  if (trail.hazards.snowy) return 'snowyTrail';
  if (hours.some(isWindyHour)) return 'strongWind';
  if (hours.some(isFogHour)) return 'fog';
  if (conditions.minFeelsC <= SEVERE_COLD_MAX_FEELS_C) return 'severeCold';
  return hours.some(isHeatHour) ? 'heat' : null;
}

function findUncertaintyKey({ day, trail }: OutingConditions, input: OutingInput): OutingSentenceKey | null {
  if (!input.areAlertsChecked) return 'uncheckedAlerts';
  if (hasUnknownHazard(trail)) return 'unknownTrail';
  return getReliability(day, input.now) === 'low' ? 'lowReliability' : null;
}

export function selectVerdict(
  conditions: OutingConditions,
  input: OutingInput,
): { verdict: OutingVerdict; sentenceKey: OutingSentenceKey } {
  if (isCacheOld(input.forecast.fetchedAt, input.now))
    return { verdict: 'unknown', sentenceKey: 'oldForecast' };

  const blockingKey = findBlockingKey(conditions, input);
  if (blockingKey) return { verdict: 'no', sentenceKey: blockingKey };
  if (!conditions.isComplete) return { verdict: 'unknown', sentenceKey: 'incompleteForecast' };

  const cautionKey = findCautionKey(conditions, input) ?? findUncertaintyKey(conditions, input);
  if (cautionKey) return { verdict: 'fair', sentenceKey: cautionKey };
  return { verdict: 'good', sentenceKey: conditions.view?.isLikely ? 'goodWithView' : 'goodWithoutView' };
}
