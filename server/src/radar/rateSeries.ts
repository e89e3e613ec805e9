import { findHour, type Forecast, getHoursBetween } from '@copriti/core/forecast';
import { NOWCAST_STEP_COUNT, NOWCAST_STEP_MS, type RateSeries } from '@copriti/core/nowcast';
import { isRadarStale } from '@copriti/core/radar';
import { type EpochMs, floorInstant, HOUR_MS } from '@copriti/core/time';
import type { RadarSnapshot } from './radarService';

const SERIES_DURATION_MS = NOWCAST_STEP_COUNT * NOWCAST_STEP_MS;

/** The step in progress at `now` and those of the next two hours. */
function buildSeries(now: EpochMs, getRate: (time: EpochMs) => number | undefined): RateSeries {
  const startTime = floorInstant(now, NOWCAST_STEP_MS);
  const ratesMmH: number[] = [];
  for (let time = startTime; time <= startTime + SERIES_DURATION_MS; time += NOWCAST_STEP_MS) {
    ratesMmH.push(getRate(time) ?? NaN);
  }
  return { startTime, ratesMmH };
}

/** `null` when the radar is unusable: no extrapolation, a frame over 20 minutes old, or no coverage. */
export function getRadarSeries(
  snapshot: RadarSnapshot | null,
  pixelIndex: number,
  now: EpochMs,
): RateSeries | null {
  if (!snapshot?.forecastFrames.length || isRadarStale(snapshot.observedAt, now)) return null;
  const observedRate = snapshot.observedFrames.at(-1)?.ratesMmH[pixelIndex] ?? NaN;
  if (Number.isNaN(observedRate)) return null;

  const series = buildSeries(now, (time) => {
    const leadStepCount = (time - snapshot.observedAt) / NOWCAST_STEP_MS;
    return leadStepCount > 0
      ? snapshot.forecastFrames[leadStepCount - 1]?.ratesMmH[pixelIndex]
      : observedRate;
  });
  return Number.isNaN(series.ratesMmH[0]) ? null : series;
}

/** Spreads each hour's precipitation evenly over its steps. */
export function getModelSeries(forecast: Pick<Forecast, 'hours'>, now: EpochMs): RateSeries {
  const hours = getHoursBetween(forecast.hours, now - HOUR_MS, now + SERIES_DURATION_MS + HOUR_MS);
  return buildSeries(now, (time) => findHour(hours, time)?.precipMm);
}
