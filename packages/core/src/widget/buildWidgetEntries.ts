import type { Expression } from '../advice';
import { type EpochMs, floorInstant, HOUR_MS } from '../time';
import { buildForecastEntry } from './forecastEntry';
import type { WidgetEntry, WidgetInput } from './types';

function buildMessageEntry(time: EpochMs, sentence: string, expression: Expression): WidgetEntry {
  return {
    time,
    sentence,
    portrait: { clothingLevel: 3, expression, hasUmbrella: false },
    accessibilityLabel: sentence,
  };
}

/**
 * One entry for each hour from the one that contains `input.now`, until `input.maxHourCount` or the end of
 * the forecast. The last entry stays on screen indefinitely, so it always asks the user to open the app.
 */
export function buildWidgetEntries(input: WidgetInput): WidgetEntry[] {
  const { place, now, maxHourCount, strings } = input;
  let time = floorInstant(now, HOUR_MS);
  if (!place) return [buildMessageEntry(time, strings.noTown, 'happy')];

  const entries: WidgetEntry[] = [];
  for (; entries.length < maxHourCount; time += HOUR_MS) {
    const entry = buildForecastEntry(input, time);
    if (!entry) break;
    entries.push(entry);
  }
  return [...entries, buildMessageEntry(time, strings.noForecast, 'worried')];
}
