import type { AlertLevel } from '../alerts';
import type { Hour } from '../forecast';
import {
  createAlert,
  createForecast,
  type ForecastOptions,
  getTestTime,
  HOUR_PRESETS,
  TEST_DATE,
} from '../testing';
import { addDays, getRomeClockTime, getRomeInstant, toIsoInstant } from '../time';
import type { ActivityKey } from './activities';
import { evaluatePlan } from './evaluatePlan';
import { getPlannableRange } from './timeWindow';
import type { ActivityConditions, PlanResult } from './types';

const { rain } = HOUR_PRESETS;

interface Options extends Partial<ActivityConditions> {
  overrideHour?: ForecastOptions['overrideHour'];
  dayCount?: number;
}

function evaluateActivity(
  activityKey: ActivityKey,
  { overrideHour, dayCount = 1, ...conditions }: Options = {},
) {
  const range = { fromDate: TEST_DATE, toDate: addDays(TEST_DATE, dayCount - 1) };
  const forecast = createForecast({ overrideHour });
  return evaluatePlan(activityKey, range, { forecast, now: getTestTime('08:00'), ...conditions })!;
}

function formatBestHours({ bestDay: { bestHours } }: PlanResult) {
  return bestHours && `${getRomeClockTime(bestHours.start)}-${getRomeClockTime(bestHours.end)}`;
}

function createAllDayAlert(level: AlertLevel) {
  const [validFrom, validTo] = [getTestTime('00:00'), getTestTime('00:00', 1)].map(toIsoInstant);
  return createAlert({ level, validFrom, validTo });
}

describe('verdict', () => {
  it.each([
    [5, 'good'],
    [4, 'fair'],
    [3, 'fair'],
    [2, 'no'],
  ])('with %i consecutive passing hours and minDryHours 5 is %s', (hourCount, expected) => {
    const result = evaluateActivity('hiking', {
      overrideHour: ({ hourOfDay }) => (hourOfDay >= 10 && hourOfDay < 10 + hourCount ? {} : rain),
    });
    expect(result.bestDay.verdict).toBe(expected);
  });

  it('does not add up separate runs', () => {
    const result = evaluateActivity('laundry', {
      overrideHour: ({ hourOfDay }) => (hourOfDay % 3 ? {} : rain),
    });
    expect(result.bestDay).toMatchObject({ verdict: 'no', bestHours: null });
  });

  it('accepts values equal to the limits', () => {
    const result = evaluateActivity('cycling', {
      overrideHour: () => ({ precipProb: 20, tempC: 6, windKmh: 25 }),
    });
    expect(result).toMatchObject({ bestDay: { verdict: 'good' }, reason: null });
  });

  it('is null when the forecast does not cover the range', () => {
    expect(
      evaluateActivity('walk', { forecast: createForecast({ date: addDays(TEST_DATE, -8) }) }),
    ).toBeNull();
  });

  it('ignores a yellow alert', () => {
    expect(evaluateActivity('walk', { alerts: [createAllDayAlert('yellow')] }).bestDay.verdict).toBe('good');
  });

  it('allows a dog walk in fog', () => {
    const result = evaluateActivity('dogWalk', { overrideHour: () => ({ weatherCode: 45 }) });
    expect(result.bestDay.verdict).toBe('good');
  });
});

describe('reason', () => {
  it.each<[string, ActivityKey, Partial<Hour>]>([
    ['rain', 'cycling', { precipProb: 21 }],
    ['snowfall', 'dogWalk', { precipProb: 80, weatherCode: 73 }],
    ['storm', 'cycling', { weatherCode: 95 }],
    ['wind', 'cycling', { windKmh: 26 }],
    ['wind', 'hiking', { gustKmh: 60 }],
    ['fog', 'motorbike', { weatherCode: 45 }],
    ['cold', 'beach', { tempC: 23 }],
    ['heat', 'running', { tempC: 28 }],
    ['cloud', 'stargazing', { cloudPct: 30 }],
    ['cloud', 'sunset', { cloudPct: 60 }],
    ['noSnow', 'skiing', { snowDepthM: 0.3 }],
    ['unknownSnow', 'skiing', { snowDepthM: null }],
  ])('is %s for %s with %j', (expected, activityKey, overrides) => {
    const result = evaluateActivity(activityKey, { overrideHour: () => overrides });
    expect(result).toMatchObject({ bestDay: { verdict: 'no' }, reason: expected });
  });

  it.each(['orange', 'red'] as const)('is alert during an alert of level %s', (level) => {
    expect(evaluateActivity('walk', { alerts: [createAllDayAlert(level)] }).reason).toBe('alert');
  });

  it('is the rule that fails most hours', () => {
    const result = evaluateActivity('cycling', {
      overrideHour: ({ hourOfDay }) => (hourOfDay < 11 ? rain : { windKmh: 40 }),
    });
    expect(result.reason).toBe('wind');
  });

  it('is past when too few hours remain, whatever the weather was', () => {
    const result = evaluateActivity('laundry', {
      now: getTestTime('18:10'),
      overrideHour: ({ hourOfDay }) => (hourOfDay < 12 ? rain : {}),
    });
    expect(result).toMatchObject({ bestDay: { verdict: 'no' }, reason: 'past' });
  });
});

