import { spawn, type ChildProcess } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { dirname, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTemporaryStorage } from './temporary-storage';

const DEV_ENTRY_ARGUMENTS = ['--import', 'tsx', 'dev/main.ts'];
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;
const MIN_PORT = 20_000;
const MIN_EPHEMERAL_PORT = 32_768;

interface ServerProcessOptions {
  /** Relative to apps/server. The default runs the dev entry point. */
  nodeArguments?: string[];
  /** Overrides the test settings. */
  environment?: Record<string, string>;
}

export interface ServerProcess {
  url: string;
  databaseUrl: string;
  storageDirectory: string;
  childProcess: ChildProcess;
  /** Stops the process, and deletes its database and files. */
  stop: () => Promise<void>;
}

/** Starts the API on a free loopback port, with a temporary database and storage directory. */
export async function startServerProcess(
  options: ServerProcessOptions = {},
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const { databaseUrl, storageDirectory, deleteStorage } = await createTemporaryStorage();
  const childProcess = spawn(process.execPath, options.nodeArguments ?? DEV_ENTRY_ARGUMENTS, {
    cwd: getServerDirectory(),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      PORT: String(port),
      PUBLIC_URL: url,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      S3_ENDPOINT: '',
      RATE_LIMIT_MULTIPLIER: '1000',
      PDF_PROCESS_COUNT: '1',
      LOG_LEVEL: 'error',
      ...options.environment,
    },
  });
  const exit = once(childProcess, 'exit');
  createInterface(childProcess.stdout).on('line', printLogEntry);

  async function stopServer(): Promise<void> {
    childProcess.kill();
    await exit;
    await deleteStorage();
  }

  try {
    await waitUntilHealthy(url, childProcess);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { url, databaseUrl, storageDirectory, childProcess, stop: stopServer };
}

/** Jest loads this file as CommonJS and Playwright as ESM: neither path global suits both. */
function getServerDirectory(): string {
  return dirname(createRequire(resolve('package.json')).resolve('@vault/server/package.json'));
}

/** Prints the API's JSON log, but not the dev entry point's line for every e-mail. */
function printLogEntry(line: string): void {
  if (line.startsWith('{')) console.log(line);
}

/** Stays below the ephemeral range, in which any socket can take a port before the API listens. */
export async function findFreePort(): Promise<number> {
  const port = randomInt(MIN_PORT, MIN_EPHEMERAL_PORT);
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return findFreePort();
  }
  await once(server.close(), 'close');
  return port;
}

export async function waitUntilHealthy(url: string, childProcess: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const exitStatus = childProcess.exitCode ?? childProcess.signalCode;
    if (exitStatus !== null) throw new Error(`The API exited with ${exitStatus} during start-up`);
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url}/health did not return 200 within ${STARTUP_TIMEOUT_MS} ms`);
}
