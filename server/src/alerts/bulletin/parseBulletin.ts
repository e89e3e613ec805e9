import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { open as openShapefile } from 'shapefile';
import { z } from 'zod';
import { createZone, type Zone } from '../zones';
import { extractEntry } from './extractEntry';
import { type CapBulletin, parseCap } from './parseCap';

export const CAP_ENTRY_PATTERN = /^Cap_(\d{8}_\d{4})\.xml$/;

const zonePropertiesSchema = z.object({ Zona_all: z.string(), Nome_zona: z.string() });

export interface Bulletin extends CapBulletin {
  /** The prefix of the bulletin's other files. It looks like a date, but need not be a graded day. */
  fileId: string;
  zones: Zone[];
}

async function parseZones(archive: Uint8Array): Promise<Zone[]> {
  const shapes = await extractEntry(archive, /_today\.shp$/);
  const table = await extractEntry(archive, /_today\.dbf$/);
  const source = await openShapefile(shapes.content, table.content);

  const zones: Zone[] = [];
  for (let result = await source.read(); !result.done; result = await source.read()) {
    const { Zona_all: code, Nome_zona: name } = zonePropertiesSchema.parse(result.value.properties);
    zones.push(createZone(code, name, result.value.geometry));
    await yieldToEventLoop();
  }
  if (zones.length === 0) throw new Error('Bulletin shapefile has no zones');
  return zones;
}

/** Parses `latest_all.zip`. */
export async function parseBulletin(archive: Uint8Array): Promise<Bulletin> {
  const cap = await extractEntry(archive, CAP_ENTRY_PATTERN);
  return {
    ...parseCap(cap.content),
    fileId: cap.name.replace(CAP_ENTRY_PATTERN, '$1'),
    zones: await parseZones(archive),
  };
}
