import { getAlertLocation } from '@copriti/core/alerts';
import type { Forecast } from '@copriti/core/forecast';
import type { ForecastPoint } from '@copriti/core/places';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toEpochMs } from '@copriti/core/time';
import type { AlertService } from '../alerts/alertService';
import type { Feature, ServerContext } from '../feature';
import type { ForecastService } from '../forecast/forecastService';
import type { NotificationsFeature } from '../notifications/notificationsFeature';
import { buildScheduledPushes, MAX_SEND_DELAY_MS } from './buildScheduledPushes';
import { createRecipientRepository } from './recipientRepository';
import { PUSH_SCHEDULES } from './schedules';

const MAX_FORECAST_AGE_MS = 6 * HOUR_MS;
/** The quota admits about 80 places a minute, so the forecasts for a popular time are fetched over this long. */
const PREFETCH_LEAD_MS = HOUR_MS;

export function createScheduledPushesFeature(
  { config, database, clock }: ServerContext,
  { subscriptionRepository, outbox }: NotificationsFeature,
  forecastService: ForecastService,
  alertService: AlertService,
): Feature {
  if (!config.PUSH_RELAY_URL) return {};
  const recipientRepository = createRecipientRepository(database, subscriptionRepository);

  async function loadRecentForecast({ lat, lon, elevationM }: ForecastPoint): Promise<Forecast | undefined> {
    // The forecast cache logs a failure, and the next run tries the place again.
    const forecast = await forecastService
      .getForecast(lat, lon, elevationM, { kind: 'job' })
      .catch(() => undefined);
    return forecast && clock.getTime() - toEpochMs(forecast.fetchedAt) < MAX_FORECAST_AGE_MS
      ? forecast
      : undefined;
  }

  async function prefetchForecasts(): Promise<void> {
    const range = { start: clock.getTime(), end: clock.getTime() + PREFETCH_LEAD_MS };
    for (const schedule of PUSH_SCHEDULES) {
      for await (const { place } of recipientRepository.iterateGroups(schedule, range))
        await loadRecentForecast(place);
    }
  }

  async function enqueueDuePushes(): Promise<void> {
    const now = clock.getTime();
    for (const schedule of PUSH_SCHEDULES) {
      for await (const group of recipientRepository.iterateGroups(schedule, {
        start: now - MAX_SEND_DELAY_MS,
        end: now,
      })) {
        const { place, date } = group;
        const forecast = await loadRecentForecast(place);
        if (!forecast) continue;
        const { alerts, sources } = alertService.getReport(getAlertLocation(place));
        const areAlertsChecked = Object.values(sources).every((source) => source.isCurrent);
        await outbox.enqueuePushes(
          buildScheduledPushes(schedule, group, { place, forecast, alerts, areAlertsChecked, date, now }),
        );
      }
    }
  }

  return {
    jobs: [
      { name: 'prefetchScheduledForecasts', intervalMs: 2 * MINUTE_MS, run: prefetchForecasts },
      { name: 'enqueueScheduledPushes', intervalMs: 30 * SECOND_MS, run: enqueueDuePushes },
    ],
  };
}
