import type { Place } from './types';

/** A municipality or the follow-me entry, as opposed to a mountain site. */
export function isTown({ kind }: Pick<Place, 'kind'>): boolean {
  return kind === 'municipality' || kind === 'current';
}
