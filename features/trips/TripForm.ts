import type { Place } from '@copriti/core/places';
import type { CalendarDate } from '@copriti/core/time';
import type { TripMode } from '@copriti/core/trips';

/** The inputs of a search. The controls change them, and so do the actions of the empty states. */
export interface TripForm {
  start: Place;
  date: CalendarDate;
  mode: TripMode;
  setStart: (start: Place) => void;
  setDate: (date: CalendarDate) => void;
  setMode: (mode: TripMode) => void;
}
