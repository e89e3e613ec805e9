// Exports the Android and iOS release bundles, and fails if either contains development or test code.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|server|packages\/core\/src\/testing)\//;

execSync(
  `expo export --platform android --platform ios --source-maps --no-bytecode --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')) as { sources: string[] })
          .sources,
    );

  if (!sources.includes('/index.ts'))
    throw new Error(`The ${platform} source map does not list the entry /index.ts`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from development or test code`);
}
