import { statSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContext } from '@playwright/test';

export const PREVIEW_URL = 'http://copriti.localhost';
const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');

/**
 * Serves the exported preview and the scenario's clock by interception. Like a phone's bundle and clock,
 * they stay available while `context` is offline.
 */
export async function servePreview(context: BrowserContext, serverUrl: string) {
  await context.route(`${PREVIEW_URL}/**`, (route) => {
    const filePath = path.join(
      PREVIEW_DIRECTORY,
      decodeURIComponent(new URL(route.request().url()).pathname),
    );
    const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
    return route.fulfill({ path: isFile ? filePath : path.join(PREVIEW_DIRECTORY, 'index.html') });
  });
  await context.route(`${serverUrl}/dev/state`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
}
