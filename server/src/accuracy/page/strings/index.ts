import { ENGLISH_STRINGS, type PageStrings } from './en';
import { ITALIAN_STRINGS } from './it';

export const PAGE_LANGUAGES = ['it', 'en'] as const;
export type PageLanguage = (typeof PAGE_LANGUAGES)[number];

export const PAGE_STRINGS: Record<PageLanguage, PageStrings> = { it: ITALIAN_STRINGS, en: ENGLISH_STRINGS };
export type { PageStrings };
