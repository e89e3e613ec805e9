import { NOWCAST_STEP_MS } from '@copriti/core/nowcast';
import { floorInstant, getRomeClockTime, getRomeDate, getRomeInstant, MINUTE_MS } from '@copriti/core/time';
import { createAlertsFeature } from '../../src/alerts/alertsFeature';
import { createForecastFeature } from '../../src/forecast/forecastFeature';
import { createNotificationsFeature } from '../../src/notifications/notificationsFeature';
import type { Subscription } from '../../src/notifications/subscriptions/subscriptionSchema';
import { RADAR_GRID } from '../../src/radar/radarGrid';
import { runJob } from '../support/runJob';
import { createSubscription } from '../support/subscriptionFactory';
import { startTestServer } from '../support/testServer';

/** A rate over the whole grid, from `start` until before `end`. NaN is no coverage. */
export type RatePeriod = [start: string, end: string, rateMmH: number];

const rastersByRate = new Map<number, Float32Array>();

function createFrame(time: number, periods: RatePeriod[]) {
  const { width, height } = RADAR_GRID;
  const clockTime = getRomeClockTime(time);
  const rate = periods.find(([start, end]) => clockTime >= start && clockTime < end)?.[2] ?? 0;
  const ratesMmH = rastersByRate.get(rate) ?? new Float32Array(width * height).fill(rate);
  rastersByRate.set(rate, ratesMmH);
  return { time, width, height, ratesMmH };
}

function createSnapshot(now: number, periods: RatePeriod[]) {
  const observedAt = floorInstant(now - 10 * MINUTE_MS, NOWCAST_STEP_MS);
  const frames = Array.from({ length: 27 }, (_, index) =>
    createFrame(observedAt + index * NOWCAST_STEP_MS, periods),
  );
  return { observedAt, observedFrames: frames.slice(0, 1), forecastFrames: frames.slice(1) };
}

/** The rain checks, MySQL and the relay, with a radar whose 10-minute-old frame predicts `periods` exactly. */
export async function startRainServer(
  periods: RatePeriod[],
  options?: Parameters<typeof startTestServer>[0],
) {
  const server = await startTestServer(options);
  const { context, clock } = server;
  const radarService = {
    getSnapshot: () => createSnapshot(clock.getTime(), periods),
    refreshSnapshot: async () => {},
  };

  function setTime(clockTime: string) {
    clock.advanceTime(getRomeInstant(getRomeDate(clock.getTime()), clockTime) - clock.getTime());
  }

  function createReplica() {
    const { forecastService, summaryCache } = createForecastFeature(context);
    const { alertService } = createAlertsFeature(context);
    const services = { forecastService, summaryCache, radarService, alertService };
    const { jobs = [] } = createNotificationsFeature(context, services);
    return {
      jobs,
      async runJobsAt(clockTime: string) {
        setTime(clockTime);
        for (const job of jobs) await runJob(job);
      },
    };
  }

  return {
    ...server,
    ...createReplica(),
    createReplica,
    setTime,
    listPushes: server.standIns.listPushes,
    putSubscription: (overrides: Partial<Subscription> = {}) =>
      server.client.put('/subscription').send(createSubscription(overrides)).expect(204),
  };
}
