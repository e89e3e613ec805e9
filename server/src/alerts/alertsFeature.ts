import { MINUTE_MS } from '@copriti/core/time';
import type { Feature, ServerContext } from '../feature';
import { addAlertRoutes } from './alertRoutes';
import { type AlertService, createAlertService } from './alertService';
import { createBulletinSource } from './bulletin/bulletinSource';
import { parseWarnings } from './meteoalarm/parseWarnings';
import { createPolledDocument } from './polledDocument';

/** MeteoAlarm's terms require relaying a warning within 5 minutes on average, the app's refresh included. */
const POLL_INTERVAL_MS = 3 * MINUTE_MS;

interface AlertsFeature extends Feature {
  alertService: AlertService;
}

export function createAlertsFeature(context: ServerContext): AlertsFeature {
  const { config, clock } = context;
  const bulletinSource = createBulletinSource(context, new URL(config.ALERT_BULLETIN_URL));
  const warningFeed = createPolledDocument(context, { name: 'meteoalarm', parseBody: parseWarnings });
  const alertService = createAlertService(clock, bulletinSource, warningFeed);

  async function refreshWarnings(): Promise<void> {
    await warningFeed.restoreValue();
    await warningFeed.refreshValue(new URL(config.METEOALARM_URL));
  }

  return {
    alertService,
    addRoutes: (app) => addAlertRoutes(app, alertService),
    jobs: [
      { name: 'ingestBulletin', intervalMs: POLL_INTERVAL_MS, run: bulletinSource.refreshBulletin },
      { name: 'ingestMeteoalarm', intervalMs: POLL_INTERVAL_MS, run: refreshWarnings },
    ],
    getSourceTimes: () =>
      Promise.resolve({ bulletin: bulletinSource.getCheckedAt(), meteoalarm: warningFeed.getCheckedAt() }),
  };
}
