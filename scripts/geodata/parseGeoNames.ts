import type { ForecastPoint } from '@copriti/core/places';
import { parse } from 'csv-parse/sync';

const COLUMNS = [
  'id',
  'name',
  'asciiName',
  'alternateNames',
  'lat',
  'lon',
  'featureClass',
  'featureCode',
  'country',
  'otherCountries',
  'admin1',
  'admin2',
  'admin3',
  'admin4',
  'population',
  'elevation',
  'dem',
  'timeZone',
  'modifiedOn',
] as const;

type GeoNamesRow = Record<(typeof COLUMNS)[number], string>;

export function parseGeoNames(content: Buffer | string): GeoNamesRow[] {
  return parse<GeoNamesRow>(content, { columns: [...COLUMNS], delimiter: '\t', quote: false });
}

export function getGeoNamesPoint(row: GeoNamesRow): ForecastPoint {
  // `dem` comes from a terrain model and is less accurate than a stated elevation.
  return { lat: Number(row.lat), lon: Number(row.lon), elevationM: Number(row.elevation || row.dem) };
}
