import { cpSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/**/workers/*.ts', 'migrations/*.ts'],
  outbase: '.',
  outdir: 'dist',
  bundle: true,
  packages: 'external',
  // The core package is TypeScript source, so it is inlined instead of left external.
  alias: { '@copriti/core': '../packages/core/src' },
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'warning',
});
cpSync('src/accuracy/page/resources', 'dist/src/resources', { recursive: true });
