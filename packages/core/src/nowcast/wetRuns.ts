import { findMaxBy } from '../collections';
import type { EpochMs } from '../time';
import {
  getCurrentIndex,
  getRate,
  hasSignificantRain,
  isRainDue,
  isWetStep,
  RAIN_SOON_STEP_COUNT,
} from './rateSeries';
import type { RateSeries } from './types';

/** Consecutive wet steps, including gaps of up to `MAX_GAP_STEP_COUNT` steps. */
export interface WetRun {
  firstIndex: number;
  lastIndex: number;
  peakRateMmH: number;
}

const MAX_GAP_STEP_COUNT = 1;

function findWetRuns(series: RateSeries, fromIndex: number): WetRun[] {
  const runs: WetRun[] = [];
  let run: WetRun | undefined;
  for (let index = Math.max(fromIndex, 0); index < series.ratesMmH.length; index++) {
    if (!isWetStep(series, index)) continue;
    if (!run || index - run.lastIndex - 1 > MAX_GAP_STEP_COUNT) {
      run = { firstIndex: index, lastIndex: index, peakRateMmH: 0 };
      runs.push(run);
    }
    run.lastIndex = index;
    run.peakRateMmH = Math.max(run.peakRateMmH, getRate(series, index));
  }
  return runs;
}

/** The run in progress at `now`, or else the first that is more than a trace. */
export function findNextWetRun(series: RateSeries, now: EpochMs): WetRun | undefined {
  const currentIndex = getCurrentIndex(series, now);
  const isReportable = (run: WetRun): boolean =>
    run.firstIndex === currentIndex || hasSignificantRain(series, run.firstIndex, run.lastIndex);
  const runs = findWetRuns(series, currentIndex);
  if (!isRainDue(series, now)) return runs.find(isReportable);

  // Several traces can reach the threshold together; the most intense one then represents them.
  const dueRuns = runs.filter((run) => run.firstIndex <= currentIndex + RAIN_SOON_STEP_COUNT);
  return dueRuns.find(isReportable) ?? findMaxBy(dueRuns, (run) => run.peakRateMmH);
}
