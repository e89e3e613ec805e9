import { formatAlertLevel } from '../alerts';
import type { Locale } from '../locale';
import { renderSentence } from '../sentences';
import { getRomeInstant } from '../time';
import { TODAY_CATALOG } from './catalog/today';
import type { Advice } from './types';

/** Only the time of day is rendered. */
const SAMPLE_RAIN_START = getRomeInstant('2027-01-01', '15:00');

export function renderAdviceSentence(advice: Advice, locale: Locale): string {
  const alertParameters = advice.alert && { levelName: formatAlertLevel(advice.alert, locale.language) };
  const parameters = { ...advice.parameters, ...alertParameters };
  return renderSentence(TODAY_CATALOG, { ...advice, parameters }, locale);
}

/** The same situation in every language and dialect, for the dialect chooser. */
export function renderSampleSentence(locale: Locale): string {
  return renderSentence(
    TODAY_CATALOG,
    { sentenceKey: 'rainAfternoon', parameters: { start: SAMPLE_RAIN_START }, variantIndex: 0 },
    locale,
  );
}
