// Writes the points from which the server finds a position's region before it has any alert zone.
import { writeFileSync } from 'node:fs';
import { findMinBy } from '@copriti/core/collections';
import { getDistanceKm, type Place, roundPosition } from '@copriti/core/places';
import { openSqlJsDatabase } from '@/test/openSqlJsDatabase';
import { readPlacesDatabaseFile } from '@/test/openTestPlaceCatalog';

const OUTPUT_PATH = 'server/src/alerts/meteoalarm/regionPoints.generated.json';

type RegionPoint = Pick<Place, 'region' | 'lat' | 'lon'>;

/** Hart's condensed nearest neighbour: a subset in which each of `points` is nearest to one of its own region. */
function condensePoints(points: RegionPoint[]): RegionPoint[] {
  const subset: RegionPoint[] = [];
  let previousSize: number;
  do {
    previousSize = subset.length;
    for (const point of points) {
      const nearestPoint = findMinBy(subset, (candidate) => getDistanceKm(point, candidate));
      if (nearestPoint?.region !== point.region && !subset.includes(point)) subset.push(point);
    }
  } while (subset.length > previousSize);
  return subset;
}

async function buildRegionPoints(): Promise<void> {
  const database = await openSqlJsDatabase(readPlacesDatabaseFile());
  const places = await database.getAllAsync<RegionPoint>(
    "SELECT region, lat, lon FROM places WHERE kind = 'municipality' ORDER BY id",
    [],
  );
  const points = condensePoints(places.map((place) => ({ ...place, ...roundPosition(place) })));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(points)}\n`);
  console.log(`Wrote ${points.length} points to ${OUTPUT_PATH}.`);
}

void buildRegionPoints();
