import { findMinBy } from '@copriti/core/collections';
import { getDistanceKm } from '@copriti/core/places';
import { isMatchingSite } from './siteMatching';
import type { Site } from './types';

/** Sites of one kind that are this close are the same site, whatever their names. */
const SAME_POSITION_KM = 0.1;

/** Only the nearest match is the duplicate, so that a subsidiary summit with a similar name is kept. */
function findDuplicate(site: Site, candidates: Site[]): Site | undefined {
  const matches = candidates.filter(
    (candidate) =>
      candidate.kind === site.kind &&
      (isMatchingSite(site, candidate) || getDistanceKm(site, candidate) <= SAME_POSITION_KM),
  );
  return findMinBy(matches, (candidate) => getDistanceKm(site, candidate));
}

/** The `importedSites` that are not among `listedSites`, each id once. */
export function removeDuplicates(importedSites: Site[], listedSites: Site[]): Site[] {
  const uniqueSites = [...new Map(importedSites.map((site) => [site.id, site])).values()];
  const duplicates = new Set(listedSites.map((site) => findDuplicate(site, uniqueSites)));
  return uniqueSites.filter((site) => !duplicates.has(site));
}
