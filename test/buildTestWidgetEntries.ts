import type { Hour } from '@copriti/core/forecast';
import { createForecast, createLocale, createPlace, getTestTime } from '@copriti/core/testing';
import { buildWidgetEntries } from '@copriti/core/widget';
import { getWidgetPreferences } from '@/features/widget/widgetPreferences';

const RAIN: Partial<Hour> = { precipProb: 80, precipMm: 2, weatherCode: 61, tempC: 12 };

/** The English timeline of Bologna from 08:00, under a cloudy sky with rain at 12:00 each day. */
export function buildTestWidgetEntries() {
  const entries = buildWidgetEntries({
    ...getWidgetPreferences(createPlace({ name: 'Bologna' }), createLocale({ language: 'en' })),
    forecast: createForecast({
      overrideHour: ({ hourOfDay }) => (hourOfDay === 12 ? RAIN : { cloudPct: 90, weatherCode: 3 }),
    }),
    now: getTestTime('08:00'),
    maxHourCount: 48,
  });
  const firstEntry = entries[0]!;
  const hourTexts = ['09', '17°', '10', '17°', '11', '17°', '12', '12°'];
  return {
    entries,
    firstEntry,
    firstEntryTexts: [firstEntry.sentence, 'Bologna', '17°', 'Updated 08:00', ...hourTexts],
    oldNightEntry: entries.find((entry) => entry.time === getTestTime('23:00'))!,
    messageEntry: entries.at(-1)!,
  };
}
