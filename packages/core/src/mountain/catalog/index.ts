import type { SentenceCatalog } from '../../sentences';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

export type OutingSentenceKey = keyof typeof it;

/** Safety text stays in the selected language, so the catalog has no dialects. */
export const OUTING_CATALOG: SentenceCatalog<OutingSentenceKey> = { languages: { it, en, de, fr, es } };
