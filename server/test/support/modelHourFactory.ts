import { getTestTime } from '@copriti/core/testing';
import type { ModelHour, ModelValues } from '../../src/forecast/modelHours';

const MILD_VALUES = {
  tempC: 15,
  feelsC: 14,
  precipMm: 0,
  cloudPct: 10,
  windKmh: 8,
  gustKmh: 15,
  windDirDeg: 90,
  weatherCode: 0,
};

/** One model for each of `overrides`, with mild and dry values elsewhere. */
export function createModelHour(overrides: Partial<ModelValues>[], time = getTestTime('12:00')): ModelHour {
  return {
    time,
    models: overrides.map((values, index) => ({ model: `model${index}`, ...MILD_VALUES, ...values })),
  };
}
