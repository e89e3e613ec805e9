import { createForecast, getTestTime } from '../testing';
import { getRomeClockTime } from '../time';
import { findHourRuns } from './hourRuns';
import { getUpcomingHours } from './selectors';

describe('findHourRuns', () => {
  const hours = getUpcomingHours(createForecast().hours, getTestTime('10:00')).slice(0, 5);

  it('ends a run at an hour that fails the predicate', () => {
    const runs = findHourRuns(hours, (hour) => hour !== hours[2]);
    expect(runs.map((run) => getRomeClockTime(run.end))).toEqual(['12:00', '15:00']);
  });

  it('ends a run at an absent hour', () => {
    expect(findHourRuns(hours.toSpliced(1, 1), () => true).map((run) => run.hours.length)).toEqual([1, 3]);
  });
});
