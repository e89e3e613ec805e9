import type { SentenceCatalog } from '../../../sentences';
import en from './en.json';
import it from './it.json';

export type AdviceSentenceKey = keyof typeof it;

export const TODAY_CATALOG: SentenceCatalog<AdviceSentenceKey> = {
  languages: { it, en, de: en, fr: en, es: en },
};