describe('best hours', () => {
  it('are around midday in uniform weather', () => {
    expect(formatBestHours(evaluateActivity('laundry'))).toBe('10:00-16:00');
  });

  it('are in the cool morning on a warm day', () => {
    const result = evaluateActivity('running', {
      overrideHour: ({ hourOfDay }) => ({ tempC: hourOfDay < 11 ? 19 : 26 }),
    });
    expect(formatBestHours(result)).toBe('08:00-11:00');
  });

  it('start no earlier than the current hour', () => {
    expect(formatBestHours(evaluateActivity('walk', { now: getTestTime('16:20') }))).toBe('16:00-19:00');
  });

  it('avoid the rain on the radar', () => {
    const imminentRain = { minutesUntilStart: 20, durationMinutes: 45, intensity: 'light' } as const;
    expect(formatBestHours(evaluateActivity('walk', { now: getTestTime('16:20'), imminentRain }))).toBe(
      '18:00-21:00',
    );
  });
});

describe('days', () => {
  it('prefers the earliest good day to an earlier fair one', () => {
    const result = evaluateActivity('laundry', { dayCount: 7, now: getTestTime('16:00') });
    expect(result.days.map((day) => day.verdict).slice(0, 3)).toEqual(['fair', 'good', 'good']);
    expect(result.bestDay.date).toBe(addDays(TEST_DATE, 1));
  });

  it('prefers a dry day to an earlier one that just fits before the rain', () => {
    const result = evaluateActivity('laundry', {
      dayCount: 2,
      overrideHour: ({ dayIndex, hourOfDay }) => (dayIndex === 0 && hourOfDay >= 14 ? rain : {}),
    });
    expect(result.days[0]?.verdict).toBe('good');
    expect(result.bestDay.date).toBe(addDays(TEST_DATE, 1));
  });

  it('names the next day that works after a no', () => {
    const result = evaluateActivity('picnic', {
      dayCount: 2,
      overrideHour: ({ dayIndex }) => (dayIndex < 3 ? rain : {}),
    });
    expect(result.nextDate).toBe(addDays(TEST_DATE, 3));
  });

  it('names no next day in a wet week', () => {
    expect(evaluateActivity('picnic', { overrideHour: () => rain }).nextDate).toBeNull();
  });
});

describe('time window', () => {
  it('starts stargazing at least an hour after the 19:55 sunset', () => {
    expect(formatBestHours(evaluateActivity('stargazing'))).toBe('21:00-00:00');
  });

  it('assigns a run that crosses midnight to its evening', () => {
    const result = evaluateActivity('stargazing', {
      overrideHour: ({ hourOfDay }) => ({ cloudPct: [23, 0].includes(hourOfDay) ? 29 : 90 }),
    });
    expect(result.bestDay).toMatchObject({ date: TEST_DATE, verdict: 'good' });
    expect(formatBestHours(result)).toBe('23:00-01:00');
  });

  it('keeps the night in progress after midnight', () => {
    const now = getTestTime('00:30');
    const result = evaluatePlan('stargazing', getPlannableRange('stargazing', now), {
      forecast: createForecast(),
      now,
    })!;
    expect(result.bestDay.date).toBe(addDays(TEST_DATE, -1));
    expect(formatBestHours(result)).toBe('00:00-03:00');
  });

  it.each([
    ['2027-03-27', 5],
    ['2027-10-30', 7],
  ])('gives the night of %s, when the clocks change, %i hours', (date, expected) => {
    const conditions = { forecast: createForecast({ date }), now: getRomeInstant(date, '08:00') };
    const result = evaluatePlan('stargazing', { fromDate: date, toDate: date }, conditions);
    expect(result?.bestDay.scoredHours).toHaveLength(expected);
  });

  it('limits sunset watching to the hour of the sunset', () => {
    expect(formatBestHours(evaluateActivity('sunset'))).toBe('19:00-20:00');
  });

  it('ends sunset watching at the sunset', () => {
    expect(evaluateActivity('sunset', { now: getTestTime('19:56') }).reason).toBe('past');
  });

  it('starts the plannable range tomorrow from 22:00', () => {
    expect(getPlannableRange('laundry', getTestTime('22:00'))).toEqual({
      fromDate: addDays(TEST_DATE, 1),
      toDate: addDays(TEST_DATE, 6),
    });
  });
});
