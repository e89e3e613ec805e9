import type { Day, Forecast } from '../forecast';
import {
  createForecast,
  createForecastFromSpans,
  createLocale,
  getTestTime,
  HOUR_PRESETS,
  type HourSpan,
} from '../testing';
import type { DaySentenceKey } from './catalog/week';
import italianSentences from './catalog/week/it.json';
import { getDaySentences } from './daySentences';

const { rain, storm, gale, heat, frost, overcast } = HOUR_PRESETS;

function getSentences(forecast: Forecast, dayIndex = 0) {
  return getDaySentences(forecast, '037006', getTestTime('08:00', dayIndex), createLocale());
}

it.each<[DaySentenceKey, HourSpan]>([
  ['storm', [15, 15, storm]],
  ['rainNight', [1, 4, rain]],
  ['rainNight', [3, 3, storm]],
  ['rainMorning', [6, 11, rain]],
  ['rainAfternoon', [15, 18, rain]],
  ['rainEvening', [19, 23, rain]],
  ['rainAllDay', [8, 20, rain]],
  ['rain', [10, 14, rain]],
  ['rainPossible', [10, 14, { precipProb: 55 }]],
  ['gale', [10, 14, gale]],
  ['gale', [1, 4, { ...rain, ...gale }]],
  ['gale', [10, 14, { ...gale, precipProb: 55 }]],
  ['heat', [13, 16, heat]],
  ['sunnyFrost', [0, 7, frost]],
  ['overcast', [0, 23, overcast]],
  ['sunny', [0, 23, {}]],
])('selects %s for %j', (expectedKey, span) => {
  expect(italianSentences[expectedKey]).toContain(getSentences(createForecastFromSpans([span]))[0]);
});

it.each<[DaySentenceKey, Partial<Day>]>([
  ['uncertainSun', {}],
  ['uncertainRain', { precipProbMax: 60 }],
  ['uncertainStorm', { weatherCodeDom: 95, precipProbMax: 60 }],
])('selects %s at low reliability for %j', (expectedKey, overrides) => {
  const forecast = createForecast({ overrideDay: () => ({ spread: 4, ...overrides }) });
  expect(italianSentences[expectedKey]).toContain(getSentences(forecast)[0]);
});

it('promises no dry day after night rain when daytime rain is possible', () => {
  const forecast = createForecastFromSpans([
    [1, 4, rain],
    [15, 15, { precipProb: 45 }],
  ]);
  expect(italianSentences.rainPossible).toContain(getSentences(forecast)[0]);
});

it('words consecutive days with equal weather differently', () => {
  const sentences = getSentences(createForecast());
  expect(sentences.filter((sentence, index) => sentence === sentences[index - 1])).toEqual([]);
});

it('skips the past days of a cached forecast', () => {
  expect(getSentences(createForecast(), 2)).toEqual(getSentences(createForecast()).slice(2));
});
