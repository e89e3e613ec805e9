import { sumBy } from '@copriti/core/collections';
import type { Coordinates } from '@copriti/core/places';
import { z } from 'zod';
import { elevationSchema } from './elevation';
import type { Site, SiteKind } from './types';

const KIND_TAGS: [key: string, value: string, kind: SiteKind][] = [
  ['natural', 'peak', 'peak'],
  ['natural', 'volcano', 'peak'],
  ['tourism', 'alpine_hut', 'hut'],
  ['tourism', 'wilderness_hut', 'hut'],
  ['mountain_pass', 'yes', 'pass'],
  ['natural', 'saddle', 'pass'],
  ['landuse', 'winter_sports', 'skiArea'],
];
const NAME_TAGS = ['name:it', 'name', 'alt_name', 'name:de', 'name:en', 'name:es', 'name:fr'];

const featureSchema = z.object({
  properties: z.record(z.string(), z.coerce.string().nullable()),
  geometry: z.object({ coordinates: z.array(z.unknown()).min(1) }),
});
const exportSchema = z.object({ features: z.array(featureSchema) });

export interface SkippedFeature {
  id: string;
  reason: string;
}

/** The mean of the vertices, at whatever depth the geometry's type nests them. */
function getCentre(coordinates: unknown[]): Coordinates {
  if (!coordinates.every(Array.isArray)) return { lat: Number(coordinates[1]), lon: Number(coordinates[0]) };
  const centres = coordinates.map(getCentre);
  return {
    lat: sumBy(centres, ({ lat }) => lat) / centres.length,
    lon: sumBy(centres, ({ lon }) => lon) / centres.length,
  };
}

function parseFeature(
  { properties: tags, geometry }: z.infer<typeof featureSchema>,
  index: number,
): Site | SkippedFeature {
  if (!tags['@id']) return { id: `features[${index}]`, reason: 'no @id' };
  const id = `osm-${tags['@id'].replace('/', '-')}`;
  const kind = KIND_TAGS.find(([key, value]) => tags[key] === value)?.[2];
  if (!kind) return { id, reason: 'not a peak, hut, pass or ski area' };
  const [name, ...aliases] = NAME_TAGS.flatMap((key) => tags[key]?.split(';') ?? []);
  if (!name) return { id, reason: 'no name' };
  if (!tags.ele) return { id, reason: 'no ele' };
  const { data: elevationM, error } = elevationSchema.safeParse(tags.ele);
  if (error) return { id, reason: `ele is "${tags.ele}", ${error.issues[0]?.message}` };
  // The tags of a pass do not say whether a road crosses it.
  return {
    id,
    kind,
    name,
    aliases,
    ...getCentre(geometry.coordinates),
    elevationM,
    massif: null,
    isRoadPass: false,
  };
}

/** Reads the GeoJSON that overpass turbo exports. */
export function parseOsmExport(content: Buffer | string): { sites: Site[]; skipped: SkippedFeature[] } {
  const { data, error } = exportSchema.safeParse(JSON.parse(String(content)));
  if (error)
    throw new Error(
      `Expected a GeoJSON FeatureCollection.\n${z.prettifyError({ issues: error.issues.slice(0, 1) })}`,
    );
  const results = data.features.map(parseFeature);
  return {
    sites: results.filter((result) => 'kind' in result),
    skipped: results.filter((result) => 'reason' in result),
  };
}
