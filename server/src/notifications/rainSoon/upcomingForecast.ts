import type { Forecast } from '@copriti/core/forecast';
import { type EpochMs, HOUR_MS, toIsoInstant } from '@copriti/core/time';
import { z } from 'zod';
import { forecastSchema } from '../../forecast/forecastSchema';

/** The current hour and those that a nowcast can reach. */
const UPCOMING_HOUR_COUNT = 4;

export type UpcomingForecast = Pick<Forecast, 'fetchedAt' | 'hours'>;

const outlineSchema = z.object({
  fetchedAt: z.unknown(),
  hours: z.array(z.custom<{ time: string }>(Boolean)),
});
const upcomingForecastSchema = forecastSchema.pick({ fetchedAt: true, hours: true });

/** Validates only the next hours of `cachedValue`, since one rain check can read thousands of forecasts. */
export function parseUpcomingForecast(cachedValue: unknown, now: EpochMs): UpcomingForecast | undefined {
  const outline = cachedValue === undefined ? undefined : outlineSchema.safeParse(cachedValue).data;
  if (!outline) return undefined;

  const oneHourAgo = toIsoInstant(now - HOUR_MS);
  const hours = outline.hours.filter((hour) => hour.time > oneHourAgo).slice(0, UPCOMING_HOUR_COUNT);
  return upcomingForecastSchema.safeParse({ ...outline, hours }).data;
}
