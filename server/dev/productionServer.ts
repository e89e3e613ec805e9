import { type ChildProcess, execFile, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { z } from 'zod';
import type { Environment } from '../src/config';
import { runServerStatement } from './devDatabase';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '..');

const startLogSchema = z.object({ address: z.object({ port: z.int() }) });

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends SIGTERM and resolves to the exit code. */
  stopProcess: () => Promise<number | null>;
}

/** Builds `dist/`, and creates and migrates the database with it. */
export async function prepareProductionBuild(databaseUrl: string): Promise<void> {
  await runServerStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ??');
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, DATABASE_URL: databaseUrl } };
  for (const script of ['build', 'migrate']) await promisify(execFile)('npm', ['run', script], options);
}

async function readPort({ stdout }: ChildProcess): Promise<number> {
  for await (const line of stdout ? createInterface(stdout) : []) {
    const startLog = startLogSchema.safeParse(JSON.parse(line)).data;
    if (startLog) return startLog.address.port;
  }
  throw new Error('The server exited before it logged its address');
}

/** Runs the production entry, or another that logs its address alike, on a free loopback port. */
export async function startServerProcess(
  environment: Environment,
  { entryPath = 'dist/src/main.js', execArgv = [] as string[] } = {},
): Promise<ServerProcess> {
  const child = fork(entryPath, {
    cwd: SERVER_DIRECTORY,
    env: { ...environment, LISTEN_HOST: '127.0.0.1', PORT: '0' },
    execArgv: ['--enable-source-maps', ...execArgv],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exitEvent = once(child, 'exit');
  const port = await readPort(child);
  // A full pipe would block the server.
  child.stdout?.removeAllListeners('data').resume();

  return {
    url: `http://127.0.0.1:${port}`,
    child,
    async stopProcess() {
      child.kill('SIGTERM');
      await exitEvent;
      return child.exitCode;
    },
  };
}
