import fc from 'fast-check';
import { ALERT_LEVELS, ALERT_PHENOMENA, ALERT_SOURCES } from '../alerts';
import { DIALECT_CODES, LANGUAGES, UNIT_SYSTEMS } from '../locale';
import { createAdvice, createLocale, getTestTime, HOUR_PRESETS, type HourSpan } from '../testing';
import { getRomeClockTime, getRomeHour, toIsoInstant } from '../time';
import { renderAdviceSentence } from './renderAdvice';

// Each pattern has the wording of all five languages; UMBRELLA also has that of the dialects.
const UMBRELLA = /[mn]brel|par[aà]c?[qg]?ua|parapieuva|pægua|schirm|parapluie/i;
const WINTER_CLOTHES =
  /sciarpa|maglia di lana|scarf|woolly|\bschal\b|wollpullover|écharpe|en laine|bufanda|de lana/i;
const CARDIGAN = /golfin|cardigan|strickjacke|gilet|rebeca|rebequita/i;
const LIGHT_CLOTHES = /roba leggera|light clothes|leichte sachen|tenue légère|ropa ligera/i;
const WINDPROOF = /giacca a vento|windproof|windjacke|coupe-vent|cortavientos/i;
const THIS_MORNING = /stamattina|this morning|vormittag|ce matin|por la mañana/i;
const MINUTE_COUNT = /minut/i;

const hourIndexArbitrary = fc.integer({ min: 0, max: 47 });
const weatherSpanArbitrary = fc
  .tuple(hourIndexArbitrary, fc.nat(16), fc.constantFrom(...Object.values(HOUR_PRESETS)))
  .map(([firstHour, hourCount, preset]): HourSpan => [firstHour, firstHour + hourCount, preset]);

function createTemperatureSpanArbitrary(firstHour: number, lastHour: number) {
  return fc
    .integer({ min: 1, max: 33 })
    .map((tempC): HourSpan => [firstHour, lastHour, { tempC, feelsC: tempC - 1 }]);
}

const alertArbitrary = fc.record({
  source: fc.constantFrom(...ALERT_SOURCES),
  level: fc.constantFrom(...ALERT_LEVELS),
  phenomenon: fc.constantFrom(...ALERT_PHENOMENA),
  validFrom: fc.constant(toIsoInstant(getTestTime('00:00'))),
  validTo: fc.constant(toIsoInstant(getTestTime('00:00', 2))),
});
const imminentRainArbitrary = fc.record({
  minutesUntilStart: fc.constantFrom(0, 1, 17, 30),
  durationMinutes: fc.constantFrom(null, 1, 20, 90),
  intensity: fc.constantFrom('light', 'moderate', 'heavy'),
});

function createRareArbitrary<T>(arbitrary: fc.Arbitrary<T>) {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: 7 }, { arbitrary, weight: 1 });
}

const scenarioArbitrary = fc.record({
  now: fc.noBias(fc.integer({ min: getTestTime('00:00'), max: getTestTime('23:59') })),
  temperatureSpans: fc.tuple(
    createTemperatureSpanArbitrary(-24, 47),
    createRareArbitrary(createTemperatureSpanArbitrary(12, 17)),
    createRareArbitrary(createTemperatureSpanArbitrary(0, 23)),
  ),
  weatherSpans: fc.array(weatherSpanArbitrary, { maxLength: 4 }),
  placeId: fc.string(),
  alerts: createRareArbitrary(fc.tuple(alertArbitrary)),
  imminentRain: createRareArbitrary(imminentRainArbitrary),
  units: fc.constantFrom(...UNIT_SYSTEMS),
});

const samples = fc.sample(scenarioArbitrary, { seed: 20270108, numRuns: 1000 }).flatMap((scenario) => {
  const { now, temperatureSpans, weatherSpans, units, ...input } = scenario;
  const spans = [...temperatureSpans, ...weatherSpans].filter((span) => span !== undefined);
  const advice = createAdvice(getRomeClockTime(now), spans, input);
  return [
    ...LANGUAGES.map((language) => createLocale({ language, units })),
    ...DIALECT_CODES.map((dialectCode) => createLocale({ language: 'de', dialectCode, units })),
  ].map((locale) => ({ ...advice, ...scenario, text: renderAdviceSentence(advice, locale) }));
});

type Sample = (typeof samples)[number];

it.each<[string, RegExp, (sample: Sample) => boolean]>([
  ['an umbrella only when umbrella is true', UMBRELLA, ({ umbrella }) => umbrella],
  ['winter clothes only from level 4', WINTER_CLOTHES, ({ clothingLevel }) => clothingLevel >= 4],
  ['a cardigan only at level 3', CARDIGAN, ({ clothingLevel }) => clothingLevel === 3],
  ['light clothes only up to level 2', LIGHT_CLOTHES, ({ clothingLevel }) => clothingLevel <= 2],
  ['a windproof only when needsWindproof is true', WINDPROOF, ({ needsWindproof }) => needsWindproof],
  ['this morning only before noon', THIS_MORNING, ({ now }) => getRomeHour(now) < 12],
  ['a minute count only with imminentRain', MINUTE_COUNT, ({ imminentRain }) => imminentRain !== undefined],
])('mentions %s', (_description, pattern, isAllowed) => {
  const mentions = samples.filter(({ text }) => pattern.test(text));
  expect(mentions).not.toHaveLength(0);
  expect(mentions.find((sample) => !isAllowed(sample))).toBeUndefined();
});

it('describes certain precipitation or an alert whenever umbrella is true', () => {
  const isDryKey = (sentenceKey: string) =>
    !/rain|storm|snow|alert/i.test(sentenceKey) || /possible/i.test(sentenceKey);
  expect(samples.find(({ umbrella, sentenceKey }) => umbrella && isDryKey(sentenceKey))).toBeUndefined();
});

it('never leaves a placeholder or an invalid value', () => {
  expect(samples.find(({ text }) => /[{}]|undefined|NaN|Infinity/.test(text))).toBeUndefined();
});
