import { createAlert, getTestTime } from '@copriti/core/testing';
import { toIsoInstant } from '@copriti/core/time';
import { describe, expect, it } from 'vitest';
import { listAlertDates } from '../../src/alerts/alertDates';
import { parseWarnings } from '../../src/alerts/meteoalarm/parseWarnings';

const REFERENCE_TO_FIRST = 'sender,first,2027-04-15T11:00:00+02:00';

function createInfo(language: string, level = '3; orange; Severe') {
  return {
    language,
    headline: `Headline ${language}`,
    description: 'ALPI\n (DISCLAIMER)',
    onset: '2027-04-15T14:00:00+02:00',
    expires: '2027-04-16T01:59:00+02:00',
    area: [{ areaDesc: 'Lombardia', geocode: [{ valueName: 'EMMA_ID', value: 'IT003' }] }],
    parameter: [
      { valueName: 'awareness_level', value: level },
      { valueName: 'awareness_type', value: '10; Rain' },
    ],
  };
}

function parseMessages(...overrides: object[]) {
  const message = {
    identifier: 'first',
    sent: '2027-04-15T11:00:00+02:00',
    status: 'Actual',
    msgType: 'Alert',
    info: [createInfo('en-GB'), createInfo('it-IT')],
  };
  const warnings = overrides.map((fields) => ({ alert: { ...message, ...fields } }));
  return parseWarnings(Buffer.from(JSON.stringify({ warnings })));
}

describe('parseWarnings', () => {
  it('reads a warning with both texts unchanged', () => {
    expect(parseMessages({})).toMatchObject([
      {
        areaCode: 'IT003',
        level: 'orange',
        phenomenon: 'rain',
        issuedAt: '2027-04-15T09:00:00.000Z',
        text: 'Headline it-IT\n\nALPI\n (DISCLAIMER)',
        englishText: 'Headline en-GB\n\nALPI\n (DISCLAIMER)',
      },
    ]);
  });

  it('ignores a test message', () => {
    expect(parseMessages({ status: 'Test' })).toEqual([]);
  });

  it.each([
    ['a green entry', { info: [createInfo('it-IT', '1; green; Minor')] }, ['orange']],
    ['a duplicate', {}, ['orange']],
    [
      'a cancellation',
      { msgType: 'Cancel', references: REFERENCE_TO_FIRST, info: [{ language: 'it-IT' }] },
      [],
    ],
    [
      'an update',
      {
        msgType: 'Update',
        references: REFERENCE_TO_FIRST,
        info: [createInfo('it-IT', '2; yellow; Moderate')],
      },
      ['yellow'],
    ],
  ])('resolves a warning that is followed by %s', (_description, fields, expectedLevels) => {
    const warnings = parseMessages({}, { identifier: 'second', ...fields });
    expect(warnings.map((warning) => warning.level)).toEqual(expectedLevels);
  });
});

describe('listAlertDates', () => {
  const warning = createAlert({ validTo: toIsoInstant(getTestTime('01:59', 2)) });

  it('ignores the hours between midnight in Italy and midnight UTC', () => {
    expect(listAlertDates(warning, getTestTime('08:00'))).toEqual(['2027-04-15', '2027-04-16']);
  });

  it('returns only the last date during those hours', () => {
    expect(listAlertDates(warning, getTestTime('01:00', 2))).toEqual(['2027-04-16']);
  });
});
