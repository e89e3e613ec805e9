import { sumBy } from '../../collections';
import { type Language, LANGUAGES } from '../../locale';
import { normalizeSearchText } from '../../places';
import { ACTIVITY_KEYS, type ActivityKey } from '../activities';
import keywordTable from './keywords.json';

/** A shorter keyword matches whole words only: "ski" must not match "skirt". */
const STEM_MIN_LENGTH = 4;
/** A shorter prefix is completed only when it is the whole query, and only in the user's language. */
const PREFIX_MIN_LENGTH = 3;
const MATCH_SCORES = { exact: 3, stem: 2, prefix: 1 };
/** Their words also occur in phrases about another activity: "walk the dog", "bike trip". */
const GENERIC_ACTIVITY_KEYS: ActivityKey[] = ['walk', 'dayTrip'];
const GENERIC_SCORE_FACTOR = 0.6;

const KEYWORD_TABLE: Record<ActivityKey, Record<Language, string>> = keywordTable;

/** Also folds the German transliterations, so that "Waesche" equals "Wäsche". */
function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(/([aou])e/g, '$1')
    .split(' ');
}

const KEYWORDS = ACTIVITY_KEYS.map((activityKey) => ({
  activityKey,
  keywords: LANGUAGES.flatMap((language) =>
    splitWords(KEYWORD_TABLE[activityKey][language]).map((text) => ({ text, language })),
  ),
}));

function scoreWord(
  word: string,
  keyword: string,
  { allowsStem, allowsPrefix }: Record<'allowsStem' | 'allowsPrefix', boolean>,
): number {
  if (word === keyword) return MATCH_SCORES.exact;
  if (allowsStem && keyword.length >= STEM_MIN_LENGTH && word.startsWith(keyword)) return MATCH_SCORES.stem;
  return allowsPrefix && keyword.startsWith(word) ? MATCH_SCORES.prefix : 0;
}

/** The activities that a word or a phrase names in any language, best match first. A blank `query` lists all. */
export function searchActivities(query: string, userLanguage: Language): ActivityKey[] {
  if (query.trim() === '') return [...ACTIVITY_KEYS];

  const words = splitWords(query).filter((word) => word !== '');
  function scoreKeyword(word: string, { text, language }: { text: string; language: Language }): number {
    const isUserLanguage = language === userLanguage;
    const isLongEnough = word.length >= PREFIX_MIN_LENGTH || (isUserLanguage && words.length === 1);
    return scoreWord(word, text, {
      allowsStem: isUserLanguage,
      allowsPrefix: word === words.at(-1) && isLongEnough,
    });
  }

  return KEYWORDS.map(({ activityKey, keywords }) => {
    const score = sumBy(words, (word) => Math.max(...keywords.map((keyword) => scoreKeyword(word, keyword))));
    return {
      activityKey,
      score: GENERIC_ACTIVITY_KEYS.includes(activityKey) ? score * GENERIC_SCORE_FACTOR : score,
    };
  })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ activityKey }) => activityKey);
}
