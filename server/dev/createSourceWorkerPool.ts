import { Piscina } from 'piscina';

/** Runs a worker from its TypeScript source; the production entry runs the built file. */
export function createSourceWorkerPool<Input, Output>(workerName: string): Piscina<Input, Output> {
  return new Piscina({
    filename: new URL(`../src/workers/${workerName}.ts`, import.meta.url).href,
    execArgv: ['--import', new URL('registerTsx.js', import.meta.url).href],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    // A dependency of geotiff throws on import in a thread whose `workerData` is undefined.
    workerData: {},
  });
}
