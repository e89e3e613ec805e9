import { sumBy } from '../collections';
import { type CalendarDate, countDaysBetween } from '../time';

const EPOCH_DATE: CalendarDate = '1970-01-01';

/** Increases by 1 each day, so that consecutive dates never select the same variant. */
export function getVariantIndex(date: CalendarDate, placeId: string): number {
  return countDaysBetween(EPOCH_DATE, date) + sumBy([...placeId], (character) => character.charCodeAt(0));
}
