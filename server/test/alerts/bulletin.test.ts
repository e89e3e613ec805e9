import { getRomeInstant } from '@copriti/core/time';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import type { ZoneAlert } from '../../dev/standIns/alerts/alertScenario';
import { encodeCap } from '../../dev/standIns/alerts/encodeCap';
import { encodeAttributes, encodeShapes } from '../../dev/standIns/alerts/encodeShapefile';
import { STAND_IN_ZONES } from '../../dev/standIns/alerts/standInZones';
import { createAlertService } from '../../src/alerts/alertService';
import { parseBulletin } from '../../src/alerts/bulletin/parseBulletin';
import { parseCap } from '../../src/alerts/bulletin/parseCap';

const DATE = '2027-04-15';
const CAP_NAME = 'Cap_20270415_1500.xml';
const RED_FLOOD: ZoneAlert = {
  zoneCode: 'Emil-C2',
  phenomenon: 'flood',
  level: 'red',
  dayOffset: 1,
  from: '00:00',
  to: '23:59',
};

function createCap(alerts: ZoneAlert[], sentAt = getRomeInstant(DATE, '15:00')) {
  return encodeCap({ date: DATE, sentAt, updateCount: 0, alerts }, DATE);
}

function parseEditedCap(pattern: string | RegExp, replacement: string) {
  return parseCap(Buffer.from(createCap([RED_FLOOD]).replace(pattern, replacement)));
}

function createArchive(shapes: Uint8Array = encodeShapes(STAND_IN_ZONES)) {
  return zipSync({
    [CAP_NAME]: Buffer.from(createCap([])),
    '20270415_1500_today.shp': shapes,
    '20270415_1500_today.dbf': encodeAttributes(STAND_IN_ZONES),
  });
}

describe('parseCap', () => {
  it('dates an update sent after midnight by onset, and does not extend its validity', () => {
    const bulletin = parseCap(Buffer.from(createCap([RED_FLOOD], getRomeInstant('2027-04-16', '06:14'))));
    expect(bulletin).toMatchObject({
      alerts: [{ validFrom: '2027-04-15T22:00:00.000Z' }],
      expiresAt: getRomeInstant('2027-04-17', '00:00'),
    });
  });

  it('accepts a correction, whose msgType is Error', () => {
    expect(parseEditedCap('>Alert<', '>Error<').alerts).toHaveLength(1);
  });

  it.each([
    ['Per la giornata di oggi: nessuna\nPer la giornata di domani: nessuna', false],
    ['Per la giornata di oggi: nessuna\nPer la giornata di domani: validità ridotta', true],
  ])('keeps the note %j: %s', (note, isKept) => {
    expect(parseEditedCap('nessuna', note).alerts).toMatchObject([{ note: isKept ? note : null }]);
  });

  it.each([
    ['a truncated message', /<info>.*/s, ''],
    ['an unknown risk', 'IDRAULICO', 'VULCANICO'],
    ['an unknown severity', 'Extreme', 'Unknown'],
    ['an exercise', 'Actual', 'Exercise'],
  ])('rejects %s instead of reading it as green', (_description, pattern, replacement) => {
    expect(() => parseEditedCap(pattern, replacement)).toThrow();
  });
});

describe('parseBulletin', () => {
  it('rejects an archive without a shapefile', async () => {
    await expect(parseBulletin(zipSync({ [CAP_NAME]: Buffer.from(createCap([])) }))).rejects.toThrow(
      'no entry',
    );
  });

  it('rejects an entry that inflates beyond the limit', async () => {
    await expect(parseBulletin(createArchive(new Uint8Array(33 * 1024 * 1024)))).rejects.toThrow(
      'MAX_ENTRY_BYTES',
    );
  });
});

it.each([
  ['2027-04-16', '23:59', true],
  ['2027-04-17', '00:00', false],
])(
  'reports a green bulletin that is still served on %s at %s with isCurrent %s',
  async (date, clockTime, isCurrent) => {
    const bulletin = await parseBulletin(createArchive());
    const getTime = () => getRomeInstant(date, clockTime);
    const alertService = createAlertService(
      { getTime },
      { getBulletin: () => bulletin, getMunicipalityIndex: () => null, getCheckedAt: getTime },
      { getValue: () => [], getCheckedAt: getTime },
    );
    expect(alertService.getReport({ lat: 44.49, lon: 11.34 }).sources.dpc).toMatchObject({ isCurrent });
  },
);
