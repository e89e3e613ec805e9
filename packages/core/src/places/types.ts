export interface Coordinates {
  lat: number;
  lon: number;
}

export interface ForecastPoint extends Coordinates {
  elevationM: number;
}

export const PLACE_KINDS = ['municipality', 'hut', 'pass', 'peak', 'skiArea', 'current'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** The `id` of the follow-me entry, whose `kind` is `current` and whose `name` is the nearest municipality's. */
export const CURRENT_PLACE_ID = 'current';

export interface Place extends ForecastPoint {
  /** The ISTAT code for a municipality. */
  id: string;
  kind: PlaceKind;
  name: string;
  /** The two-letter abbreviation, such as `BO`. */
  province: string;
  region: string;
}
