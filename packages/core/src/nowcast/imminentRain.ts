import { type EpochMs, type Instant, MINUTE_MS, toEpochMs, toIsoInstant } from '../time';
import { getCurrentIndex, getRate, getStepTime, isRainDue, isWetStep, toRateSeries } from './rateSeries';
import type { ImminentRain, NowcastStep, RainIntensity, RainPeriod, RateSeries } from './types';
import { findNextWetRun, type WetRun } from './wetRuns';

const MODERATE_MIN_RATE_MM_H = 2;
const HEAVY_MIN_RATE_MM_H = 6;

export function getRainIntensity(rateMmH: number): RainIntensity {
  if (rateMmH >= HEAVY_MIN_RATE_MM_H) return 'heavy';
  return rateMmH >= MODERATE_MIN_RATE_MM_H ? 'moderate' : 'light';
}

function getEndTime(series: RateSeries, run: WetRun): EpochMs | null {
  const nextIndex = run.lastIndex + 1;
  return Number.isNaN(getRate(series, nextIndex)) ? null : getStepTime(series, nextIndex);
}

function getMinutesBetween(startTime: EpochMs, endTime: EpochMs): number {
  return Math.ceil((endTime - startTime) / MINUTE_MS);
}

function isRainingInSeries(series: RateSeries, now: EpochMs): boolean {
  return isWetStep(series, getCurrentIndex(series, now));
}

/** Whether the last step at or before `now` has at least 0.1 mm/h. */
export function isRainingNow(steps: readonly NowcastStep[], now: Instant): boolean {
  return isRainingInSeries(toRateSeries(steps), toEpochMs(now));
}

/** `findImminentRain` on a plain rate array. It allocates nothing when the result is `null`. */
export function findImminentRainInSeries(series: RateSeries, now: EpochMs): ImminentRain | null {
  const run = (isRainingInSeries(series, now) || isRainDue(series, now)) && findNextWetRun(series, now);
  if (!run) return null;

  const startTime = Math.max(now, getStepTime(series, run.firstIndex));
  const endTime = getEndTime(series, run);
  return {
    minutesUntilStart: getMinutesBetween(now, startTime),
    durationMinutes: endTime === null ? null : getMinutesBetween(startTime, endTime),
    intensity: getRainIntensity(run.peakRateMmH),
  };
}

/**
 * The rain that is falling at `now` or that brings at least 0.2 mm in the next 30 minutes.
 * The rain-soon push is sent exactly when `minutesUntilStart` is positive.
 */
export function findImminentRain(steps: readonly NowcastStep[], now: Instant): ImminentRain | null {
  return findImminentRainInSeries(toRateSeries(steps), toEpochMs(now));
}

/**
 * The current or next rain anywhere in `steps`, ignoring future traces of under 0.2 mm.
 * Whenever `findImminentRain` has a result, both describe the same rain.
 */
export function findRainPeriod(steps: readonly NowcastStep[], now: Instant): RainPeriod | null {
  const series = toRateSeries(steps);
  const run = findNextWetRun(series, toEpochMs(now));
  if (!run) return null;

  const endTime = getEndTime(series, run);
  return {
    start: toIsoInstant(getStepTime(series, run.firstIndex)),
    end: endTime === null ? null : toIsoInstant(endTime),
  };
}
