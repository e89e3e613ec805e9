import { getRomeHour, getRomeInstant, HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import { expect, it } from 'vitest';
import { parseMetarReports } from '../../src/accuracy/metar/metarClient';
import { summarizeReports } from '../../src/accuracy/metar/summarizeReports';

const DATE = '2027-04-15';

function parseReport(overrides: object) {
  const body = JSON.stringify([{ icaoId: 'LIPE', obsTime: 1_800_000_000, temp: 12, ...overrides }]);
  return parseMetarReports(Buffer.from(body), 'LIPE')[0];
}

function createReport(clockTime: string, overrides = {}, date = DATE) {
  return { time: getRomeInstant(date, clockTime), tempC: 12, hasPrecipitation: false, ...overrides };
}

function createHourlyReports(date = DATE, hourCount = 24) {
  return Array.from({ length: hourCount }, (_, index) =>
    createReport('00:00', { time: getRomeInstant(date, '00:00') + index * HOUR_MS + 50 * MINUTE_MS }),
  );
}

it.each(['-RA', 'RA BR', '+TSRA', 'BR -DZ', 'SHSN', 'FZRA', 'VCTS -SHRA'])(
  'reads wxString %s as wet',
  (wxString) => {
    expect(parseReport({ wxString })?.hasPrecipitation).toBe(true);
  },
);

it.each([undefined, null, 'TS', 'BR', 'BCFG', 'VCSH', 'VCSHRA', '+BLSN', 'DRSN'])(
  'reads wxString %s as dry',
  (wxString) => {
    expect(parseReport({ wxString, rawOb: 'LIPE 9999 TEMPO RA' })?.hasPrecipitation).toBe(false);
  },
);

it('reads a missing temp as unknown', () => {
  expect(parseReport({ temp: undefined })?.tempC).toBeNull();
});

it('ignores the reports of other stations', () => {
  expect(parseReport({ icaoId: 'LIRF' })).toBeUndefined();
});

it('takes the extremes from the reports of the Europe/Rome date', () => {
  const reports = [
    ...createHourlyReports(),
    createReport('23:50', { tempC: -9 }, '2027-04-14'),
    createReport('00:00', { tempC: 0 }),
    createReport('23:55', { tempC: 19 }),
    createReport('00:00', { tempC: 30 }, '2027-04-16'),
  ];
  expect(summarizeReports(reports, DATE)).toEqual({ minC: 0, maxC: 19, isWet: false });
});

it.each([
  ['06:50', false],
  ['07:00', true],
  ['21:50', true],
  ['22:00', false],
])('with rain at %s, isWet is %s', (clockTime, expected) => {
  const reports = [...createHourlyReports(), createReport(clockTime, { hasPrecipitation: true })];
  expect(summarizeReports(reports, DATE)?.isWet).toBe(expected);
});

it.each([
  { missingHours: [1, 5, 9, 14], isExcluded: false },
  { missingHours: [1, 5, 9, 14, 20], isExcluded: true },
  { missingHours: [4, 5], isExcluded: true },
])('without temperatures at $missingHours, isExcluded is $isExcluded', ({ missingHours, isExcluded }) => {
  const reports = createHourlyReports().map((report) =>
    missingHours.includes(getRomeHour(report.time)) ? { ...report, tempC: null } : report,
  );
  expect(summarizeReports(reports, DATE)).toEqual(isExcluded ? null : { minC: 12, maxC: 12, isWet: false });
});

it('expects 23 and 25 hours on the dates of DST changes', () => {
  expect(summarizeReports(createHourlyReports('2027-03-28', 22), '2027-03-28')).not.toBeNull();
  expect(summarizeReports(createHourlyReports('2027-10-31', 23), '2027-10-31')).toBeNull();
});
