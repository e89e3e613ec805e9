import type { SummaryDay } from '../forecast';
import { getDistanceKm } from '../places';
import { renderSentence } from '../sentences';
import {
  createDay,
  createLocale,
  createPlace,
  findCatalogProblems,
  getTestTime,
  TEST_DATE,
} from '../testing';
import { addDays } from '../time';
import { TRIP_CATALOG } from './catalog';
import { getTripAdvice } from './getTripAdvice';
import { listTripDates } from './tripDates';
import type { TripCandidate, TripMode } from './types';

const START = createPlace();
const KM_PER_LAT_DEGREE = getDistanceKm(START, { ...START, lat: START.lat + 1 });
const OVERCAST = { daytimeCloudPct: 90, weatherCodeDom: 3 };

/** A candidate named after its distance north of `START`. The last of `dayOverrides` repeats. */
function createCandidate(distanceKm: number, ...dayOverrides: Partial<SummaryDay>[]): TripCandidate {
  return {
    place: createPlace({ name: `${distanceKm} km`, lat: START.lat + distanceKm / KM_PER_LAT_DEGREE }),
    days: listTripDates(getTestTime('08:00')).map((date, dayIndex) => ({
      ...createDay({ date }),
      daytimeCloudPct: 10,
      daytimeMinC: 12,
      previousDaySnowfallCm: 0,
      ...(dayOverrides[dayIndex] ?? dayOverrides.at(-1)),
    })),
  };
}

function getAdvice(
  candidates: TripCandidate[],
  { mode = 'car' as TripMode, dayIndex = 0, clockTime = '08:00' } = {},
) {
  return getTripAdvice(
    { start: START, mode, candidates },
    addDays(TEST_DATE, dayIndex),
    getTestTime(clockTime),
  );
}

function listNames(...parameters: Parameters<typeof getAdvice>) {
  const advice = getAdvice(...parameters);
  return advice?.kind === 'sunny' ? advice.destinations.map(({ place }) => place.name) : [];
}

describe('destinations', () => {
  it('scores 100 minus daytime cloud minus twice precipProbMax', () => {
    const advice = getAdvice([createCandidate(50, { daytimeCloudPct: 22, precipProbMax: 7 })]);
    expect(advice).toMatchObject({ destinations: [{ score: 64 }] });
  });

  it('keeps only drives under 120 minutes at 60 km/h', () => {
    const advice = getAdvice([createCandidate(119.9), createCandidate(-120.1)]);
    expect(advice).toMatchObject({ destinations: [{ drivingMinutes: 119 }] });
  });

  it('omits a place under 15 km from the start', () => {
    expect(listNames([createCandidate(14.9), createCandidate(-15.1)])).toEqual(['-15.1 km']);
  });

  it('keeps the sunnier of two places under 15 km apart', () => {
    expect(listNames([createCandidate(50), createCandidate(64, { daytimeCloudPct: 0 })])).toEqual(['64 km']);
  });

  it('omits a score under 50', () => {
    const candidates = [
      createCandidate(30, { daytimeCloudPct: 51 }),
      createCandidate(60, { daytimeCloudPct: 50 }),
    ];
    expect(listNames(candidates)).toEqual(['60 km']);
  });

  it('sorts by descending score, then by driving time', () => {
    const candidates = [
      createCandidate(60),
      createCandidate(30),
      createCandidate(90, { daytimeCloudPct: 5 }),
    ];
    expect(listNames(candidates)).toEqual(['90 km', '30 km', '60 km']);
  });

  it('lists at most 10', () => {
    const candidates = Array.from({ length: 15 }, (_, index) => createCandidate(16 * (index - 7)));
    expect(listNames(candidates)).toHaveLength(10);
  });
});

describe('pass rides', () => {
  it.each([
    { daytimeMinC: 2.9 },
    { snowfallSumCm: 0.1 },
    { weatherCodeDom: 71 },
    { previousDaySnowfallCm: 0.1 },
    { previousDaySnowfallCm: null },
  ])('rejects a sunny pass with %j', (day) => {
    const advice = getAdvice([createCandidate(50, day)], { mode: 'motorbike' });
    expect(advice).toMatchObject({ kind: 'noTrip', headline: { sentenceKey: 'unsafePasses' } });
  });

  it('accepts a daytime minimum of 3 °C after a frosty night', () => {
    expect(listNames([createCandidate(50, { daytimeMinC: 3, minC: -1 })], { mode: 'motorbike' })).toEqual([
      '50 km',
    ]);
  });

  it('does not apply the temperature limit by car', () => {
    expect(listNames([createCandidate(50, { daytimeMinC: -5 })])).toEqual(['50 km']);
  });
});

describe('headline', () => {
  it.each([
    ['sunAtStart', {}],
    ['cloudAtStart', OVERCAST],
    ['fogAtStart', { ...OVERCAST, weatherCodeDom: 45 }],
    ['rainAtStart', { ...OVERCAST, weatherCodeDom: 61 }],
  ])('is %s when the neighbouring town has %j', (expectedKey, day) => {
    expect(getAdvice([createCandidate(5, day), createCandidate(50)])?.headline.sentenceKey).toBe(expectedKey);
  });

  it('says nothing about the start without a town within 15 km', () => {
    expect(getAdvice([createCandidate(16, OVERCAST), createCandidate(50)])?.headline.sentenceKey).toBe(
      'sunnyTown',
    );
  });

  it('has a complete catalog', () => {
    expect(findCatalogProblems(TRIP_CATALOG)).toEqual([]);
  });
});

describe('without a sunny destination', () => {
  function renderSuggestion(...parameters: Parameters<typeof getAdvice>) {
    const advice = getAdvice(...parameters);
    return (
      advice?.kind === 'noTrip' &&
      renderSentence(TRIP_CATALOG, advice.suggestion, createLocale({ language: 'en' }))
    );
  }

  it('names the nearest sunny day', () => {
    expect(renderSuggestion([createCandidate(50, OVERCAST, OVERCAST, {})])).toContain('go on Saturday');
  });

  it('names an earlier day', () => {
    expect(renderSuggestion([createCandidate(50, {}, OVERCAST)], { dayIndex: 2 })).toContain('go today');
  });

  it('does not name today from 15:00', () => {
    expect(getAdvice([createCandidate(50, {}, OVERCAST)], { dayIndex: 2, clockTime: '15:00' })).toMatchObject(
      {
        betterDate: null,
        suggestion: { sentenceKey: 'noBetterDay' },
      },
    );
  });
});

describe('missing summaries', () => {
  const unknownCandidate = { ...createCandidate(90), days: [] };

  it('marks a list as incomplete', () => {
    expect(getAdvice([createCandidate(50), unknownCandidate])).toMatchObject({ isComplete: false });
  });

  it('does not report that it is grey everywhere', () => {
    expect(getAdvice([createCandidate(50, OVERCAST), unknownCandidate])).toBeNull();
  });
});
