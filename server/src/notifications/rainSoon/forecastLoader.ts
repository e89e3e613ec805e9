import { type Clock, HOUR_MS, MINUTE_MS, toEpochMs } from '@copriti/core/time';
import type { ForecastService } from '../../forecast/forecastService';
import type { CandidateGroup } from './candidateRepository';
import type { UpcomingForecast } from './upcomingForecast';

const MAX_FORECAST_AGE_MS = 6 * HOUR_MS;
const MAX_FETCH_DURATION_MS = MINUTE_MS;

/** Returns a forecast under 6 hours old, or `undefined`. */
type ForecastLoader = (group: CandidateGroup) => Promise<UpcomingForecast | undefined>;

/**
 * For one rain check. It stops fetching after a minute or at the first failure, such as a refusal by the
 * quota, so that the groups with a recent cached forecast are still checked on time.
 */
export function createForecastLoader(clock: Clock, forecastService: ForecastService): ForecastLoader {
  const fetchDeadline = clock.getTime() + MAX_FETCH_DURATION_MS;
  let hasFetchFailed = false;

  function isRecent(forecast: UpcomingForecast | undefined): boolean {
    return forecast !== undefined && clock.getTime() - toEpochMs(forecast.fetchedAt) < MAX_FORECAST_AGE_MS;
  }

  return async ({ cell, forecast: cachedForecast }) => {
    if (isRecent(cachedForecast)) return cachedForecast;
    if (hasFetchFailed || clock.getTime() > fetchDeadline) return undefined;

    // The forecast cache logs the failure.
    const forecast = await forecastService
      .getForecast(cell.lat, cell.lon, cell.elevationM, { kind: 'background' })
      .catch(() => undefined);
    hasFetchFailed = !isRecent(forecast);
    return hasFetchFailed ? undefined : forecast;
  };
}
