import type { Day, Forecast, Hour } from '@copriti/core/forecast';
import { z } from 'zod';

const percentSchema = z.int().min(0).max(100);

export const hourSchema = z
  .object({
    time: z.iso.datetime().describe('The start of the hour that the values describe'),
    tempC: z.number(),
    feelsC: z.number(),
    precipMm: z.number(),
    precipProb: percentSchema,
    cloudPct: percentSchema,
    windKmh: z.number(),
    gustKmh: z.number(),
    windDirDeg: z.int(),
    weatherCode: z.int().describe('A WMO weather interpretation code'),
    snowfallCm: z.number(),
    snowDepthM: z.number().nullable().describe('null when unknown'),
    isDay: z.boolean(),
  })
  .meta({ id: 'Hour' }) satisfies z.ZodType<Hour>;

export const daySchema = z
  .object({
    date: z.iso.date().describe('A Europe/Rome calendar date'),
    minC: z.number(),
    maxC: z.number(),
    precipSumMm: z.number(),
    precipProbMax: percentSchema,
    sunrise: z.iso.datetime(),
    sunset: z.iso.datetime(),
    snowfallSumCm: z.number(),
    weatherCodeDom: z.int(),
    spread: z.number().nullable().describe('Model disagreement in °C; null with fewer than two models'),
    modelCount: z.int(),
  })
  .meta({ id: 'Day' }) satisfies z.ZodType<Day>;

export const forecastSchema = z
  .object({
    fetchedAt: z.iso
      .datetime()
      .describe('When the data came from upstream; old when upstream is unavailable'),
    hours: z.array(hourSchema).describe('48 hours before today, then 7 whole days. Unknown hours are absent'),
    days: z.array(daySchema).describe('7 days, starting today'),
  })
  .meta({ id: 'Forecast' }) satisfies z.ZodType<Forecast>;
