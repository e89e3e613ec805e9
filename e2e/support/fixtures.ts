import { test as baseTest, expect } from '@playwright/test';
import type { DevOptions } from '@/dev/devOptions';
import type { Settings } from '@/services/settings/settings';
import { PLACE_IDS } from '@/test/placeIds';
import { type DevServer, startDevServer } from './devServer';
import { PREVIEW_URL, servePreview } from './servePreview';

interface OpenAppOptions extends Omit<DevOptions, 'apiUrl' | 'seed'> {
  scenario?: string;
  path?: string;
  placeIds?: string[];
  settings?: Partial<Settings>;
  /** Starts at onboarding, with nothing stored. */
  isFreshInstall?: boolean;
}

interface Fixtures {
  openApp: (options?: OpenAppOptions) => Promise<void>;
}

export { expect };

export const test = baseTest.extend<Fixtures, { server: DevServer }>({
  server: [
    async ({ browserName: _browserName }, provide) => {
      const server = await startDevServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async openApp({ context, page, server }, provide) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await servePreview(context, server.url);

    await provide(async (options = {}) => {
      const {
        scenario = 'default',
        path = '/',
        placeIds = [PLACE_IDS.bologna],
        settings = {},
        isFreshInstall,
        ...deviceOptions
      } = options;
      const copritiDevOptions: DevOptions = {
        ...deviceOptions,
        apiUrl: server.url,
        seed: isFreshInstall ? undefined : { placeIds, settings },
      };
      await server.startScenario(scenario);
      await page.addInitScript((globals) => Object.assign(globalThis, globals), { copritiDevOptions });
      await page.goto(PREVIEW_URL + path);
    });
    expect(pageErrors).toEqual([]);
  },
});
