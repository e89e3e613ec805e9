import type { Language } from '../../locale';
import { renderSentence, type SentenceCatalog, type SentenceParameters } from '../../sentences';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

type AlertSentenceKey = keyof typeof it;

/** Safety text has one wording per language, and no dialects. */
export const ALERT_CATALOG: SentenceCatalog<AlertSentenceKey> = { languages: { it, en, de, fr, es } };

export function renderAlertSentence(
  sentenceKey: AlertSentenceKey,
  language: Language,
  parameters: SentenceParameters = {},
): string {
  return renderSentence(
    ALERT_CATALOG,
    { sentenceKey, parameters, variantIndex: 0 },
    { language, dialectCode: null, units: 'metric' },
  );
}
