import type { SentenceCatalog } from '../../sentences';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

type SnowSentenceKey = keyof typeof it;

/** `today` and `weekday` render the `dayPhrase` parameter, which must start a sentence. */
export const SNOW_CATALOG: SentenceCatalog<SnowSentenceKey> = { languages: { it, en, de, fr, es } };
