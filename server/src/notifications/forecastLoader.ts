import type { Forecast } from '@copriti/core/forecast';
import type { ForecastPoint } from '@copriti/core/places';
import { HOUR_MS, MINUTE_MS, toEpochMs } from '@copriti/core/time';
import type { CacheValue } from '../forecast/cache/cacheRepository';
import type { Requester } from '../forecast/quota/requester';
import type { PushContext } from './pushContext';

const MAX_FORECAST_AGE_MS = 6 * HOUR_MS;
const MAX_FETCH_DURATION_MS = MINUTE_MS;
/** More than 1, so that a place that upstream always rejects does not block those after it. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** Returns a forecast under 6 hours old, `cachedForecast` if possible, or else `undefined`. */
type ForecastLoader = <Cached extends CacheValue>(
  point: ForecastPoint,
  cachedForecast: Cached | undefined,
) => Promise<Cached | Forecast | undefined>;

/**
 * For one run of a job. It stops fetching after a minute, or when upstream or the quota keeps refusing, so
 * that the places with a recent cached forecast still get their pushes on time.
 */
export function createForecastLoader(
  { clock, forecastService }: Pick<PushContext, 'clock' | 'forecastService'>,
  requester: Requester,
): ForecastLoader {
  const fetchDeadline = clock.getTime() + MAX_FETCH_DURATION_MS;
  let failureCount = 0;

  function isRecent(forecast: CacheValue | undefined): boolean {
    return forecast !== undefined && clock.getTime() - toEpochMs(forecast.fetchedAt) < MAX_FORECAST_AGE_MS;
  }

  return async ({ lat, lon, elevationM }, cachedForecast) => {
    if (isRecent(cachedForecast)) return cachedForecast;
    if (failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT || clock.getTime() > fetchDeadline) return undefined;

    // The forecast cache logs the failure.
    const forecast = await forecastService
      .getForecast(lat, lon, elevationM, requester)
      .catch(() => undefined);
    failureCount = isRecent(forecast) ? 0 : failureCount + 1;
    return isRecent(forecast) ? forecast : undefined;
  };
}
