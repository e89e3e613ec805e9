import { DAY_MS, HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import { expect, it, vi } from 'vitest';
import { createQuotaRepository } from '../../src/forecast/quota/quotaRepository';
import { createAccuracyFeature } from '../../src/accuracy/accuracyFeature';
import { createModelSource, type ModelSource } from '../../src/forecast/quota/modelSource';
import { runJob } from '../support/runJob';
import { startTestServer } from '../support/testServer';
import { runWithShortTimeouts, UPSTREAM_FAULTS } from '../support/upstreamFaults';

async function startServer(accuracy = {}, startTime = '07:00') {
  const server = await startTestServer({
    scenario: {
      date: '2027-04-15',
      startTime,
      forecast: { days: [{}, { periods: [{ from: 15, to: 16, precipMm: 1 }] }, {}] },
      accuracy: { stationCount: 1, ...accuracy },
    },
  });
  return {
    ...server,
    runJobsAfter(durationMs: number) {
      server.clock.advanceTime(durationMs);
      return server.runJobs();
    },
    getReport: async () => (await server.client.get('/accuracy.json')).body,
    listNextDayForecasts: () =>
      server.database
        .selectFrom('accuracyForecasts')
        .select(['stationId', 'date'])
        .where('source', '=', 'blend')
        .where('leadDays', '=', 1)
        .execute(),
  };
}

it('compares a forecast with the reports of its day', async () => {
  const { runJobs, runJobsAfter, getReport } = await startServer({ observedOffsetC: 2 });
  await runJobs();
  await runJobsAfter(2 * DAY_MS);
  expect((await getReport()).summary).toMatchObject({
    toDate: '2027-04-16',
    sampleCount: 1,
    minErrorC: 2,
    maxErrorC: 2,
    wetCount: 1,
    umbrellaCorrectPct: 100,
  });
});

it('words a sample of under 100 forecasts with its real size', async () => {
  const { runJobs, runJobsAfter, client } = await startServer({ stationCount: 2 });
  await runJobs();
  await runJobsAfter(2 * DAY_MS);
  expect((await client.get('/accuracy?lang=it')).text).toContain('2 volte su 2,');
});

it('requests no forecast before 07:00', async () => {
  const { runJobs, standIns } = await startServer({}, '06:59');
  await runJobs();
  expect(standIns.listRequestUrls('openMeteo')).toEqual([]);
});

it('spends a weight of 110 a day across two replicas and a restart', async () => {
  const { runJobs, startReplica, database, clock, listNextDayForecasts } = await startServer({
    stationCount: 20,
  });
  const replica = await startReplica();
  await Promise.all([runJobs(), replica.runJobs()]);
  clock.advanceTime(12 * HOUR_MS);
  await (await startReplica()).runJobs();
  expect(await createQuotaRepository(database).getSpentDayWeight(clock.getTime())).toBe(110);
  expect(await listNextDayForecasts()).toHaveLength(20);
});

it('retries a failed station after the others', async () => {
  const { runJobs, runJobsAfter, standIns, listNextDayForecasts } = await startServer({ stationCount: 2 });
  standIns.setFault('openMeteo', 'truncate');
  await runJobs();
  standIns.setFault('openMeteo', 'none');
  await runJobsAfter(MINUTE_MS);
  expect(await listNextDayForecasts()).toHaveLength(1);
  await runJobsAfter(10 * MINUTE_MS);
  expect(await listNextDayForecasts()).toHaveLength(2);
});

it('catches up on observations, but not on forecasts, after days without a run', async () => {
  const { runJobs, runJobsAfter, getReport, listNextDayForecasts } = await startServer();
  await runJobs();
  // At 06:00, the second day's task is enqueued but not yet due.
  await runJobsAfter(23 * HOUR_MS);
  await runJobsAfter(4 * DAY_MS + 10 * HOUR_MS);
  expect(await listNextDayForecasts()).toMatchObject([{ date: '2027-04-16' }, { date: '2027-04-21' }]);
  expect((await getReport()).stations).toMatchObject([{ observedDayCount: 3, pendingDayCount: 0 }]);
});

it('discards a forecast that arrives after midnight', async () => {
  const { context, clock, listNextDayForecasts } = await startServer({}, '23:59');
  const modelSource = createModelSource(context);
  const fetchModelHours = vi.fn<ModelSource['fetchModelHours']>((request, requester) => {
    clock.advanceTime(MINUTE_MS);
    return modelSource.fetchModelHours(request, requester);
  });
  await runJob(createAccuracyFeature(context, { ...modelSource, fetchModelHours }).jobs![0]!);
  expect(fetchModelHours).toHaveBeenCalledOnce();
  expect(await listNextDayForecasts()).toEqual([]);
});

it.each(UPSTREAM_FAULTS)('keeps a day pending during the METAR fault %s', async (fault) => {
  const { runJobs, runJobsAfter, standIns, getReport } = await startServer();
  await runJobs();
  standIns.setFault('metar', fault);
  await runWithShortTimeouts(() => runJobsAfter(2 * DAY_MS));
  expect((await getReport()).stations).toMatchObject([{ excludedDayCount: 0, pendingDayCount: 1 }]);
  standIns.setFault('metar', 'none');
  await runJobsAfter(10 * MINUTE_MS);
  expect((await getReport()).stations).toMatchObject([{ observedDayCount: 1, pendingDayCount: 0 }]);
});

it('reads a day without reports again until it is 3 days old', async () => {
  const { runJobs, runJobsAfter, standIns, getReport } = await startServer({
    missingHours: [...Array(24).keys()],
  });
  await runJobs();
  for (let dayCount = 0; dayCount < 3; dayCount++) await runJobsAfter(DAY_MS);
  expect(standIns.listRequestUrls('metar').filter((url) => url.includes('date=2027-04-14T22'))).toHaveLength(
    3,
  );
  expect(await getReport()).toMatchObject({ summary: null, stations: [{ excludedDayCount: 2 }] });
});

it('reports the age of the newest observed day in /health', async () => {
  const { runJobs, client } = await startServer();
  await runJobs();
  expect((await client.get('/health')).body.sourceAgeSeconds.metar).toBe(7 * 3600);
});

it.each(['accuracyForecasts', 'accuracyObservations', 'accuracyTasks'] as const)(
  'prunes %s after 60 days',
  async (table) => {
    const { database, runJobs, runJobsAfter } = await startServer();
    await runJobs();
    await runJobsAfter(4 * DAY_MS);
    await runJobsAfter(58 * DAY_MS);
    const oldestRow = await database.selectFrom(table).select('date').orderBy('date').executeTakeFirst();
    expect(oldestRow).toEqual({ date: '2027-04-17' });
  },
);
