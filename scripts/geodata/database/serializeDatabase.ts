import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import type { PlaceRecord } from '../PlaceRecord';
import { listSearchNames } from './searchNames';

/** The bytes of the SQLite file. They depend on the content of `places`, not on its order. */
export async function serializeDatabase(places: PlaceRecord[]): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  database.exec(readFileSync(new URL('schema.sql', import.meta.url), 'utf8'));
  database.exec('BEGIN');
  for (const place of [...places].sort((first, second) => (first.id < second.id ? -1 : 1))) {
    database.run('INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)', [
      place.id,
      place.kind,
      place.name,
      place.province,
      place.region,
      place.lat,
      place.lon,
      place.elevationM,
      place.population,
      Number(place.isProvincialCapital),
      place.landmass,
      place.massif,
      Number(place.isRoadPass),
    ]);
    for (const { compact, words, keywords, isSecondary } of listSearchNames(place)) {
      database.run('INSERT INTO place_names VALUES (?, ?, ?, ?, ?)', [
        place.id,
        compact,
        ` ${words}`,
        keywords,
        Number(isSecondary),
      ]);
    }
  }
  database.exec('COMMIT; ANALYZE; VACUUM');
  return database.export();
}
