import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** The real server on a MySQL database of its own, with the controls of its dev entry. */
export async function startDevServer() {
  const child = fork('dev/e2eMain.ts', {
    cwd: path.join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
  });
  const exitPromise = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exitPromise]);
  if (typeof url !== 'string') throw new Error(`The dev server exited with code ${child.exitCode}`);

  async function postControl(route: string, body: object = {}) {
    const response = await fetch(`${url}/dev/${route}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`POST /dev/${route} answered ${response.status}: ${await response.text()}`);
  }

  return {
    url,
    startScenario: (name: string) => postControl('scenario', { name }),
    /** The app adopts the new time when the page reloads. */
    advanceClock: (advanceMinutes: number) => postControl('clock', { advanceMinutes }),
    setFault: (standInName: string, fault: string) => postControl('fault', { standInName, fault }),
    runJobs: () => postControl('jobs'),
    listRequestUrls: async (standInName: string): Promise<string[]> =>
      (await fetch(`${url}/dev/requests/${standInName}`)).json(),
    listPushes: async (): Promise<unknown[]> => (await fetch(`${url}/dev/pushes`)).json(),
    async stop() {
      child.disconnect();
      await exitPromise;
    },
  };
}
