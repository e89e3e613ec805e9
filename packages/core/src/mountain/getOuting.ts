import type { Locale } from '../locale';
import { getVariantIndex, renderSentence } from '../sentences';
import { OUTING_CATALOG } from './catalog';
import { getOutingConditions } from './conditions';
import type { Outing, OutingInput } from './types';
import { selectVerdict } from './verdict';

/** The verdict and conditions of a mountain site on `input.date`, or `null` when the forecast lacks that date. */
export function getOuting(input: OutingInput): Outing | null {
  const conditions = getOutingConditions(input.forecast, input.date, input.now);
  if (!conditions) return null;

  const { stormOnset, returnTime, maxGustKmh, minFeelsC } = conditions;
  return {
    ...conditions,
    ...selectVerdict(conditions, input),
    parameters: { returnTime, maxGustKmh, minFeelsC, ...(stormOnset !== null && { stormOnset }) },
    variantIndex: getVariantIndex(input.date, input.placeId),
  };
}

/** `false` for an old or incomplete forecast, in which the absence of a hazard means nothing. */
export function canRuleOutHazards({ isComplete, verdict }: Outing): boolean {
  return isComplete && verdict !== 'unknown';
}

/** The sentence names neither the site nor the day. */
export function renderOutingSentence(outing: Outing, locale: Locale): string {
  return renderSentence(OUTING_CATALOG, outing, locale);
}
