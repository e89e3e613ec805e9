import type { AlertLocation } from '@copriti/core/alerts';
import { normalizeSearchText } from '@copriti/core/places';
import { z } from 'zod';
import { parseJsonBody } from '../../upstream/parseJsonBody';
import { getBoundsDistanceKm, type Zone } from '../zones';

/** More than the extent of Roma, and less than the distance between two municipalities with the same name. */
const MAX_ZONE_DISTANCE_KM = 50;
/** What some bulletins have in place of every accented letter. U+FFFD normalises like "?". */
const ACCENT_SUBSTITUTES = ['?', 'è'];

const zoneSchema = z.object({
  properties: z.object({ 'Nome zona': z.string(), Comuni: z.array(z.string()).nullish() }),
});
const topologySchema = z.object({
  objects: z.record(z.string(), z.object({ geometries: z.array(zoneSchema) })),
});

/** Zone names by normalised municipality name. The TopoJSON has no codes for either. */
export type MunicipalityIndex = Map<string, string[]>;

function normalizeName(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}

export function parseMunicipalityIndex(topologyFile: Buffer): MunicipalityIndex {
  const { objects } = parseJsonBody(topologySchema, topologyFile);
  const index: MunicipalityIndex = new Map();
  for (const { properties } of Object.values(objects).flatMap((object) => object.geometries)) {
    // A bilingual entry reads "Bolzano/Bozen".
    const names = (properties.Comuni ?? []).flatMap((entry) => entry.split('/'));
    for (const key of names.map(normalizeName))
      index.set(key, [...(index.get(key) ?? []), properties['Nome zona']]);
  }
  if (index.size === 0) throw new Error('Bulletin TopoJSON has no "Comuni" lists');
  return index;
}

/** The zones near `location` that list its municipality. */
export function listMunicipalityZones(
  zones: Zone[],
  index: MunicipalityIndex,
  location: AlertLocation,
): Zone[] {
  const { municipality } = location;
  if (!municipality) return [];
  const damagedNames = ACCENT_SUBSTITUTES.map((character) => municipality.replace(/\P{ASCII}/gu, character));
  const spellings = [municipality, ...damagedNames];
  const zoneNames = new Set(spellings.flatMap((spelling) => index.get(normalizeName(spelling)) ?? []));
  return zones.filter(
    (zone) => zoneNames.has(zone.name) && getBoundsDistanceKm(zone, location) <= MAX_ZONE_DISTANCE_KM,
  );
}
