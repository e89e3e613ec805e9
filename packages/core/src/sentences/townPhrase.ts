import type { Language } from '../locale';

const PREPOSITIONS: Record<Language, string> = { it: 'a', en: 'in', de: 'in', fr: 'à', es: 'en' };

/** Other names with an article keep it apart from the preposition: `a La Thuile`. */
const ITALIAN_CONTRACTIONS = new Map([
  ['L’Aquila', 'all’Aquila'],
  ['La Maddalena', 'alla Maddalena'],
  ['La Spezia', 'alla Spezia'],
]);

/** `townName` with the preposition of location. */
export function formatTownPhrase(townName: string, language: Language): string {
  const name = townName.replaceAll("'", '’');
  const phrase = `${PREPOSITIONS[language]} ${name}`;
  if (language !== 'it') return phrase;
  return ITALIAN_CONTRACTIONS.get(name) ?? (/^[aà]/i.test(name) ? `ad ${name}` : phrase);
}
