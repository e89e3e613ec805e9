import { findMinBy } from '@copriti/core/collections';
import { getDistanceKm } from '@copriti/core/places';
import type { PlaceRecord } from '../PlaceRecord';
import type { Site } from './types';

/** Linosa and Montecristo, the land farthest from any town centre, are within this distance. */
export const MAX_MUNICIPALITY_DISTANCE_KM = 50;

type Municipality = Pick<PlaceRecord, 'lat' | 'lon' | 'province' | 'region' | 'landmass'>;

function listSecondaryNames({ kind, name, massif }: Site): string[] {
  // People type "Monte" before peaks whose name lacks it, such as Etna.
  const prefixedNames = kind === 'peak' && !name.startsWith('Monte ') ? [`Monte ${name}`] : [];
  return massif ? [...prefixedNames, massif] : prefixedNames;
}

/** Gives `site` the province, region and landmass of the nearest municipality. `undefined` when none is near. */
export function locateSite(site: Site, municipalities: Municipality[]): PlaceRecord | undefined {
  const nearby = municipalities.filter(
    (municipality) => getDistanceKm(site, municipality) <= MAX_MUNICIPALITY_DISTANCE_KM,
  );
  const nearest = findMinBy(nearby, (municipality) => getDistanceKm(site, municipality));
  if (!nearest) return undefined;
  const { province, region, landmass } = nearest;
  return {
    ...site,
    province,
    region,
    landmass,
    population: null,
    isProvincialCapital: false,
    secondaryNames: listSecondaryNames(site),
  };
}
