import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { groupBy } from '@copriti/core/collections';
import { runCommand } from './commandLine';
import { serializeDatabase } from './database/serializeDatabase';
import { buildMunicipalities } from './municipalities/buildMunicipalities';
import { buildSites } from './sites/buildSites';

const OUTPUT_DIRECTORY = new URL('../../assets/data/', import.meta.url);
const VERSION_LENGTH = 12;

await runCommand(async (osmExportPaths) => {
  const municipalities = buildMunicipalities();
  const { sites, skipped } = buildSites(municipalities, osmExportPaths);
  const places = [...municipalities, ...sites];
  const bytes = await serializeDatabase(places);
  const version = createHash('sha256').update(bytes).digest('hex').slice(0, VERSION_LENGTH);
  writeFileSync(new URL('places.db', OUTPUT_DIRECTORY), bytes);
  writeFileSync(new URL('places.version.json', OUTPUT_DIRECTORY), `${JSON.stringify({ version })}\n`);

  for (const [reason, features] of groupBy(skipped, (feature) => feature.reason)) {
    console.warn(`Skipped ${features.length} (first: ${features[0]?.id}): ${reason}`);
  }
  for (const [kind, group] of groupBy(places, (place) => place.kind)) console.log(`${kind}: ${group.length}`);
  console.log(`Wrote places.db (${bytes.length} bytes, version ${version}).`);
});
