import type { SentenceCatalog } from '../../sentences';
import de from './de.json';
import dialects from './dialects.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

export type RainPushSentenceKey = keyof typeof it;

/** The dialects cover the body, which is in her voice. The title stays in the selected language. */
export const RAIN_PUSH_CATALOG: SentenceCatalog<RainPushSentenceKey> = {
  languages: { it, en, de, fr, es },
  dialects,
};
