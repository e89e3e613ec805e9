import type { SentenceCatalog } from '../../sentences';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

export type TripSentenceKey = keyof typeof it;

export const TRIP_CATALOG: SentenceCatalog<TripSentenceKey> = { languages: { it, en, de, fr, es } };
