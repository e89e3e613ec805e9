import type { Place } from '@copriti/core/places';

/** The follow-me entry is keyed by its town, so that a short move offline does not lose the cached data. */
export function getPlaceCacheKey({ id, kind, name, province }: Place): string {
  return kind === 'current' ? `${id}:${name}:${province}` : id;
}
