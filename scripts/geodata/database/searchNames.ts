import { getSearchForms, type SearchForms } from '@copriti/core/places';
import type { PlaceRecord } from '../PlaceRecord';

interface SearchName extends SearchForms {
  isSecondary: boolean;
}

/** German as it is typed on a keyboard without umlauts. */
function expandUmlauts(name: string): string {
  return name.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
}

/** One entry for each distinct spelling. A spelling that is both an alias and a secondary name is an alias. */
export function listSearchNames({
  name,
  aliases,
  secondaryNames,
}: Pick<PlaceRecord, 'name' | 'aliases' | 'secondaryNames'>): SearchName[] {
  const primaryNames = [name, ...aliases].flatMap((text) => [text, expandUmlauts(text)]);
  const searchNames = [
    ...primaryNames.map((text) => ({ ...getSearchForms(text), isSecondary: false })),
    ...secondaryNames.map((text) => ({ ...getSearchForms(text), isSecondary: true })),
  ];
  return searchNames.filter(
    ({ compact }, index) => searchNames.findIndex((other) => other.compact === compact) === index,
  );
}
