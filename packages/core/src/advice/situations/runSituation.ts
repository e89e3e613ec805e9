import { findHour, findHourRuns, type Hour } from '../../forecast';
import type { AdviceSentenceKey } from '../catalog/today';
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

/** Describes the first run of hours that satisfy `predicate`, with its `start` and `end` as parameters. */
export function findRunSituation(
  { hours, dayPeriod, forecast, now }: SituationContext,
  predicate: (hour: Hour) => boolean,
  keys: RunKeys,
): Situation | null {
  const [run] = findHourRuns(hours, predicate);
  if (!run) return null;
  const parameters = { start: run.start, end: run.end };
  if (dayPeriod === 'night') return { sentenceKey: keys.night, parameters };

  // Before 07:00 the current hour precedes `hours`.
  const currentHour = findHour(forecast.hours, now);
  const hasStarted = run.hours[0] === hours[0] && currentHour !== undefined && predicate(currentHour);
  if (!hasStarted) return { sentenceKey: keys.later, parameters };
  const isEnding = run.hours.length < hours.length;
  return { sentenceKey: keys.ending && isEnding ? keys.ending : keys.ongoing, parameters };
}
