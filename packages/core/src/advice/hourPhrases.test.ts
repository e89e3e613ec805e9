import { getUpcomingHours } from '../forecast';
import { createForecastFromSpans, createLocale, getTestTime, HOUR_PRESETS, type HourSpan } from '../testing';
import italianPhrases from './catalog/hourly/it.json';
import { getHourPhrases } from './hourPhrases';

const { rain, storm, overcast, partlyCloudy } = HOUR_PRESETS;

function getPhrases(clockTime: string, rowCount: number, spans: HourSpan[]) {
  const hours = getUpcomingHours(createForecastFromSpans(spans).hours, getTestTime(clockTime));
  return getHourPhrases(hours.slice(0, rowCount), createLocale());
}

function findKey(phrase: string) {
  return Object.entries(italianPhrases).find(([, variants]) => variants.includes(phrase))?.[0];
}

it('follows a rain event from the first clouds to the clear night', () => {
  const phrases = getPhrases('12:00', 10, [
    [13, 20, overcast],
    [15, 18, rain],
    [16, 16, storm],
  ]);
  expect(phrases.map(findKey)).toEqual([
    'sunny',
    'cloudingOver',
    'beforeRain',
    'rainStarts',
    'storm',
    'rain',
    'rainEnds',
    'afterRain',
    'dinner',
    'starsAppear',
  ]);
});

it('names the coldest hour of a date', () => {
  expect(
    getPhrases('00:00', 24, [[5, 5, { tempC: 4, feelsC: 2 }]])
      .map(findKey)
      .indexOf('coldest'),
  ).toBe(5);
});

it('does not call the first row the warmest', () => {
  expect(getPhrases('17:00', 7, [[17, 17, { tempC: 20 }]]).map(findKey)).not.toContain('warmest');
});

it.each(Object.entries(HOUR_PRESETS))(
  'never repeats the previous phrase in 48 hours of %s',
  (_name, preset) => {
    const phrases = getPhrases('08:00', 48, [[0, 71, preset]]);
    expect(phrases.filter((phrase, index) => phrase === phrases[index - 1])).toEqual([]);
  },
);

it.each([{}, partlyCloudy, overcast])('uses at least 35 distinct phrases in 48 dry hours of %j', (preset) => {
  expect(new Set(getPhrases('08:00', 48, [[0, 71, preset]])).size).toBeGreaterThanOrEqual(35);
});

it('returns no phrases for no hours', () => {
  expect(getHourPhrases([], createLocale())).toEqual([]);
});
