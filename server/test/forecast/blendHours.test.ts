import { getSkyCondition } from '@copriti/core/forecast';
import { createPlace, getTestTime } from '@copriti/core/testing';
import { describe, expect, it } from 'vitest';
import { blendHours } from '../../src/forecast/blend/blendHours';
import type { ModelValues } from '../../src/forecast/modelHours';
import { createModelHour } from '../support/modelHourFactory';

function blendOneHour(...models: Partial<ModelValues>[]) {
  return blendHours([createModelHour(models)], createPlace())[0]!;
}

describe('values', () => {
  it('takes the median', () => {
    expect(blendOneHour({ tempC: 10 }, { tempC: 11 }, { tempC: 30 }).tempC).toBe(11);
  });

  it('ignores a model without a value', () => {
    expect(blendOneHour({ tempC: 10 }, { tempC: 12 }, { tempC: undefined }).tempC).toBe(11);
  });

  it('omits an hour for which no model has precipitation', () => {
    expect(blendOneHour({ precipMm: undefined })).toBeUndefined();
  });

  it('averages wind directions across north', () => {
    expect(blendOneHour({ windDirDeg: 350 }, { windDirDeg: 10 }).windDirDeg).toBe(0);
  });

  it('clamps negative precipitation to 0', () => {
    expect(blendOneHour({ precipMm: -0.1 }).precipMm).toBe(0);
  });

  it.each([
    [70, 70],
    [20, 30],
  ])('combines ridgeWindKmh %i with a surface gust of 30 into %i', (ridgeWindKmh, expected) => {
    expect(blendOneHour({ gustKmh: 30, ridgeWindKmh }).gustKmh).toBe(expected);
  });
});

describe('precipProb', () => {
  it('is the share of wet models when none supplies a probability', () => {
    expect(blendOneHour({ precipMm: 1 }, { precipMm: 2 }, { precipMm: 1 }, {}).precipProb).toBe(75);
  });

  it('exceeds 50 when every model is wet and the supplied probability is low', () => {
    expect(blendOneHour({ precipMm: 3, precipProb: 10 }, { precipMm: 4 }).precipProb).toBe(55);
  });

  it('stays below 50 when the amount is 0', () => {
    expect(blendOneHour({ precipMm: 2, precipProb: 100 }, {}, {}).precipProb).toBe(45);
  });

  it('is at least 30 in a storm hour without precipitation', () => {
    expect(blendOneHour({ weatherCode: 95 }, { weatherCode: 95 }, {}).precipProb).toBe(30);
  });
});

describe('weatherCode', () => {
  it('shows no rain for code 61 with 0 mm and 5%', () => {
    expect(getSkyCondition(blendOneHour({ weatherCode: 61, precipProb: 5, cloudPct: 90 }).weatherCode)).toBe(
      'overcast',
    );
  });

  it('shows rain for code 3 with 1 mm and 70%', () => {
    expect(getSkyCondition(blendOneHour({ weatherCode: 3, precipMm: 1, precipProb: 70 }).weatherCode)).toBe(
      'rain',
    );
  });

  it('drops a storm that no other model supports', () => {
    expect(blendOneHour({ weatherCode: 95, precipMm: 5 }, {}, {}).weatherCode).toBe(0);
  });

  it('keeps a storm when another model has rain in the next hour', () => {
    const modelHours = [
      createModelHour([{ weatherCode: 95 }, {}, {}], getTestTime('14:00')),
      createModelHour([{}, { precipMm: 1 }, {}], getTestTime('15:00')),
    ];
    expect(blendHours(modelHours, createPlace())[0]?.weatherCode).toBe(95);
  });

  it('keeps the storm of the only remaining model', () => {
    expect(blendOneHour({ weatherCode: 96 }).weatherCode).toBe(95);
  });

  it('shows fog when two of five models report it', () => {
    expect(blendOneHour({ weatherCode: 45 }, { weatherCode: 48 }, {}, {}, {}).weatherCode).toBe(45);
  });
});

describe('snow', () => {
  it('turns rain into snowfall at -5 °C', () => {
    expect(blendOneHour({ tempC: -5, precipMm: 2, snowfallCm: 0, weatherCode: 80 })).toMatchObject({
      snowfallCm: 1.4,
      weatherCode: 73,
    });
  });

  it('turns snowfall into rain at 5 °C', () => {
    expect(blendOneHour({ tempC: 5, precipMm: 2, snowfallCm: 1.4, weatherCode: 73 })).toMatchObject({
      snowfallCm: 0,
      weatherCode: 61,
    });
  });

  it('reports a glacier depth as unknown', () => {
    expect(blendOneHour({ snowDepthM: 33 }).snowDepthM).toBeNull();
  });

  it('reports a missing depth as unknown', () => {
    expect(blendOneHour({}).snowDepthM).toBeNull();
  });
});
