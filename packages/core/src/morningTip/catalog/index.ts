import type { SentenceCatalog } from '../../sentences';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

type MorningTipSentenceKey = keyof typeof it;

export const MORNING_TIP_CATALOG: SentenceCatalog<MorningTipSentenceKey> = {
  languages: { it, en, de, fr, es },
};
