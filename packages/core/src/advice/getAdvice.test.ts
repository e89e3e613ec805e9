import { createAdvice, createAlert, createForecast, getTestTime, HOUR_PRESETS, TEST_DATE } from '../testing';
import { getRomeInstant, toIsoInstant } from '../time';
import { getAdvice } from './getAdvice';

const { rain, possibleRain, storm } = HOUR_PRESETS;

function createPeriod(start: string, end: string, endDayIndex = 0) {
  return { start: toIsoInstant(getTestTime(start)), end: toIsoInstant(getTestTime(end, endDayIndex)) };
}

describe('umbrella', () => {
  it.each([
    [6, false],
    [7, true],
    [15, true],
    [21, true],
    [22, false],
    [39, false],
  ])('with rain only in hour %d is %s', (hourIndex, expected) => {
    expect(createAdvice('05:00', [[hourIndex, hourIndex, rain]]).umbrella).toBe(expected);
  });

  it('ignores rain in past hours', () => {
    expect(createAdvice('20:00', [[8, 8, rain]]).umbrella).toBe(false);
  });

  it('counts the current hour', () => {
    expect(createAdvice('15:59', [[15, 15, rain]]).umbrella).toBe(true);
  });

  it('is true for imminentRain on a dry forecast', () => {
    const imminentRain = { minutesUntilStart: 20, durationMinutes: null, intensity: 'light' } as const;
    expect(createAdvice('08:00', [], { imminentRain })).toMatchObject({
      umbrella: true,
      umbrellaPeriod: null,
    });
  });

  it('stays false at 35% with 8 mm, with a hedged sentence', () => {
    expect(createAdvice('08:00', [[15, 15, possibleRain]])).toMatchObject({
      umbrella: false,
      sentenceKey: 'rainPossibleLater',
    });
  });

  it('stays false for a storm below the rain thresholds', () => {
    expect(createAdvice('08:00', [[15, 15, { weatherCode: 95, precipProb: 30 }]]).umbrella).toBe(false);
  });

  it('reports the first run of umbrella hours as umbrellaPeriod', () => {
    expect(
      createAdvice('08:00', [
        [10, 11, rain],
        [15, 19, rain],
      ]).umbrellaPeriod,
    ).toEqual(createPeriod('10:00', '12:00'));
  });
});

describe('dryWindow', () => {
  it('spans the whole day when every hour is dry', () => {
    expect(createAdvice('08:00').dryWindow).toEqual({
      ...createPeriod('00:00', '00:00', 1),
      isWholeDay: true,
    });
  });

  it('is the longest remaining run', () => {
    expect(createAdvice('13:00', [[16, 16, rain]]).dryWindow).toEqual({
      ...createPeriod('17:00', '22:00'),
      isWholeDay: false,
    });
  });

  it('is the earliest run on a tie', () => {
    expect(createAdvice('06:00', [[14, 14, rain]]).dryWindow).toMatchObject(createPeriod('07:00', '14:00'));
  });

  it('excludes the hours of imminentRain', () => {
    const imminentRain = { minutesUntilStart: 20, durationMinutes: 45, intensity: 'light' } as const;
    expect(createAdvice('08:00', [], { imminentRain }).dryWindow).toEqual({
      ...createPeriod('10:00', '22:00'),
      isWholeDay: false,
    });
  });

  it('excludes the hours of radarRainPeriod', () => {
    const radarRainPeriod = createPeriod('09:15', '10:00');
    expect(createAdvice('08:00', [], { radarRainPeriod }).dryWindow).toMatchObject(
      createPeriod('10:00', '22:00'),
    );
  });

  it('excludes the whole nowcast range when radarRainPeriod has no end', () => {
    const radarRainPeriod = { start: toIsoInstant(getTestTime('09:15')), end: null };
    expect(createAdvice('08:30', [], { radarRainPeriod }).dryWindow).toMatchObject(
      createPeriod('11:00', '22:00'),
    );
  });

  it.each(['orange', 'red'] as const)('excludes the hours of an alert of level %s', (level) => {
    expect(createAdvice('08:00', [], { alerts: [createAlert({ level })] }).dryWindow).toMatchObject(
      createPeriod('18:00', '22:00'),
    );
  });

  it('keeps the hours of a yellow alert', () => {
    expect(
      createAdvice('08:00', [], { alerts: [createAlert({ level: 'yellow' })] }).dryWindow?.isWholeDay,
    ).toBe(true);
  });

  it('is null without a dry waking hour', () => {
    expect(createAdvice('08:00', [[7, 21, { precipProb: 20 }]]).dryWindow).toBeNull();
  });
});

describe('clothing', () => {
  it.each([
    ['06:00', 7, 3],
    ['06:00', 8, 5],
    ['06:00', 18, 5],
    ['06:00', 19, 3],
    ['12:00', 8, 3],
    ['18:00', 21, 5],
  ])('at %s with a freezing hour %d is level %d', (clockTime, hourIndex, expected) => {
    expect(createAdvice(clockTime, [[hourIndex, hourIndex, { feelsC: 2 }]]).clothingLevel).toBe(expected);
  });

  it.each([
    [39, false],
    [40, true],
  ])('with gustKmh %d has needsWindproof %s', (gustKmh, expected) => {
    expect(createAdvice('08:00', [[14, 14, { gustKmh }]]).needsWindproof).toBe(expected);
  });

  it.each([
    [25, false],
    [26, true],
  ])('at level 3 with a peak feelsC of %d has needsLayers %s', (feelsC, expected) => {
    expect(createAdvice('08:00', [[14, 14, { feelsC }]]).needsLayers).toBe(expected);
  });
});

describe('date', () => {
  it.each([
    ['00:30', TEST_DATE, false],
    ['21:59', TEST_DATE, false],
    ['22:00', '2027-04-16', true],
  ])('at %s is %s', (clockTime, date, isForTomorrow) => {
    expect(createAdvice(clockTime)).toMatchObject({ date, isForTomorrow });
  });

  it("uses tomorrow's hours from 22:00", () => {
    expect(createAdvice('22:00', [[39, 39, rain]]).umbrella).toBe(true);
  });

  it.each(['2027-03-28', '2027-10-31'])('covers the DST transition on %s', (date) => {
    const input = { placeId: 'a', forecast: createForecast({ date }), now: getRomeInstant(date, '01:00') };
    expect(getAdvice(input)?.date).toBe(date);
  });

  it('keeps variantIndex for the whole day', () => {
    expect(createAdvice('21:00').variantIndex).toBe(createAdvice('00:00').variantIndex);
  });
});

describe('coverage', () => {
  const forecast = createForecast();

  it('returns null past the end of the forecast', () => {
    expect(getAdvice({ placeId: 'a', forecast, now: getTestTime('22:00', 6) })).toBeNull();
  });

  it('returns null when a remaining waking hour is absent', () => {
    const hours = forecast.hours.filter((hour) => hour.time !== toIsoInstant(getTestTime('15:00')));
    expect(
      getAdvice({ placeId: 'a', forecast: { ...forecast, hours }, now: getTestTime('08:00') }),
    ).toBeNull();
  });
});

describe('expression', () => {
  it.each([
    ['08:00', 'happy'],
    ['22:00', 'asleep'],
    ['04:59', 'asleep'],
  ])('in calm weather at %s is %s', (clockTime, expected) => {
    expect(createAdvice(clockTime).expression).toBe(expected);
  });

  it('is worried before a storm, even at night', () => {
    expect(createAdvice('02:00', [[14, 14, storm]]).expression).toBe('worried');
  });
});
