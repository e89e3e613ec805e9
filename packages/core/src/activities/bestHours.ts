import { findMinBy, sumBy } from '../collections';
import { createHourRun, type Hour, type HourRun } from '../forecast';
import { type CalendarDate, type EpochMs, getRomeInstant, HOUR_MS, toEpochMs } from '../time';
import type { ActivityRules } from './activities';

/** A shorter activity still gets a span of this length to choose from. */
const PREFERRED_HOUR_COUNT = 3;
const PREFERRED_CLOCK_TIME = '12:30';
/** The ideal temperature's position between `minTemp` (0) and `maxTemp` (1). */
const IDEAL_TEMP_FRACTION = 0.6;

/** The penalty per unit, relative to one hour away from `PREFERRED_CLOCK_TIME`. */
const PENALTY_WEIGHTS = { tempC: 1.5, precipProb: 0.3, cloudPct: 0.05, windKmh: 0.1 };

function getPenalty(hour: Hour, { minTemp, maxTemp }: ActivityRules, preferredTime: EpochMs): number {
  const idealTempC = minTemp + (maxTemp - minTemp) * IDEAL_TEMP_FRACTION;
  return (
    Math.abs(toEpochMs(hour.time) - preferredTime) / HOUR_MS +
    Math.abs(hour.tempC - idealTempC) * PENALTY_WEIGHTS.tempC +
    hour.precipProb * PENALTY_WEIGHTS.precipProb +
    hour.cloudPct * PENALTY_WEIGHTS.cloudPct +
    hour.windKmh * PENALTY_WEIGHTS.windKmh
  );
}

/** The most pleasant consecutive hours within `passingRuns`. They number `minDryHours` or more if any run does. */
export function findBestHours(
  passingRuns: readonly HourRun[],
  rules: ActivityRules,
  date: CalendarDate,
): HourRun | undefined {
  const longestRunLength = Math.max(0, ...passingRuns.map((run) => run.hours.length));
  const hourCount = Math.min(longestRunLength, Math.max(rules.minDryHours, PREFERRED_HOUR_COUNT));
  const preferredTime = getRomeInstant(date, PREFERRED_CLOCK_TIME);
  const spans = passingRuns.flatMap(({ hours }) => {
    const penalties = hours.map((hour) => getPenalty(hour, rules, preferredTime));
    return hours.slice(hourCount - 1).map((_lastHour, index) => ({
      hours: hours.slice(index, index + hourCount),
      penalty: sumBy(penalties.slice(index, index + hourCount), (penalty) => penalty),
    }));
  });
  const bestHours = findMinBy(spans, (span) => span.penalty)?.hours ?? [];
  return bestHours[0] && createHourRun(bestHours[0].time, bestHours);
}
