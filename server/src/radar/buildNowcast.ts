import {
  findRainPeriod,
  isRainingNow,
  type Nowcast,
  NOWCAST_STEP_MS,
  type RateSeries,
} from '@copriti/core/nowcast';
import { type EpochMs, toIsoInstant } from '@copriti/core/time';

export function buildNowcast(
  origin: Pick<Nowcast, 'source' | 'observedAt'>,
  series: RateSeries,
  now: EpochMs,
): Nowcast {
  // Rounding could move a rate across a threshold, and the app would then disagree with the push.
  const steps = Array.from(series.ratesMmH, (rate, index) => ({
    time: toIsoInstant(series.startTime + index * NOWCAST_STEP_MS),
    rateMmH: Number.isNaN(rate) ? null : rate,
  }));
  const isRaining = isRainingNow(steps, now);
  const rainStartsAt = isRaining ? null : (findRainPeriod(steps, now)?.start ?? null);
  return { ...origin, isRaining, rainStartsAt, steps };
}
