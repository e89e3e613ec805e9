import { SERVICE_AREA } from '@copriti/core/places';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { elevationSchema } from './elevation';
import { type Site, SITE_KINDS } from './types';

type CsvRow = Record<string, string>;

function createDegreesSchema(min: number, max: number): z.ZodType<number, string> {
  const message = `expected decimal degrees from ${min} to ${max}`;
  return z
    .string()
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number(message).min(min, message).max(max, message));
}

const textSchema = z
  .string()
  .normalize()
  .overwrite((text) => text.replace(/\s+/g, ' ').trim())
  .refine((text) => !text.includes('\ufffd'), 'expected UTF-8 text');

const rowSchema = z
  .object({
    id: textSchema.regex(/^[a-z]+(-[a-z0-9]+)+$/, 'expected a slug such as peak-corno-grande'),
    kind: z.enum(SITE_KINDS, `expected one of ${SITE_KINDS.join(', ')}`),
    name: textSchema.min(1, 'expected a name'),
    massif: textSchema,
    lat: createDegreesSchema(SERVICE_AREA.minLat, SERVICE_AREA.maxLat),
    lon: createDegreesSchema(SERVICE_AREA.minLon, SERVICE_AREA.maxLon),
    elevation_m: elevationSchema,
    is_road_pass: textSchema.toLowerCase(),
    aliases: textSchema,
  })
  .refine((row) => (row.kind === 'pass' ? ['yes', 'no'] : ['']).includes(row.is_road_pass), {
    path: ['is_road_pass'],
    error: 'expected yes or no for a pass, and no value for other kinds',
  });

function parseHeader(header: string[]): string[] {
  const columns = header.map((column) => column.toLowerCase());
  const missingColumns = Object.keys(rowSchema.shape).filter((column) => !columns.includes(column));
  if (missingColumns.length > 0)
    throw new Error(`Line 1: the header "${header}" lacks ${missingColumns.join(', ')}.`);
  return columns;
}

function parseRow(row: CsvRow, lineNumber: number): Site {
  const { data, error } = rowSchema.safeParse(row);
  if (error) {
    const details = error.issues.map(({ path, message }) => `${path} is "${row[String(path)]}", ${message}`);
    throw new Error(`Line ${lineNumber}: ${details.join('; ')}.`);
  }
  const { id, kind, name, lat, lon } = data;
  return {
    id,
    kind,
    name,
    lat,
    lon,
    elevationM: data.elevation_m,
    massif: data.massif || null,
    isRoadPass: data.is_road_pass === 'yes',
    aliases: data.aliases.split(/ ?\| ?/).filter(Boolean),
  };
}

/** Throws at the first invalid row, with its line number and value. */
export function parseSitesCsv(content: Buffer | string): Site[] {
  const lineNumbersById = new Map<string, number>();
  const sites = parse<Site, CsvRow>(content, {
    bom: true,
    columns: parseHeader,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record(row, { lines: lineNumber }) {
      const site = parseRow(row, lineNumber);
      const firstLineNumber = lineNumbersById.get(site.id);
      if (firstLineNumber)
        throw new Error(`Line ${lineNumber}: id "${site.id}" is already used on line ${firstLineNumber}.`);
      lineNumbersById.set(site.id, lineNumber);
      return site;
    },
  });
  if (sites.length === 0) throw new Error('The file has no data rows.');
  return sites;
}
