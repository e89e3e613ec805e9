import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { serializeDatabase } from './database/serializeDatabase';
import { buildMunicipalities } from './municipalities/buildMunicipalities';

const OUTPUT_DIRECTORY = new URL('../../assets/data/', import.meta.url);
const VERSION_LENGTH = 12;

const places = buildMunicipalities();
const bytes = await serializeDatabase(places);
const version = createHash('sha256').update(bytes).digest('hex').slice(0, VERSION_LENGTH);
writeFileSync(new URL('places.db', OUTPUT_DIRECTORY), bytes);
writeFileSync(new URL('places.version.json', OUTPUT_DIRECTORY), `${JSON.stringify({ version })}\n`);
console.log(`Wrote ${places.length} places (${bytes.length} bytes, version ${version}).`);
