import { createPlace, getTestTime } from '@copriti/core/testing';
import { getRomeClockTime, HOUR_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { blendForecast } from '../../src/forecast/blend/blendForecast';
import type { ModelValues } from '../../src/forecast/modelHours';
import { createModelHour } from '../support/modelHourFactory';

function blendDays(hourCount: number, getModels: (hourIndex: number) => Partial<ModelValues>[]) {
  const start = getTestTime('00:00');
  const modelHours = Array.from({ length: hourCount }, (_, index) =>
    createModelHour(getModels(index), start + index * HOUR_MS),
  );
  return blendForecast(modelHours, createPlace(), start).days;
}

it('computes spread as the mean difference between each pair of models', () => {
  expect(blendDays(24, () => [{ tempC: 10 }, { tempC: 11 }, { tempC: 13 }])[0]?.spread).toBe(2);
});

it("never lowers spread below the previous day's", () => {
  const days = blendDays(48, (index) => [{ tempC: 10 }, { tempC: index < 24 ? 13 : 11 }]);
  expect(days.map((day) => day.spread)).toEqual([3, 3]);
});

it('reports spread as unknown once a single model remains', () => {
  const days = blendDays(48, (index) => (index < 27 ? [{}, {}] : [{}]));
  expect(days[1]).toMatchObject({ spread: null, modelCount: 1 });
});

it('omits a day that the models cover only in part', () => {
  expect(blendDays(36, () => [{}])).toHaveLength(1);
});

it('summarises the hours of a day', () => {
  const [day] = blendDays(24, (index) => [{ tempC: index, precipMm: index >= 22 ? 1.5 : 0 }]);
  expect(day).toMatchObject({ minC: 0, maxC: 23, precipSumMm: 3, precipProbMax: 100, weatherCodeDom: 61 });
});

it("takes a dry day's code from its daylight hours", () => {
  expect(
    blendDays(24, (index) => [{ cloudPct: index >= 6 && index < 20 ? 0 : 100 }])[0]?.weatherCodeDom,
  ).toBe(0);
});

it('computes a sunrise near 06:30 for Bologna on 15 April', () => {
  expect(getRomeClockTime(blendDays(24, () => [{}])[0]!.sunrise)).toMatch(/^06:3[0-3]$/);
});
