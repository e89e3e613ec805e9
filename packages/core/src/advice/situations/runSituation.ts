import { findHourRuns, type Hour, type HourRun } from '../../forecast';
import { toEpochMs } from '../../time';
import type { AdviceSentenceKey } from '../catalogs/today';
import type { Situation, SituationContext } from './types';

interface RunKeys {
  night: AdviceSentenceKey;
  /** The run has not started. */
  later: AdviceSentenceKey;
  /** The run has started. */
  ongoing: AdviceSentenceKey;
  /** Replaces `ongoing` when the run ends before the waking hours do. */
  ending?: AdviceSentenceKey;
}

function getRunKey(
  { hours, dayPeriod, now }: SituationContext,
  run: HourRun,
  keys: RunKeys,
): AdviceSentenceKey {
  if (dayPeriod === 'night') return keys.night;
  if (toEpochMs(run.start) > now) return keys.later;
  return keys.ending && run.hours.length < hours.length ? keys.ending : keys.ongoing;
}

/** Describes the first run of hours that satisfy `predicate`, with its `start` and `end` as parameters. */
export function findRunSituation(
  context: SituationContext,
  predicate: (hour: Hour) => boolean,
  keys: RunKeys,
): Situation | null {
  const [run] = findHourRuns(context.hours, predicate);
  if (!run) return null;
  return { sentenceKey: getRunKey(context, run, keys), parameters: { start: run.start, end: run.end } };
}
