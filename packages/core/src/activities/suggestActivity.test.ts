import type { Hour } from '../forecast';
import { createAlert, createForecast, createPlace, getTestTime, TEST_DATE } from '../testing';
import { addDays, getRomeInstant, listDates } from '../time';
import { listWeekSuggestions, suggestActivity } from './suggestActivity';

const RIMINI = createPlace({ lat: 44.06, lon: 12.57, elevationM: 5 });
const LIVIGNO = createPlace({ lat: 46.54, lon: 10.14, elevationM: 1816 });
const WARM = { tempC: 27 };
const SNOWY = { tempC: -2, snowDepthM: 0.8 };

/** The suggestion on each of 14 consecutive days with the same weather. `lateWeather` applies at 18:00. */
function listSuggestions({
  place = createPlace(),
  firstDate = '2027-04-12',
  clockTime = '08:00',
  weather = {} as Partial<Hour>,
  lateWeather = {} as Partial<Hour>,
}) {
  return listDates(firstDate, addDays(firstDate, 13)).map((date) => {
    const forecast = createForecast({
      date,
      overrideHour: ({ hourOfDay }) => ({ ...weather, ...(hourOfDay === 18 && lateWeather) }),
    });
    return suggestActivity(place, date, { forecast, now: getRomeInstant(date, clockTime) })?.activityKey;
  });
}

it('suggests the beach on the coast in July', () => {
  expect(listSuggestions({ place: RIMINI, firstDate: '2027-07-05', weather: WARM })).toContain('beach');
});

it('suggests no run on a day with snowfall', () => {
  expect(listSuggestions({ lateWeather: { weatherCode: 73, precipProb: 80 } })).not.toContain('running');
});

it('suggests no beach inland', () => {
  expect(listSuggestions({ firstDate: '2027-07-05', weather: WARM })).not.toContain('beach');
});

it('suggests no beach in a warm March', () => {
  expect(listSuggestions({ place: RIMINI, firstDate: '2027-03-01', weather: WARM })).not.toContain('beach');
});

it('suggests skiing in a high village with snow', () => {
  expect(listSuggestions({ place: LIVIGNO, firstDate: '2027-01-04', weather: SNOWY })).toContain('skiing');
});

it('suggests no skiing in a snowy lowland town', () => {
  expect(listSuggestions({ firstDate: '2027-01-04', weather: SNOWY })).not.toContain('skiing');
});

it.each(['stargazing', 'sunset'])('does not suggest %s at 08:00', (activityKey) => {
  expect(listSuggestions({})).not.toContain(activityKey);
});

it('suggests stargazing at 20:30', () => {
  expect(listSuggestions({ clockTime: '20:30' })).toContain('stargazing');
});

it('suggests a different activity each day in constant weather', () => {
  const suggestions = listSuggestions({});
  expect(suggestions.filter((activityKey, index) => activityKey === suggestions[index - 1])).toEqual([]);
});

it('suggests outings on a sunny weekend only', () => {
  const isOuting = listSuggestions({}).map(
    (activityKey) => activityKey === 'dayTrip' || activityKey === 'picnic',
  );
  expect(isOuting.slice(0, 7)).toEqual([false, false, false, false, false, true, true]);
});

it('suggests no day trip under an overcast sky', () => {
  expect(listSuggestions({ weather: { cloudPct: 95 } })).not.toContain('dayTrip');
});

it('suggests nothing when no verdict is good', () => {
  expect(listSuggestions({ weather: { precipProb: 90 } }).filter(Boolean)).toEqual([]);
});

it('suggests nothing for a mountain site', () => {
  expect(listSuggestions({ place: createPlace({ kind: 'peak' }) }).filter(Boolean)).toEqual([]);
});

it('suggests only brief activities on a day with a late shower', () => {
  const suggestions = listSuggestions({ lateWeather: { precipProb: 60 } });
  expect(new Set(suggestions)).toEqual(new Set(['dogWalk', 'walk', 'running']));
});

it.each([{ feelsC: 35 }, { weatherCode: 95 }, { gustKmh: 60 }])(
  'suggests no run on a day that ends with %j',
  (lateWeather) => {
    expect(listSuggestions({ lateWeather })).not.toContain('running');
  },
);

it('suggests nothing on a day with an orange alert, even for the hours after it', () => {
  const conditions = { forecast: createForecast(), now: getTestTime('08:00'), alerts: [createAlert()] };
  expect(suggestActivity(createPlace(), TEST_DATE, conditions)).toBeNull();
});

describe('listWeekSuggestions', () => {
  const date = '2027-03-18';
  const forecast = createForecast({
    date,
    overrideHour: ({ dayIndex, hourOfDay }) => ({
      precipProb: hourOfDay === 15 && ![2, 3].includes(dayIndex) ? 60 : 0,
    }),
  });
  const suggestions = listWeekSuggestions(createPlace(), { forecast, now: getRomeInstant(date, '08:00') });

  it('omits unsettled days', () => {
    expect(suggestions.map((suggestion) => suggestion.date)).toEqual(['2027-03-20', '2027-03-21']);
  });

  it("does not repeat Saturday's day trip on Sunday", () => {
    expect(suggestions.map(({ activityKey }) => activityKey === 'dayTrip')).toEqual([true, false]);
  });
});
