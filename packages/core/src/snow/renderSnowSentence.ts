import type { Locale } from '../locale';
import { createSentenceRenderer } from '../sentences';
import { type EpochMs, getRomeDate } from '../time';
import { SNOW_CATALOG } from './catalog';
import { findBestSkiDay, getSkiDayQuality } from './skiDay';
import { NO_SKI_REASONS, type SnowReport } from './snowReport';

/** The sentence about one ski area, or about the best day among several. `null` is a failed report. */
export function renderSnowSentence(
  reports: readonly (SnowReport | null)[],
  now: EpochMs,
  locale: Locale,
): string {
  const renderKey = createSentenceRenderer(SNOW_CATALOG, locale);

  const bestDay = findBestSkiDay(reports.flatMap((report) => report?.bestDay ?? []));
  if (!bestDay) {
    const reasons = reports.map((report) => (report ? report.noSkiReason : 'unknownDepth'));
    return renderKey(NO_SKI_REASONS.find((reason) => reasons.includes(reason)) ?? 'unknownDepth');
  }

  const { date } = bestDay.day;
  const dayPhrase = renderKey(date === getRomeDate(now) ? 'today' : 'weekday', { date });
  return renderKey(getSkiDayQuality(bestDay), { dayPhrase });
}
