import { getRomeInstant, HOUR_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { buildDayForecasts } from '../../src/accuracy/collection/buildDayForecasts';
import { STATIONS } from '../../src/accuracy/stations';
import type { ModelValues } from '../../src/forecast/modelHours';
import { createModelHour } from '../support/modelHourFactory';

const START = getRomeInstant('2027-04-15', '00:00');

/** `hourIndex` counts from midnight of the issue date. */
function buildForecasts(getModels: (hourIndex: number) => Partial<ModelValues>[]) {
  const hours = Array.from({ length: 120 }, (_, index) =>
    createModelHour(getModels(index), START + index * HOUR_MS),
  );
  return buildDayForecasts(hours, STATIONS[0]!, START + 7 * HOUR_MS);
}

it('gives the blend and each model their own values', () => {
  const forecasts = buildForecasts(() => [{ tempC: 10, precipMm: 1 }, { tempC: 12 }, { tempC: 13 }]);
  expect(forecasts.filter(({ leadDays }) => leadDays === 1)).toMatchObject([
    { source: 'blend', date: '2027-04-16', maxC: 12, isWet: false, reliability: 'medium' },
    { source: 'model0', maxC: 10, isWet: true, reliability: null },
    { source: 'model1', maxC: 12, isWet: false },
    { source: 'model2', maxC: 13, isWet: false },
  ]);
});

it('answers no to the umbrella for rain outside the waking hours', () => {
  const [blend] = buildForecasts((hourIndex) => [{ precipMm: hourIndex === 24 + 6 ? 5 : 0 }]);
  expect(blend).toMatchObject({ leadDays: 1, isWet: false });
});

it('omits a day whose last hour is beyond the horizon of a model', () => {
  const forecasts = buildForecasts((hourIndex) => [{}, hourIndex < 95 ? {} : { tempC: undefined }]);
  const sources = forecasts.filter(({ leadDays }) => leadDays === 3).map(({ source }) => source);
  expect(sources).toEqual(['blend', 'model0']);
});
