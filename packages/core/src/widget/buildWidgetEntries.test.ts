import { getAdvice, renderAdviceSentence } from '../advice';
import { getSkyCondition } from '../forecast';
import {
  createAlert,
  createForecast,
  createLocale,
  createPlace,
  getTestTime,
  HOUR_PRESETS,
} from '../testing';
import { getRomeInstant, HOUR_MS } from '../time';
import { buildWidgetEntries } from './buildWidgetEntries';
import type { WidgetInput, WidgetStrings } from './types';

const { rain } = HOUR_PRESETS;
const place = createPlace({ name: 'Bologna' });
const locale = createLocale({ language: 'en' });
const strings = {
  noTown: 'No town',
  noForecast: 'No forecast',
  updated: 'Updated',
  old: 'Old',
  sky: { clear: 'clear', rain: 'rain' },
} as WidgetStrings;

function buildEntries(overrides: Partial<WidgetInput> = {}) {
  const defaults = { place, forecast: createForecast(), now: getTestTime('08:20'), maxHourCount: 48 };
  return buildWidgetEntries({ ...defaults, locale, strings, ...overrides });
}

function buildFirstEntry(overrides: Partial<WidgetInput> = {}) {
  return buildEntries({ maxHourCount: 1, ...overrides })[0]!;
}

function createRainForecast(rainDayIndex: number, rainHourOfDay: number, fetchedAt?: number) {
  return createForecast({
    fetchedAt,
    overrideHour: ({ dayIndex, hourOfDay }) =>
      dayIndex === rainDayIndex && hourOfDay === rainHourOfDay ? rain : undefined,
  });
}

describe('timeline', () => {
  it('has one entry per hour, from the start of the current hour', () => {
    const expectedTimes = Array.from({ length: 49 }, (_, index) => getTestTime('08:00') + index * HOUR_MS);
    expect(buildEntries().map((entry) => entry.time)).toEqual(expectedTimes);
  });

  it('asks to open the app after maxHourCount hours', () => {
    expect(buildEntries().filter((entry) => !entry.weather)).toMatchObject([
      { time: getTestTime('08:00', 2), sentence: 'No forecast' },
    ]);
  });

  it('asks to open the app once the forecast has fewer than 4 further hours', () => {
    expect(buildEntries({ now: getTestTime('12:00', 6) }).at(-1)).toMatchObject({
      time: getTestTime('20:00', 6),
      sentence: 'No forecast',
    });
  });

  it.each([
    { name: 'no place', overrides: { place: undefined }, expected: 'No town' },
    { name: 'no forecast', overrides: { forecast: undefined }, expected: 'No forecast' },
    {
      name: 'a forecast that has ended',
      overrides: { now: getTestTime('08:00', 8) },
      expected: 'No forecast',
    },
  ])('has only a message with $name', ({ overrides, expected }) => {
    expect(buildEntries(overrides).map((entry) => entry.sentence)).toEqual([expected]);
  });

  it.each([
    { date: '2027-03-28', expected: ['01', '03', '04', '05'] },
    { date: '2027-10-31', expected: ['01', '02', '02', '03'] },
  ])('follows the clock change on $date', ({ date, expected }) => {
    const entry = buildFirstEntry({ forecast: createForecast({ date }), now: getRomeInstant(date, '00:00') });
    expect(entry.weather?.nextHours.map((hour) => hour.label)).toEqual(expected);
  });
});

describe('a forecast from Thursday 23:00, drawn on Friday at 07:10', () => {
  const forecast = createRainForecast(1, 15, getTestTime('23:00'));
  const now = getTestTime('07:10', 1);
  const entry = buildFirstEntry({ forecast, now });

  it('has the sentence of Friday', () => {
    const advice = getAdvice({ placeId: place.id, forecast, now })!;
    expect(entry).toMatchObject({
      sentence: renderAdviceSentence(advice, locale),
      portrait: { hasUmbrella: true },
    });
  });

  it('has 07:00 as the current hour, then 08 to 11', () => {
    expect(entry.weather?.currentHour.label).toBe('07');
    expect(entry.weather?.nextHours.map((hour) => hour.label)).toEqual(['08', '09', '10', '11']);
  });

  it('equals the entry that was built on Thursday', () => {
    expect(buildEntries({ forecast, now: getTestTime('23:00') })).toContainEqual(entry);
  });
});

describe('entry', () => {
  it.each([
    { isDay: false, weatherCode: 2, cloudPct: 49, expected: 'clear' },
    { isDay: false, weatherCode: 1, cloudPct: 50, expected: 'partlyCloudy' },
    { isDay: false, weatherCode: 3, cloudPct: 100, expected: 'partlyCloudy' },
    { isDay: false, weatherCode: 61, cloudPct: 100, expected: 'rain' },
    { isDay: false, weatherCode: 71, cloudPct: 40, expected: 'snow' },
    { isDay: true, weatherCode: 3, cloudPct: 100, expected: 'overcast' },
  ])(
    'has the $expected icon for code $weatherCode, cloudPct $cloudPct, isDay $isDay',
    ({ expected, ...hour }) => {
      const { weather } = buildFirstEntry({ forecast: createForecast({ overrideHour: () => hour }) });
      expect(getSkyCondition(weather!.currentHour.weatherCode)).toBe(expected);
    },
  );

  it('never counts the minutes until rain', () => {
    const entries = buildEntries({ forecast: createRainForecast(0, 15), now: getTestTime('14:40') });
    expect(entries.map((entry) => entry.sentence).join(' ')).not.toMatch(/minute/);
  });

  it('warns of an alert only until the alert ends', () => {
    const entries = buildEntries({ alerts: [createAlert()], now: getTestTime('17:30') });
    expect(entries[0]?.sentence).toMatch(/orange/i);
    expect(entries[1]?.sentence).not.toMatch(/orange/i);
  });

  it.each([
    { clockTime: '20:00', expected: { isOld: false, updateLabel: 'Updated 08:00' } },
    { clockTime: '20:01', expected: { isOld: true, updateLabel: 'Old · Thu 08:00' } },
  ])('labels a forecast of 08:00 as $expected.updateLabel at $clockTime', ({ clockTime, expected }) => {
    expect(buildFirstEntry({ now: getTestTime(clockTime) }).weather).toMatchObject(expected);
  });

  it.each([
    { tempC: -0.3, units: 'metric', expected: '0°' },
    { tempC: -0.6, units: 'metric', expected: '−1°' },
    { tempC: 20, units: 'imperial', expected: '68°' },
  ] as const)('shows $tempC °C in $units units as $expected', ({ tempC, units, expected }) => {
    const forecast = createForecast({ overrideHour: () => ({ tempC }) });
    const entry = buildFirstEntry({ forecast, locale: createLocale({ units }) });
    expect(entry.weather?.currentHour.temperature).toBe(expected);
  });

  it('describes all its content in one accessibility label', () => {
    const { sentence, accessibilityLabel } = buildFirstEntry({ forecast: createRainForecast(0, 12) });
    expect(accessibilityLabel).toBe(
      `Bologna. ${sentence} 08:00, clear, 17°. 09:00, clear, 17°. 10:00, clear, 17°. 11:00, clear, 17°. 12:00, rain, 17°. Updated 08:00`,
    );
  });
});
