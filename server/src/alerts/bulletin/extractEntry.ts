import { promisify } from 'node:util';
import { type AsyncUnzipOptions, unzip, type UnzipFileInfo, type Unzipped } from 'fflate';

/** The largest entry, the shapefile, has about 3 MB. fflate never allocates more than an entry's declared size. */
const MAX_ENTRY_BYTES = 32 * 1024 * 1024;

const unzipAsync = promisify<Uint8Array, AsyncUnzipOptions, Unzipped>(unzip);

/** Inflates only the first entry that matches `namePattern`, a large one in a separate thread. */
export async function extractEntry(
  archive: Uint8Array,
  namePattern: RegExp,
): Promise<{ name: string; content: Uint8Array }> {
  let matchCount = 0;
  function isFirstMatch({ name, originalSize }: UnzipFileInfo): boolean {
    if (!namePattern.test(name)) return false;
    if (originalSize > MAX_ENTRY_BYTES) {
      throw new Error(`Archive entry of ${originalSize} bytes exceeds MAX_ENTRY_BYTES (${MAX_ENTRY_BYTES})`);
    }
    matchCount++;
    return matchCount === 1;
  }

  const [entry] = Object.entries(await unzipAsync(archive, { filter: isFirstMatch }));
  if (!entry) throw new Error(`Archive has no entry that matches ${namePattern}`);
  const [name, content] = entry;
  return { name, content };
}
