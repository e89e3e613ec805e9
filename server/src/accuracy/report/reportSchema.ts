import { z } from 'zod';
import { LEAD_DAYS } from '../types';

export const RELIABILITY_LEVELS = ['high', 'medium', 'low'] as const;

const scoreSchema = z
  .object({
    sampleCount: z.int().describe('A sample is one forecast for one station and date, with its observation'),
    dayCount: z.int().describe('The number of distinct dates among the samples'),
    fromDate: z.iso.date(),
    toDate: z.iso.date(),
    minErrorC: z.number().describe('The mean absolute error of the minimum temperature'),
    maxErrorC: z.number().describe('The mean absolute error of the maximum temperature'),
    umbrellaCorrectPct: z.number(),
    wetCount: z.int().describe('Samples with observed precipitation in the waking hours'),
    missCount: z.int().describe('Wet samples whose umbrella answer was no'),
    falseAlarmCount: z.int().describe('Dry samples whose umbrella answer was yes'),
  })
  .meta({ id: 'AccuracyScore' });

const sourceSchema = z.string().describe('"blend", "baseline" or an Open-Meteo model');

const comparisonSchema = z.object({
  leadDays: z.literal(LEAD_DAYS),
  sources: z
    .array(z.object({ source: sourceSchema, score: scoreSchema }))
    .describe('Scored on the samples that all of them share'),
  omittedSources: z
    .array(z.object({ source: sourceSchema, sampleCount: z.int() }))
    .describe('Sources that cover too few samples to be compared'),
});

export const accuracyReportSchema = z
  .object({
    fromDate: z.iso.date(),
    toDate: z.iso.date(),
    summary: scoreSchema.nullable().describe('Every sample of the blend 1 day ahead; null without data'),
    days: z
      .array(z.object({ date: z.iso.date(), blend: scoreSchema, baseline: scoreSchema }))
      .describe('1 day ahead, on the samples that both share. A date without any is absent'),
    comparisons: z.array(comparisonSchema),
    reliabilities: z
      .array(z.object({ reliability: z.enum(RELIABILITY_LEVELS), score: scoreSchema.nullable() }))
      .describe('The blend 1 to 3 days ahead, by its reliability badge'),
    stations: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        observedDayCount: z.int(),
        excludedDayCount: z.int().describe('Forecast days with too few reports'),
        pendingDayCount: z.int().describe('Forecast days whose reports have not been fetched'),
      }),
    ),
  })
  .meta({ id: 'AccuracyReport' });

export type Score = z.output<typeof scoreSchema>;
export type Comparison = z.output<typeof comparisonSchema>;
export type AccuracyReport = z.output<typeof accuracyReportSchema>;
