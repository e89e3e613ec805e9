import { readFileSync } from 'node:fs';

/** Reads a data file that a pinned package redistributes. `packagePath` starts with the package's name. */
export function readPackageFile(packagePath: string, encoding: BufferEncoding): string {
  return readFileSync(new URL(`../node_modules/${packagePath}`, import.meta.url), encoding);
}
