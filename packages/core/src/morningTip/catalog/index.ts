import type { SentenceCatalog } from '../../sentences';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

export type MorningTipKey = keyof typeof it;

export const MORNING_TIP_CATALOG: SentenceCatalog<MorningTipKey> = { languages: { it, en, de, fr, es } };
