import { createForecast, createOuting, getTestTime, HOUR_PRESETS } from '../testing';
import { getRomeHour } from '../time';
import { getTimeline, type TimelineStatus } from './timeline';
import type { Outing } from './types';

const { storm, rain } = HOUR_PRESETS;

describe('timeline', () => {
  function listHours(outing: Outing, status: TimelineStatus) {
    return getTimeline(outing)
      .filter((hour) => hour.status === status)
      .map((hour) => getRomeHour(hour.time));
  }

  it.each<[TimelineStatus, number[]]>([
    ['suitable', [8, 10, 11, 12]],
    ['wet', [9]],
    ['margin', [13]],
    ['dangerous', [14, 15]],
    ['unavailable', [6, 7, 16, 17, 18, 19]],
  ])('of a storm day marks as %s the hours %j', (status, expected) => {
    const outing = createOuting('08:00', [
      [9, 9, rain],
      [14, 15, storm],
    ]);
    expect(listHours(outing, status)).toEqual(expected);
  });

  it('has no suitable hour on a day with dangerous wind', () => {
    expect(listHours(createOuting('08:00', [[12, 12, { gustKmh: 60 }]]), 'suitable')).toEqual([]);
  });

  it('has no suitable hour in an old forecast', () => {
    const forecast = createForecast({ fetchedAt: getTestTime('08:00', -1) });
    expect(listHours(createOuting('08:00', [], { forecast }), 'suitable')).toEqual([]);
  });
});
