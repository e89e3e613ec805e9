import { DIALECT_CODES } from '../locale';
import type { ImminentRain } from '../nowcast';
import { createHour, createLocale, findCatalogProblems } from '../testing';
import { getRomeInstant } from '../time';
import { RAIN_PUSH_CATALOG } from './catalog';
import { type RainPushInput, renderRainPush } from './renderRainPush';

function renderPush(
  rain: Partial<ImminentRain> = {},
  input: Partial<RainPushInput> = {},
  locale = createLocale(),
) {
  return renderRainPush(
    {
      place: { id: '037006', name: 'Bologna' },
      rain: { minutesUntilStart: 20, durationMinutes: 60, intensity: 'moderate', ...rain },
      source: 'radar',
      startHour: undefined,
      now: getRomeInstant('2027-04-15', '08:00'),
      ...input,
    },
    locale,
  );
}

it('has a valid catalog', () => {
  expect(findCatalogProblems(RAIN_PUSH_CATALOG)).toEqual([]);
});

it.each(DIALECT_CODES)('has every body sentence in the dialect of %s', (dialectCode) => {
  const bodyKeys = Object.keys(RAIN_PUSH_CATALOG.languages.it).filter((key) => !key.endsWith('Title'));
  expect(Object.keys(RAIN_PUSH_CATALOG.dialects?.[dialectCode] ?? {})).toEqual(bodyKeys);
});

it('names the town, the minutes and the duration', () => {
  expect(renderPush()).toEqual({
    title: 'Pioggia a Bologna tra 20 minuti',
    body: 'Ritira i panni, tesoro. Dura un’oretta.',
  });
});

it('omits the minute count without radar', () => {
  expect(renderPush({}, { source: 'model' }).title).toBe('Pioggia in arrivo a Bologna');
});

it('omits a minute count of 1', () => {
  expect(renderPush({ minutesUntilStart: 1 }).title).toBe('Pioggia in arrivo a Bologna');
});

it.each([
  ['light', 'Solo due gocce'],
  ['heavy', 'a secchiate'],
] as const)('describes %s rain', (intensity, expectedText) => {
  expect(renderPush({ intensity }).body).toContain(expectedText);
});

it.each([
  [20, 'Passa in fretta.'],
  [25, 'Dura una mezz’oretta.'],
  [45, 'Dura un’oretta.'],
  [85, 'Ne avrà per un bel po’.'],
  [null, 'Ne avrà per un bel po’.'],
])('describes durationMinutes %s', (durationMinutes, expectedText) => {
  expect(renderPush({ durationMinutes }).body).toContain(expectedText);
});

it.each([
  [{ weatherCode: 73, precipMm: 1, tempC: 0 }, 'Neve a Bologna tra 20 minuti'],
  [{ weatherCode: 3, precipMm: 0, tempC: -2 }, 'Neve a Bologna tra 20 minuti'],
  [{ weatherCode: 95, precipMm: 5 }, 'Temporale a Bologna tra 20 minuti'],
])('takes the kind from the forecast hour %o', (hour, expectedTitle) => {
  expect(renderPush({}, { startHour: createHour(hour) }).title).toBe(expectedTitle);
});

it('keeps the title in the language when the body is in dialect', () => {
  expect(renderPush({}, {}, createLocale({ language: 'en', dialectCode: 'roma' }))).toEqual({
    title: 'Rain in Bologna in 20 minutes',
    body: 'Ritira li panni, core de nonna. Dura ’n’oretta.',
  });
});
