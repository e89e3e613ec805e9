import type { Language } from '../locale';
import { renderAlertSentence } from './catalog';
import type { AlertPeriod } from './types';

/** "Orange alert". A MeteoAlarm warning is not an official alert, so it has a different noun. */
export function formatAlertLevel({ source, level }: AlertPeriod, language: Language): string {
  return renderAlertSentence(`${source}.${level}`, language);
}

/** In the letter case that `language` uses inside a sentence. */
export function formatAlertPhenomenon({ phenomenon }: AlertPeriod, language: Language): string {
  return renderAlertSentence(phenomenon, language);
}
