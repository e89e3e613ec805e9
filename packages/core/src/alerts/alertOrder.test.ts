import { createAlert, getTestTime } from '../testing';
import { toIsoInstant } from '../time';
import { listUnexpiredAlerts } from './alertOrder';

describe('listUnexpiredAlerts', () => {
  it('sorts by level, then by start', () => {
    const expected = [
      createAlert(),
      createAlert({ validFrom: toIsoInstant(getTestTime('12:00')) }),
      createAlert({ level: 'yellow' }),
    ];
    expect(listUnexpiredAlerts([...expected].reverse(), getTestTime('08:00'))).toEqual(expected);
  });

  it('drops an alert at validTo', () => {
    expect(listUnexpiredAlerts([createAlert()], getTestTime('18:00'))).toEqual([]);
  });
});
