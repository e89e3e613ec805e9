import { fileURLToPath } from 'node:url';
import type { PlaceRecord } from '../PlaceRecord';
import { parseFile } from '../commandLine';
import { locateSite, MAX_MUNICIPALITY_DISTANCE_KM } from './locateSite';
import { parseOsmExport, type SkippedFeature } from './parseOsmExport';
import { parseSitesCsv } from './parseSitesCsv';
import { removeDuplicates } from './removeDuplicates';
import type { Site } from './types';

const TOO_FAR_REASON = `more than ${MAX_MUNICIPALITY_DISTANCE_KM} km from every municipality`;

export function readListedSites(): Site[] {
  return parseFile(fileURLToPath(new URL('../sites.csv', import.meta.url)), parseSitesCsv);
}

/** The sites of sites.csv, where a fault is an error, and of the OpenStreetMap exports, where it skips the feature. */
export function buildSites(
  municipalities: PlaceRecord[],
  osmExportPaths: string[],
): { sites: PlaceRecord[]; skipped: SkippedFeature[] } {
  const listedSites = readListedSites();
  const sites = listedSites.map((site) => {
    const record = locateSite(site, municipalities);
    if (!record) throw new Error(`sites.csv: ${site.id} at ${site.lat}, ${site.lon} is ${TOO_FAR_REASON}.`);
    return record;
  });

  const osmExports = osmExportPaths.map((exportPath) => parseFile(exportPath, parseOsmExport));
  const importedSites = osmExports.flatMap((osmExport) => osmExport.sites);
  const skipped = osmExports.flatMap((osmExport) => osmExport.skipped);
  for (const site of removeDuplicates(importedSites, listedSites)) {
    const record = locateSite(site, municipalities);
    if (record) sites.push(record);
    else skipped.push({ id: site.id, reason: TOO_FAR_REASON });
  }
  return { sites, skipped };
}
