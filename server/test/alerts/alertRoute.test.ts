import { HOUR_MS } from '@copriti/core/time';
import { describe, expect, it } from 'vitest';
import { BOLOGNA_QUERY, ORANGE_STORM, startAlertServer, YELLOW_WIND } from './alertServer';

const ROMA_QUERY = { lat: 41.89, lon: 12.48, municipality: 'Roma' };

it('reports no alerts and current sources when all is green', async () => {
  const { getReport } = await startAlertServer(undefined);
  const state = { isCurrent: true, checkedAt: '2027-04-15T06:00:00.000Z' };
  expect(await getReport()).toEqual({
    areaCode: 'Emil-C2',
    alerts: [],
    sources: { dpc: state, meteoalarm: state },
  });
});

it("reports the zone's alert with its validity and official text", async () => {
  const { getReport } = await startAlertServer({ bulletin: [{ ...ORANGE_STORM, from: '12:00' }] });
  expect((await getReport()).alerts).toMatchObject([
    {
      source: 'dpc',
      areaName: 'Collina bolognese',
      level: 'orange',
      phenomenon: 'storm',
      validFrom: '2027-04-15T10:00:00.000Z',
      validTo: '2027-04-15T21:59:00.000Z',
      text: "MODERATA CRITICITA' PER RISCHIO TEMPORALI / ALLERTA ARANCIONE: Collina bolognese",
    },
  ]);
});

it('omits the alerts of other zones and regions', async () => {
  const { getReport } = await startAlertServer({ bulletin: [ORANGE_STORM], warnings: [YELLOW_WIND] });
  expect((await getReport(ROMA_QUERY)).alerts).toEqual([]);
});

it('omits an alert that has ended', async () => {
  const { clock, getReport } = await startAlertServer({ bulletin: [{ ...ORANGE_STORM, to: '09:00' }] });
  clock.advanceTime(HOUR_MS);
  expect((await getReport()).alerts).toEqual([]);
});

it('reports a point far from every zone as unknown', async () => {
  const { getReport } = await startAlertServer(undefined);
  expect(await getReport({ lat: 47.9, lon: 17 })).toMatchObject({
    areaCode: null,
    sources: { dpc: { isCurrent: false }, meteoalarm: { isCurrent: false } },
  });
});

it.each([
  ['lat', { lat: '' }],
  ['municipality', { municipality: 'x'.repeat(201) }],
])('answers 400 for an invalid %s', async (parameterName, overrides) => {
  const { client } = await startAlertServer(undefined);
  const { body } = await client.get('/alerts').query({ ...BOLOGNA_QUERY, ...overrides });
  expect(body).toMatchObject({ status: 400, detail: expect.stringContaining(parameterName) });
});

describe('a municipality in several zones', () => {
  const bulletin = [ORANGE_STORM, { ...ORANGE_STORM, zoneCode: 'Emil-D1', level: 'red' as const }];

  it('takes the highest level among them', async () => {
    const { getReport } = await startAlertServer({ bulletin });
    expect((await getReport()).alerts).toMatchObject([{ areaCode: 'Emil-D1', level: 'red' }]);
  });

  it("uses only the point's zone without the municipality parameter", async () => {
    const { getReport } = await startAlertServer({ bulletin });
    const { alerts } = await getReport({ ...BOLOGNA_QUERY, municipality: undefined });
    expect(alerts).toMatchObject([{ areaCode: 'Emil-C2', level: 'orange' }]);
  });
});

describe('a regional warning beside an orange thunderstorm alert', () => {
  it.each([
    ['is omitted for the same risk, level and day', { phenomenon: 'storm', level: 'orange' }, ['dpc']],
    ['stays at a higher level', { phenomenon: 'storm', level: 'red' }, ['meteoalarm', 'dpc']],
    ['stays for another day', { phenomenon: 'storm', dayOffset: 1 }, ['dpc', 'meteoalarm']],
    ['stays for another phenomenon', { phenomenon: 'wind' }, ['dpc', 'meteoalarm']],
  ] as const)('%s', async (_description, overrides, expectedSources) => {
    const { getReport } = await startAlertServer({
      bulletin: [ORANGE_STORM],
      warnings: [{ ...YELLOW_WIND, ...overrides }],
    });
    expect((await getReport()).alerts.map((alert) => alert.source)).toEqual(expectedSources);
  });
});
