import type { Hour } from '../forecast';
import { createForecast, createLocale, createPlace, getTestTime, TEST_DATE } from '../testing';
import { addDays } from '../time';
import { renderOutingPush } from './renderOutingPush';

const FRIDAY_EVENING = getTestTime('18:00', 1);
const PEAK = createPlace({ kind: 'peak', name: 'Corno Grande' });

function renderPush(
  overrides: Partial<Parameters<typeof renderOutingPush>[0]> = {},
  saturdayWeather: Partial<Hour> = {},
) {
  const forecast = createForecast({
    fetchedAt: FRIDAY_EVENING,
    overrideHour: ({ dayIndex }) => (dayIndex === 2 ? saturdayWeather : {}),
  });
  const input = { place: createPlace(), forecast, date: addDays(TEST_DATE, 2), now: FRIDAY_EVENING };
  return renderOutingPush(
    { ...input, alerts: [], areAlertsChecked: true, ...overrides },
    createLocale({ language: 'en' }),
  );
}

it('gives the best hours of a good Saturday in a town', () => {
  expect(renderPush()).toEqual({
    title: 'Saturday is on: Bologna',
    body: expect.stringMatching(/Best hours: 10:00–16:00\.$/),
  });
});

it('names the next good day after a wet Saturday', () => {
  expect(renderPush({}, { precipProb: 80 })).toEqual({
    title: 'Not this Saturday: Bologna',
    body: expect.stringContaining('Make it Sunday'),
  });
});

it('says when the alerts could not be checked', () => {
  expect(renderPush({ areAlertsChecked: false })?.body).toContain('I couldn’t check the alerts.');
});

it('applies the mountain rules to a mountain site', () => {
  expect(renderPush({ place: PEAK }, { snowDepthM: 0.4 })).toEqual({
    title: 'Saturday is so-so: Corno Grande',
    body: expect.stringContaining('avalanche bulletin'),
  });
});

it.each([createPlace(), PEAK])('returns null for a $kind when the forecast lacks the date', (place) => {
  expect(renderPush({ place, date: addDays(TEST_DATE, 9) })).toBeNull();
});
