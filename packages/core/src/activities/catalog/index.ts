import type { SentenceCatalog } from '../../sentences';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

/** An activity's key holds its good verdict, and a failure reason's key its explanation. */
type ActivitySentenceKey = keyof typeof it;

export const ACTIVITY_CATALOG: SentenceCatalog<ActivitySentenceKey> = { languages: { it, en, de, fr, es } };
