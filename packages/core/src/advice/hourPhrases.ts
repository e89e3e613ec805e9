import { groupBy } from '../collections';
import type { Hour } from '../forecast';
import type { Locale } from '../locale';
import { renderSentence } from '../sentences';
import { getRomeDate, HOUR_MS, toEpochMs } from '../time';
import { HOURLY_CATALOG, type HourPhraseKey } from './catalog/hourly';
import { getHourPhraseKey } from './hourPhraseKey';

/** One phrase for each of `hours`, which must be ascending. Adjacent phrases are never equal. */
export function getHourPhrases(hours: readonly Hour[], locale: Locale): string[] {
  const hoursByDate = groupBy(hours, (hour) => getRomeDate(hour.time));
  // A key uses all of its variants before it repeats one.
  const nextVariantIndexes = new Map<HourPhraseKey, number>();

  return hours.map((hour, index) => {
    const sentenceKey = getHourPhraseKey({
      hour,
      previous: hours[index - 1] ?? hour,
      next: hours[index + 1] ?? hour,
      dateHours: hoursByDate.get(getRomeDate(hour.time)) ?? [],
    });
    const variantIndex = nextVariantIndexes.get(sentenceKey) ?? toEpochMs(hour.time) / HOUR_MS;
    nextVariantIndexes.set(sentenceKey, variantIndex + 1);
    return renderSentence(HOURLY_CATALOG, { sentenceKey, parameters: {}, variantIndex }, locale);
  });
}
