import { type Coordinates, isTown, type Place, roundPosition } from '../places';

export interface AlertLocation extends Coordinates {
  /** Adds the nearby zones that list this municipality. */
  municipality?: string;
}

/** The banner and the push share this, so that they resolve a place to the same zones. */
export function getAlertLocation(place: Pick<Place, 'kind' | 'name' | 'lat' | 'lon'>): AlertLocation {
  return { ...roundPosition(place), ...(isTown(place) && { municipality: place.name }) };
}
