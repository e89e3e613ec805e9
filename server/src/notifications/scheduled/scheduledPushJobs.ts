import { getAlertLocation } from '@copriti/core/alerts';
import type { Forecast } from '@copriti/core/forecast';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@copriti/core/time';
import type { Job } from '../../jobs/jobRunner';
import { createForecastLoader } from '../forecastLoader';
import type { Push } from '../outbox/outbox';
import type { PushContext } from '../pushContext';
import { buildScheduledPushes, MAX_SEND_DELAY_MS } from './buildScheduledPushes';
import { createRecipientRepository, type RecipientGroup } from './recipientRepository';

/** The quota admits about 80 places a minute, so the forecasts for a popular time are fetched over this long. */
const PREFETCH_LEAD_MS = HOUR_MS;
const PREFETCH_INTERVAL_MS = 2 * MINUTE_MS;
const ENQUEUE_INTERVAL_MS = 30 * SECOND_MS;
/** The time that the alerts need to load after a start. A push that is worded earlier would omit them. */
const ALERT_LOAD_DELAY_MS = 10 * SECOND_MS;

export function createScheduledPushJobs(context: PushContext): Job[] {
  const { clock, logger, forecastService, alertService, outbox } = context;
  const { iterateGroups } = createRecipientRepository(context);

  async function prefetchForecasts(): Promise<void> {
    const now = clock.getTime();
    const loadForecast = createForecastLoader(context, { kind: 'job' });
    for await (const { place } of iterateGroups({ start: now, end: now + PREFETCH_LEAD_MS })) {
      await loadForecast(place, await forecastService.getCachedForecast(place));
    }
  }

  /** Never throws, since every run would fail at the same group and skip those after it. */
  function buildPushes(group: RecipientGroup, forecast: Forecast): Push[] {
    const { place, date, schedule } = group;
    try {
      const { alerts, sources } = alertService.getReport(getAlertLocation(place));
      const areAlertsChecked = Object.values(sources).every((source) => source.isCurrent);
      const now = clock.getTime();
      return buildScheduledPushes(group, { place, forecast, alerts, areAlertsChecked, date, now });
    } catch (error) {
      logger.error({ err: error, kind: schedule.kind }, 'scheduled push skipped');
      return [];
    }
  }

  async function enqueueDuePushes(): Promise<void> {
    const now = clock.getTime();
    const loadForecast = createForecastLoader(context, { kind: 'job' });
    for await (const group of iterateGroups({ start: now - MAX_SEND_DELAY_MS, end: now })) {
      const forecast = await loadForecast(group.place, await forecastService.getCachedForecast(group.place));
      if (forecast) await outbox.enqueuePushes(buildPushes(group, forecast));
    }
  }

  return [
    { name: 'prefetchScheduledForecasts', intervalMs: PREFETCH_INTERVAL_MS, run: prefetchForecasts },
    {
      name: 'enqueueScheduledPushes',
      intervalMs: ENQUEUE_INTERVAL_MS,
      initialDelayMs: ALERT_LOAD_DELAY_MS,
      run: enqueueDuePushes,
    },
  ];
}
