import type { Language } from '../locale';

const SPELLED_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 15, 20, 25, 30];

/** Space-separated, in the order of `SPELLED_NUMBERS`. */
const NUMBER_WORDS: Record<Language, string> = {
  it: 'uno due tre quattro cinque sei sette otto nove dieci undici dodici quindici venti venticinque trenta',
  en: 'one two three four five six seven eight nine ten eleven twelve fifteen twenty twenty-five thirty',
  de: 'eins zwei drei vier fünf sechs sieben acht neun zehn elf zwölf fünfzehn zwanzig fünfundzwanzig dreißig',
  fr: 'un deux trois quatre cinq six sept huit neuf dix onze douze quinze vingt vingt-cinq trente',
  es: 'uno dos tres cuatro cinco seis siete ocho nueve diez once doce quince veinte veinticinco treinta',
};

/** `one` includes its numeral, which agrees with the gender of the noun. */
type CountNoun = Record<Language, { one: string; other: string }>;

export const DEGREE_NOUN: CountNoun = {
  it: { one: 'un grado', other: 'gradi' },
  en: { one: 'one degree', other: 'degrees' },
  de: { one: 'ein Grad', other: 'Grad' },
  fr: { one: 'un degré', other: 'degrés' },
  es: { one: 'un grado', other: 'grados' },
};

export const MINUTE_NOUN: CountNoun = {
  it: { one: 'un minuto', other: 'minuti' },
  en: { one: 'a minute', other: 'minutes' },
  // Dative, as required after "in".
  de: { one: 'einer Minute', other: 'Minuten' },
  fr: { one: 'une minute', other: 'minutes' },
  es: { one: 'un minuto', other: 'minutos' },
};

/** A word for the values in `SPELLED_NUMBERS`, otherwise digits. */
export function spellNumber(value: number, language: Language): string {
  return NUMBER_WORDS[language].split(' ')[SPELLED_NUMBERS.indexOf(value)] ?? String(value);
}

export function spellCount(count: number, noun: CountNoun, language: Language): string {
  return count === 1 ? noun[language].one : `${spellNumber(count, language)} ${noun[language].other}`;
}
