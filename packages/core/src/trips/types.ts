import type { SummaryDay } from '../forecast';
import type { Place } from '../places';

/** `car` searches towns, `motorbike` road passes. */
export const TRIP_MODES = ['car', 'motorbike'] as const;
export type TripMode = (typeof TRIP_MODES)[number];

export interface TripCandidate {
  place: Place;
  /** Empty when the server has no summary for `place`. */
  days: readonly SummaryDay[];
}

export interface TripSearch {
  start: Place;
  mode: TripMode;
  /** The search area's places on the landmass of `start`, including those out of driving range. */
  candidates: readonly TripCandidate[];
}

export interface Destination {
  place: Place;
  day: SummaryDay;
  score: number;
  drivingMinutes: number;
}
