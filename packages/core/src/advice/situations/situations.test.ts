import type { AlertPeriod } from '../../alerts';
import { getUpcomingHours } from '../../forecast';
import type { ImminentRain } from '../../nowcast';
import {
  createAdvice,
  createAlert,
  createForecastFromSpans,
  createLocale,
  getTestTime,
  HOUR_PRESETS,
  type HourSpan,
} from '../../testing';
import { toIsoInstant } from '../../time';
import type { AdviceSentenceKey } from '../catalog/today';
import { renderAdviceSentence } from '../renderAdvice';

const { rain, heavyRain, possibleRain, storm, snow, gale, wind, heat, frost, fog, overcast } = HOUR_PRESETS;
const WARM_YESTERDAY: HourSpan = [-24, -1, { tempC: 23 }];
const RAIN_IN_20_MINUTES: ImminentRain = {
  minutesUntilStart: 20,
  durationMinutes: null,
  intensity: 'moderate',
};

it.each<[AdviceSentenceKey, string, ...HourSpan[]]>([
  ['stormNow', '14:30', [14, 15, storm]],
  ['stormAfterRain', '08:00', [14, 15, rain], [19, 19, storm]],
  ['stormLater', '08:00', [18, 18, rain], [19, 19, storm]],
  ['sunnyMild', '12:00', [9, 11, snow]],
  ['sunnyWarm', '08:00', [0, 23, { feelsC: 22 }], [15, 15, { feelsC: 29.9 }]],
  ['sunnyHot', '08:00', [0, 23, { feelsC: 22 }], [15, 15, { feelsC: 30 }]],
  ['cooler', '12:00', [-24, -1, { tempC: 36 }], [0, 23, { tempC: 27, feelsC: 27 }]],
  ['sunnyHot', '12:00', [-24, -1, { tempC: 36 }], [0, 23, { tempC: 31, feelsC: 33 }]],
  ['rainAfternoon', '08:00', [15, 18, rain]],
  ['rainLater', '12:00', [15, 18, rain]],
  ['rainUntil', '15:00', [15, 18, rain]],
  ['dryAgain', '19:00', [15, 18, rain]],
  ['rainEvening', '08:00', [19, 23, rain]],
  ['rainAllEvening', '19:00', [19, 23, rain]],
  ['rainAllDay', '08:00', [0, 23, rain]],
  ['rainBrief', '08:00', [15, 15, rain]],
  ['rainLater', '19:00', [21, 23, rain]],
  ['rainPossibleLater', '08:00', [15, 15, { precipProb: 30, precipMm: 0.1 }]],
  ['rainIntermittent', '08:00', [8, 9, rain], [15, 18, rain]],
  ['heavyRainLater', '08:00', [15, 18, heavyRain]],
  ['rainWithGale', '08:00', [15, 18, { ...rain, ...gale }]],
  ['rainPossibleNow', '15:30', [15, 15, possibleRain]],
  ['hotWind', '12:00', [14, 15, { ...wind, ...heat }]],
  ['eveningHeat', '19:00', [12, 19, heat]],
  ['frostUntil', '08:00', [0, 9, frost]],
  ['frostUntil', '06:00', [0, 9, frost]],
  ['frostLater', '06:00', [7, 9, frost]],
  ['frost', '08:00', [0, 23, frost]],
  ['colder', '20:00', WARM_YESTERDAY],
  ['milder', '08:00', [-24, -1, { tempC: 13 }]],
  ['sunnyMild', '08:00', [-24, -1, { tempC: 13.1 }]],
  ['layersWarming', '08:00', [14, 15, { feelsC: 27 }]],
  ['layersCooling', '14:00', [14, 15, { feelsC: 27 }]],
  ['clearingLater', '08:00', [0, 11, overcast]],
  ['cloudingLater', '08:00', [14, 23, overcast]],
  ['overcast', '08:00', [0, 23, overcast]],
  ['eveningMild', '20:00'],
  ['eveningMild', '16:00', [17, 23, { isDay: false }]],
  ['nightSunny', '22:00', [0, 23, rain]],
  ['nightRainEarly', '03:00', [5, 9, rain]],
  ['nightRainLater', '23:00', [39, 42, rain]],
])('selects %s at %s', (expected, clockTime, ...spans) => {
  expect(createAdvice(clockTime, spans).sentenceKey).toBe(expected);
});

