import { getCyclicItem } from '../collections';
import { capitalize, type Language, type Locale } from '../locale';
import { DEFAULT_FORMAT, FORMATTERS, PLACEHOLDER_PATTERN } from './placeholders';
import type { Sentence, SentenceCatalog, SentenceParameters } from './types';

/** The language in which the placeholders of dialect text are formatted. */
const DIALECT_LANGUAGE: Language = 'it';

/** Matches the text that precedes the first word of a sentence. */
const SENTENCE_START_PATTERN = /(^|[.!?]\s)[¡¿]?$/;

/** Uses the dialect of `locale` when it has `sentenceKey`, otherwise its language. */
export function renderSentence<Key extends string>(
  catalog: SentenceCatalog<Key>,
  { sentenceKey, parameters, variantIndex }: Sentence<NoInfer<Key>>,
  locale: Locale,
): string {
  const dialectVariants = locale.dialectCode && catalog.dialects?.[locale.dialectCode]?.[sentenceKey];
  const language = dialectVariants ? DIALECT_LANGUAGE : locale.language;
  const template = getCyclicItem(dialectVariants ?? catalog.languages[language][sentenceKey], variantIndex);

  return template.replace(
    PLACEHOLDER_PATTERN,
    (_placeholder, name: string, format: string | undefined, offset: number) => {
      const value = parameters[name];
      const formatValue = FORMATTERS[format ?? DEFAULT_FORMAT];
      if (value === undefined) throw new Error(`sentenceKey "${sentenceKey}" requires parameter "${name}"`);
      if (!formatValue) throw new Error(`sentenceKey "${sentenceKey}" uses unknown format "${format}"`);

      const text = formatValue(value, language, locale.units);
      return SENTENCE_START_PATTERN.test(template.slice(0, offset)) ? capitalize(text) : text;
    },
  );
}

/** For a text that joins several sentences of one catalog. */
export function createSentenceRenderer<Key extends string>(
  catalog: SentenceCatalog<Key>,
  locale: Locale,
  variantIndex = 0,
): (sentenceKey: Key, parameters?: SentenceParameters) => string {
  return (sentenceKey, parameters = {}) =>
    renderSentence(catalog, { sentenceKey, parameters, variantIndex }, locale);
}
