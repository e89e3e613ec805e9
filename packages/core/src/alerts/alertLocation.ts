import { type Coordinates, type Place, roundPosition } from '../places';

export interface AlertLocation extends Coordinates {
  /** Adds the nearby zones that list this municipality. */
  municipality?: string;
}

/** A device's position is rounded. A catalog place keeps its public coordinates, since zone borders follow ridges. */
export function getAlertLocation({
  kind,
  name,
  lat,
  lon,
}: Pick<Place, 'kind' | 'name' | 'lat' | 'lon'>): AlertLocation {
  if (kind === 'current') return { ...roundPosition({ lat, lon }), municipality: name };
  return kind === 'municipality' ? { lat, lon, municipality: name } : { lat, lon };
}
