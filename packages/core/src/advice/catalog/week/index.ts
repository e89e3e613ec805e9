import type { SentenceCatalog } from '../../../sentences';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

export type DaySentenceKey = keyof typeof it;

export const WEEK_CATALOG: SentenceCatalog<DaySentenceKey> = { languages: { it, en, de, fr, es } };
