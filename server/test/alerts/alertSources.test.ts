import { HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { runWithShortTimeouts, UPSTREAM_FAULTS } from '../support/upstreamFaults';
import { BOLOGNA_QUERY, ORANGE_STORM, startAlertServer, YELLOW_WIND } from './alertServer';

const ALERTS = { bulletin: [ORANGE_STORM], warnings: [YELLOW_WIND] };
const ALERT_FROM_NINE = { updates: [{ time: '09:00', bulletin: [ORANGE_STORM] }] };

it('serves the bulletin when MeteoAlarm has never answered', async () => {
  const { getReport } = await startAlertServer(ALERTS, { meteoalarm: 'unavailable' });
  expect(await getReport()).toMatchObject({
    alerts: [{ source: 'dpc' }],
    sources: { dpc: { isCurrent: true }, meteoalarm: { isCurrent: false, checkedAt: null } },
  });
});

it('serves the warnings when the bulletin has never answered', async () => {
  const { getReport } = await startAlertServer(ALERTS, { bulletin: 'unavailable' });
  expect(await getReport()).toMatchObject({
    alerts: [{ source: 'meteoalarm' }],
    sources: { dpc: { isCurrent: false, checkedAt: null }, meteoalarm: { isCurrent: true } },
  });
});

it.each(UPSTREAM_FAULTS)('keeps the alerts, no longer current, during the fault %s', async (fault) => {
  const { clock, getReport, runJobs, standIns } = await startAlertServer(ALERTS);
  standIns.setFault('bulletin', fault);
  standIns.setFault('meteoalarm', fault);
  clock.advanceTime(11 * MINUTE_MS);
  await runWithShortTimeouts(runJobs);
  expect(await getReport()).toMatchObject({
    alerts: [{ source: 'dpc' }, { source: 'meteoalarm' }],
    sources: { dpc: { isCurrent: false }, meteoalarm: { isCurrent: false } },
  });
});

it('restores the bulletin, its municipality lists and the warnings after a restart', async () => {
  const { standIns, startReplica } = await startAlertServer({
    ...ALERTS,
    bulletin: [{ ...ORANGE_STORM, zoneCode: 'Emil-D1' }],
  });
  standIns.setFault('bulletin', 'unavailable');
  standIns.setFault('meteoalarm', 'unavailable');
  const { client, runJobs } = await startReplica();
  await runJobs();
  const { body } = await client.get('/alerts').query(BOLOGNA_QUERY);
  expect(body.alerts).toMatchObject([{ areaCode: 'Emil-D1' }, { areaCode: 'IT008' }]);
});

it('downloads the files again when the stored ones are corrupt', async () => {
  const { database, startReplica } = await startAlertServer(ALERTS);
  await database
    .updateTable('alertDocuments')
    .set({ body: Buffer.from('corrupt') })
    .execute();
  const { client, runJobs } = await startReplica();
  await runJobs();
  expect((await client.get('/alerts').query(BOLOGNA_QUERY)).body.alerts).toHaveLength(2);
});

it('stays current without parsing or storing unchanged files again', async () => {
  const { clock, getReport, logLines, runJobs } = await startAlertServer(ALERTS);
  logLines.length = 0;
  clock.advanceTime(HOUR_MS);
  await runJobs();
  expect(logLines.join()).not.toContain('alert document updated');
  expect((await getReport()).sources).toMatchObject({
    dpc: { isCurrent: true },
    meteoalarm: { isCurrent: true },
  });
});

it('replaces the bulletin with its update', async () => {
  const { clock, getReport, runJobs } = await startAlertServer({
    bulletin: [ORANGE_STORM],
    updates: [{ time: '09:00', bulletin: [] }],
  });
  clock.advanceTime(HOUR_MS);
  await runJobs();
  expect((await getReport()).alerts).toEqual([]);
});

it('ignores a bulletin that is older than the one in use', async () => {
  const { clock, getReport, runJobs } = await startAlertServer(ALERT_FROM_NINE);
  clock.advanceTime(HOUR_MS);
  await runJobs();
  clock.advanceTime(-MINUTE_MS);
  await runJobs();
  expect((await getReport()).alerts).toHaveLength(1);
});

it('logs a zone code that has no shape', async () => {
  const { logLines } = await startAlertServer({ bulletin: [{ ...ORANGE_STORM, zoneCode: 'Vene-Z9' }] });
  expect(logLines.join()).toContain('"unknownCodes":["Vene-Z9"]');
});
