const SAINT_TITLE = /^(s|ss|st|san|sant|santa|santo|santi|sankt|saint)$/;
const CONNECTIVE = /^(a|d|da|de|di|e|ed|in|su|con|il|l|la|le|lo|(a|da|de|ne|su)(i|l|ll|lla|lle|llo|gli))$/;

/** The spellings under which a name is indexed and a query is matched. Examples are for "Sant'Agata di Puglia". */
export interface SearchForms {
  /** Every word, with one spelling for a saint's title: `san agata di puglia`. */
  words: string;
  /** `words` without connectives: `san agata puglia`. */
  keywords: string;
  /** The letters alone: `santagatadipuglia`. */
  compact: string;
}

/** Reduces `text` to lowercase, unaccented letters and digits, with one space between words. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function getSearchForms(text: string): SearchForms {
  const words = normalizeSearchText(text).split(' ');
  // The last word of a query may be incomplete: "sant" starts Santarcangelo, and "di" starts Diano.
  const lastWord = words.slice(-1);
  const leadingWords = words.slice(0, -1).map((word) => (SAINT_TITLE.test(word) ? 'san' : word));
  return {
    words: [...leadingWords, ...lastWord].join(' '),
    keywords: [...leadingWords.filter((word) => !CONNECTIVE.test(word)), ...lastWord].join(' '),
    compact: words.join(''),
  };
}