it('ranks storm, snow, rain, wind, heat, frost, fog, the change from yesterday and the sky', () => {
  const spans: HourSpan[] = [
    [18, 18, storm],
    [17, 17, snow],
    [16, 16, rain],
    [15, 15, gale],
    [14, 14, heat],
    [13, 13, frost],
    [12, 12, fog],
    WARM_YESTERDAY,
    [0, 0, {}],
  ];
  expect(spans.map((_span, index) => createAdvice('08:00', spans.slice(index)).sentenceKey)).toEqual([
    'stormAfterRain',
    'snowLater',
    'rainWithGale',
    'gale',
    'heat',
    'frostLater',
    'fogLater',
    'colderSunny',
    'sunnyMild',
  ]);
});

it.each([
  ['a storm', storm, /al riparo|al chiuso|rientra/],
  ['rain with a gale', { ...rain, ...gale }, /impermeabile/i],
  ['snow', snow, /scarponi/i],
])('names the protection from %s in every variant', (_weather, preset, expected) => {
  const advice = createAdvice('08:00', [[15, 15, preset]]);
  const sentences = [0, 1, 2].map((variantIndex) =>
    renderAdviceSentence({ ...advice, variantIndex }, createLocale()),
  );
  expect(sentences.filter((sentence) => !expected.test(sentence))).toEqual([]);
});

it('makes no comparison with yesterday when the past hours are absent', () => {
  const forecast = createForecastFromSpans([WARM_YESTERDAY]);
  const hours = getUpcomingHours(forecast.hours, getTestTime('00:00'));
  expect(createAdvice('08:00', [], { forecast: { ...forecast, hours } }).sentenceKey).toBe('sunnyMild');
});

it.each([
  ['23:00', /domani/i],
  ['01:00', /oggi/i],
])('names the advice date at %s as %s', (clockTime, expected) => {
  expect(renderAdviceSentence(createAdvice(clockTime), createLocale())).toMatch(expected);
});

describe('imminentRain', () => {
  it.each<[AdviceSentenceKey, Partial<ImminentRain>, ...HourSpan[]]>([
    ['rainSoon', {}, [15, 15, storm]],
    ['heavyRainSoon', { intensity: 'heavy' }],
    ['stormSoon', {}, [9, 9, storm]],
    ['snowSoon', {}, [9, 9, snow]],
    ['snowSoon', {}, [9, 9, frost]],
    ['rainNow', { minutesUntilStart: 0 }],
    ['rainUntil', { minutesUntilStart: 0 }, [8, 12, rain]],
    ['rainEndingSoon', { minutesUntilStart: 0, durationMinutes: 15 }],
  ])('selects %s for %j', (expected, overrides, ...spans) => {
    expect(
      createAdvice('08:50', spans, { imminentRain: { ...RAIN_IN_20_MINUTES, ...overrides } }).sentenceKey,
    ).toBe(expected);
  });

  it('states the minutes until the start', () => {
    const advice = createAdvice('08:00', [], { imminentRain: RAIN_IN_20_MINUTES });
    expect(renderAdviceSentence(advice, createLocale())).toMatch(/tra venti minuti/i);
  });
});

describe('alerts', () => {
  function createAfternoonAlert(overrides: Partial<AlertPeriod> = {}) {
    const validFrom = toIsoInstant(getTestTime('12:00'));
    return createAlert({ validFrom, validTo: toIsoInstant(getTestTime('23:00')), ...overrides });
  }

  it.each<[AdviceSentenceKey, Partial<AlertPeriod>]>([
    ['orangeAlertFlood', {}],
    ['orangeAlertWind', { phenomenon: 'wind' }],
    ['redAlertHeat', { level: 'red', phenomenon: 'heat' }],
    ['redAlert', { level: 'red', phenomenon: 'avalanche' }],
    ['rainSoon', { level: 'yellow' }],
  ])('selects %s for %j with imminent rain', (expected, overrides) => {
    const input = { alerts: [createAfternoonAlert(overrides)], imminentRain: RAIN_IN_20_MINUTES };
    expect(createAdvice('08:00', [], input).sentenceKey).toBe(expected);
  });

  it.each([
    ['dpc', /^Allerta arancione/],
    ['meteoalarm', /^Avviso arancione/],
  ] as const)('names an alert from %s as its banner does', (source, expected) => {
    const advice = createAdvice('08:00', [], { alerts: [createAfternoonAlert({ source })] });
    expect(renderAdviceSentence(advice, createLocale())).toMatch(expected);
  });

  it('ignores an expired alert', () => {
    expect(createAdvice('23:01', [], { alerts: [createAfternoonAlert()] }).sentenceKey).toBe('nightSunny');
  });

  it('assigns an alert in force after 22:00 to today', () => {
    expect(
      renderAdviceSentence(createAdvice('22:30', [], { alerts: [createAfternoonAlert()] }), createLocale()),
    ).toMatch(/oggi/i);
  });
});
