import type { SentenceCatalog } from '../../../sentences';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

export type HourPhraseKey = keyof typeof it;

export const HOURLY_CATALOG: SentenceCatalog<HourPhraseKey> = { languages: { it, en, de, fr, es } };
