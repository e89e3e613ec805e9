import { type Coordinates, getDistanceKm, normalizeSearchText } from '@copriti/core/places';
import type { Site } from './types';

const MAX_DISTANCE_KM = 1;
const MAX_SKI_AREA_DISTANCE_KM = 3;
const GENERIC_WORD =
  /^(.{1,2}|monte?|cima|punta|pizzo|piz|corno|rifugio|capanna|hutte|passo?|colle?|sella|valico|forcella|san|de(i|l|ll[aeo]?|gli))$/;

function listDistinctiveWords(name: string): string[] {
  const words = normalizeSearchText(name).split(' ');
  const distinctiveWords = words.filter((word) => !GENERIC_WORD.test(word));
  // "Passo Sella" has generic words only.
  return distinctiveWords.length > 0 ? distinctiveWords : words.slice(-1);
}

/** Whether `candidate`, a site of the same kind from another source, is near `site` and shares a word of its name. */
export function isMatchingSite(site: Site, candidate: Coordinates & Pick<Site, 'name' | 'aliases'>): boolean {
  const distanceKm = getDistanceKm(site, candidate);
  // Sources name a ski area after its village, its mountain or its lift pass, so names cannot be compared.
  if (site.kind === 'skiArea') return distanceKm <= MAX_SKI_AREA_DISTANCE_KM;
  if (distanceKm > MAX_DISTANCE_KM) return false;
  const siteWords = [site.name, ...site.aliases].flatMap(listDistinctiveWords);
  return [candidate.name, ...candidate.aliases]
    .flatMap(listDistinctiveWords)
    .some((word) => siteWords.includes(word));
}
