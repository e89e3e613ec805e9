import type { Landmass, Place } from '@copriti/core/places';

/** A place as the builder holds it: a row of `places`, and the names that find it. */
export interface PlaceRecord extends Place {
  population: number | null;
  isProvincialCapital: boolean;
  landmass: Landmass;
  massif: string | null;
  isRoadPass: boolean;
  /** Other names of the place itself. They rank like `name`. */
  aliases: string[];
  /** Names of a municipality's villages or of a site's massif. They rank after every name and alias. */
  secondaryNames: string[];
}
