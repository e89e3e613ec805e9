import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Coordinates } from '@copriti/core/places';
import { parse } from 'csv-parse/sync';
import { parseFile } from '../commandLine';
import { getGeoNamesPoint, parseGeoNames } from '../parseGeoNames';

const PASS_FEATURE_CODES = ['PASS', 'GAP', 'SDL'];

export interface Reference extends Coordinates {
  fileName: string;
  kind: string;
  name: string;
  aliases: string[];
  istatCode: string;
  /** The top, for a ski area. */
  elevationM: number | null;
  baseElevationM: number | null;
}

function parseReferenceCsv(content: Buffer, fileName: string): Reference[] {
  return parse<Partial<Record<string, string>>>(content, { bom: true, columns: true }).map((row) => ({
    fileName,
    kind: row.kind ?? '',
    name: row.name ?? '',
    aliases: row.other_name ? [row.other_name] : [],
    istatCode: row.istat_code_2024 || row.istat_code || '',
    lat: Number(row.lat),
    lon: Number(row.lon),
    elevationM: row.elevation_m ? Number(row.elevation_m) : null,
    baseElevationM: row.base_elevation_m ? Number(row.base_elevation_m) : null,
  }));
}

/** Only passes: most have no stated elevation, and the terrain model is too coarse for a summit. */
function parseGeoNamesPasses(content: Buffer, fileName: string): Reference[] {
  return parseGeoNames(content)
    .filter((row) => PASS_FEATURE_CODES.includes(row.featureCode))
    .map((row) => ({
      fileName,
      kind: 'pass',
      name: row.name,
      aliases: row.alternateNames.split(','),
      istatCode: '',
      ...getGeoNamesPoint(row),
      baseElevationM: null,
    }));
}

/** The rows of every CSV file and GeoNames dump (.txt) under `directory`. docs/places.md lists the CSV columns. */
export function readReferences(directory: string): Reference[] {
  const fileNames = readdirSync(directory, { encoding: 'utf8', recursive: true }).filter((fileName) =>
    /\.(csv|txt)$/.test(fileName),
  );
  if (fileNames.length === 0) throw new Error(`${directory} contains no .csv or .txt file.`);
  return fileNames.flatMap((fileName) => {
    const parseContent = fileName.endsWith('.csv') ? parseReferenceCsv : parseGeoNamesPasses;
    return parseFile(path.join(directory, fileName), (content) => parseContent(content, fileName));
  });
}
