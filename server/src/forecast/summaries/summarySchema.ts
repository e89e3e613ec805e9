import type { ForecastSummary } from '@copriti/core/forecast';
import { z } from 'zod';
import { daySchema, hourSchema } from '../forecastSchema';

const summaryHourSchema = hourSchema.pick({ time: true, tempC: true, weatherCode: true, isDay: true });
const summaryDaySchema = daySchema
  .omit({ sunrise: true, sunset: true, spread: true, modelCount: true })
  .extend({
    daytimeCloudPct: z.int(),
    daytimeMinC: z.number(),
    previousDaySnowfallCm: z.number().nullable(),
  });

export const summarySchema = z
  .object({
    fetchedAt: z.iso.datetime(),
    hours: z.array(summaryHourSchema).describe('24 hours from fetchedAt'),
    days: z.array(summaryDaySchema).describe('8 days from the date of fetchedAt'),
  })
  .meta({ id: 'ForecastSummary' }) satisfies z.ZodType<ForecastSummary>;
