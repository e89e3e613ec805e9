import { sumBy } from '@copriti/core/collections';
import { roundToDecimals } from '../../forecast/blend/statistics';
import { BLEND_SOURCE } from '../types';
import type { Comparison, Score } from './reportSchema';
import { type Sample, selectSharedSamples } from './samples';

/** A source with a smaller share of the blend's samples would shrink the shared sample too much. */
const MIN_SOURCE_COVERAGE = 0.8;

/** `null` when `samples` has none of `source`. */
export function scoreSource(samples: readonly Sample[], source: string): Score | null {
  const sourceSamples = samples.filter((sample) => sample.source === source);
  const dates = [...new Set(sourceSamples.map((sample) => sample.date))].sort();
  const [fromDate, toDate] = [dates.at(0), dates.at(-1)];
  if (!fromDate || !toDate) return null;

  const getAverage = (getValue: (sample: Sample) => number): number =>
    roundToDecimals(sumBy(sourceSamples, getValue) / sourceSamples.length, 3);
  const wetSamples = sourceSamples.filter(({ observed }) => observed.isWet);
  return {
    sampleCount: sourceSamples.length,
    dayCount: dates.length,
    fromDate,
    toDate,
    minErrorC: getAverage(({ minC, observed }) => Math.abs(minC - observed.minC)),
    maxErrorC: getAverage(({ maxC, observed }) => Math.abs(maxC - observed.maxC)),
    umbrellaCorrectPct: getAverage(({ isWet, observed }) => (isWet === observed.isWet ? 100 : 0)),
    wetCount: wetSamples.length,
    missCount: wetSamples.filter(({ isWet }) => !isWet).length,
    falseAlarmCount: sourceSamples.filter(({ isWet, observed }) => isWet && !observed.isWet).length,
  };
}

/** Scores `sources` on the same station days. `samples` have one `leadDays`. */
export function compareSources(
  samples: readonly Sample[],
  sources: readonly string[],
): Omit<Comparison, 'leadDays'> {
  const countSamples = (source: string): number =>
    samples.filter((sample) => sample.source === source).length;
  const minSampleCount = MIN_SOURCE_COVERAGE * countSamples(BLEND_SOURCE);
  const comparedSources = sources.filter((source) => countSamples(source) >= minSampleCount);
  const sharedSamples = selectSharedSamples(samples, comparedSources);

  return {
    sources: comparedSources.flatMap((source) => {
      const score = scoreSource(sharedSamples, source);
      return score ? { source, score } : [];
    }),
    omittedSources: sources
      .filter((source) => !comparedSources.includes(source))
      .map((source) => ({ source, sampleCount: countSamples(source) })),
  };
}
