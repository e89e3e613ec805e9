// Exports the release bundles, and fails if one contains development or test code or exceeds a size limit.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|server|packages\/core\/src\/testing)\//;
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 6;
const MAX_ASSETS_MB = 8;
/** hermes-compiler ships no binary for Linux on Arm. */
const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readOutputJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')) as Content;
}

function checkSources(platform: string, bundlePath: string): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/index.ts'))
    throw new Error(`The ${platform} source map does not list the entry /index.ts`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from development or test code`);
}

function checkSize(label: string, filePaths: string[], maxSizeMb: number): void {
  const sizes = filePaths.map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size);
  const sizeMb = sizes.reduce((sum, size) => sum + size, 0) / BYTES_PER_MB;
  const message = `${label}: ${sizeMb.toFixed(2)} MB, limit ${maxSizeMb} MB`;
  if (sizeMb > maxSizeMb) throw new Error(message);
  console.log(message);
}

// As in a native release build, the source map takes the debug information out of the bytecode.
const options = `--source-maps --output-dir ${OUTPUT_DIRECTORY} ${HAS_COMPILER ? '' : '--no-bytecode'}`;
execSync(`expo export --platform android --platform ios ${options}`, {
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.invalid' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const assetPaths = assets.map((asset) => asset.path);
  checkSources(platform, bundle);
  if (HAS_COMPILER) checkSize(`${platform} bytecode`, [bundle], MAX_BYTECODE_MB);
  else console.warn(`${platform} bytecode: not measured on ${process.platform} ${process.arch}`);
  checkSize(`${platform} assets`, assetPaths, MAX_ASSETS_MB);
}
