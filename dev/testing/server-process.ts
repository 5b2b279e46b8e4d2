import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

import type { Environment } from '@reencuentro/backend/config';

import { ApiClient } from './api-client';
import { findFreePort } from './network';
import { waitUntil } from './wait-until';

const STARTUP_TIMEOUT_MS = 60_000;

// The same as in `npm start`.
const NODE_OPTIONS = ['--max-old-space-size=512', '--import', import.meta.resolve('tsx')];

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  anonymous: ApiClient;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a TypeScript entry point outside the repository, so that it reads no `.env` of a developer. */
export function spawnEntryPoint(
  moduleUrl: string,
  settings: Environment,
  commandArguments: string[] = [],
) {
  return spawn(process.execPath, [...NODE_OPTIONS, fileURLToPath(moduleUrl), ...commandArguments], {
    cwd: tmpdir(),
    env: settings as NodeJS.ProcessEnv,
    stdio: ['pipe', 'ignore', 'pipe'],
  });
}

/** Starts the production entry point, which needs the web build, and waits until it is healthy. */
export async function startServerProcess(
  settings: Environment,
  moduleUrl = import.meta.resolve('@reencuentro/backend/main'),
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawnEntryPoint(moduleUrl, { ...settings, PORT: String(port), PUBLIC_URL: url });
  const exit = once(child, 'exit');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const anonymous = new ApiClient(url);
  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`the server exited at start-up: ${errorOutput}`);
    return anonymous.call('GET', '/health').catch(() => false);
  }, STARTUP_TIMEOUT_MS);

  return {
    url,
    pid: child.pid,
    anonymous,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
