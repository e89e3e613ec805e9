import { readFileSync } from 'node:fs';
import path from 'node:path';

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Prefixes an error of `parseContent` with `filePath`. */
export function parseFile<Result>(filePath: string, parseContent: (content: Buffer) => Result): Result {
  try {
    return parseContent(readFileSync(filePath));
  } catch (error) {
    throw new Error(`${filePath}: ${getErrorMessage(error)}`, { cause: error });
  }
}

/** Passes the arguments as absolute paths, and prints a failure without its stack. */
export async function runCommand(command: (paths: string[]) => Promise<void> | void): Promise<void> {
  // npm changes to the package's directory, and keeps the caller's in INIT_CWD.
  const paths = process.argv.slice(2).map((argument) => path.resolve(process.env.INIT_CWD ?? '', argument));
  try {
    await command(paths);
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  }
}
