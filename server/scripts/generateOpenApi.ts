import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { createOpenApiDocument } from '../src/createOpenApiDocument';

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const outputUrl = new URL('../openapi.json', import.meta.url);
const expectedText = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;

if (!values.check) {
  writeFileSync(outputUrl, expectedText);
} else if (readFileSync(outputUrl, 'utf8') !== expectedText) {
  console.error('server/openapi.json is out of date: run `npm run generate:api` in the repository root.');
  process.exitCode = 1;
}
