import type { DialectCode, Language } from '../locale';

/** The variants of each sentence. A variant has placeholders of the form `{name}` or `{name:format}`. */
export type SentenceTemplates<Key extends string = string> = Record<Key, readonly string[]>;

export interface SentenceCatalog<Key extends string = string> {
  languages: Record<Language, SentenceTemplates<Key>>;
  dialects?: Partial<Record<DialectCode, Partial<SentenceTemplates<Key>>>>;
}

/** Unformatted and metric: an instant, a calendar date, °C, km/h, a count or a name. */
export type ParameterValue = string | number;

export type SentenceParameters = Record<string, ParameterValue>;

/** What to say, independent of language, dialect and units. */
export interface Sentence<Key extends string = string> {
  sentenceKey: Key;
  parameters: SentenceParameters;
  /** Any integer; it is taken modulo the number of variants. */
  variantIndex: number;
}
