import type { AlertReport } from '@copriti/core/alerts';
import type { z } from 'zod';
import type { alertScenarioSchema } from '../../dev/standIns/alerts/alertScenario';
import type { Fault } from '../../dev/standIns/injectFault';
import type { Subscription } from '../../src/notifications/subscriptions/subscriptionSchema';
import { createSubscription } from '../support/subscriptionFactory';
import { startTestServer } from '../support/testServer';

export const BOLOGNA_QUERY = { lat: 44.49, lon: 11.34, municipality: 'Bologna' };
export const ORANGE_STORM = { zoneCode: 'Emil-C2', phenomenon: 'storm', level: 'orange' } as const;
export const YELLOW_WIND = {
  regionCode: 'IT008',
  regionName: 'Emilia e Romagna',
  phenomenon: 'wind',
  level: 'yellow',
} as const;

/** A server at 08:00 that has polled both sources once. */
export async function startAlertServer(
  alerts: z.input<typeof alertScenarioSchema>,
  faults: Record<string, Fault> = {},
) {
  const server = await startTestServer({ scenario: { alerts, faults } });
  await server.runJobs();
  return {
    ...server,
    listPushes: server.standIns.listPushes,
    getReport: async (query: object = BOLOGNA_QUERY): Promise<AlertReport> =>
      (await server.client.get('/alerts').query(query).expect(200)).body,
    putSubscription: (overrides: Partial<Subscription> = {}) =>
      server.client
        .put('/subscription')
        .send(createSubscription({ rainSoon: false, alerts: true, ...overrides }))
        .expect(204),
  };
}
