import { createRequire } from 'node:module';
import { dirname, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { findFreePort, spawnServer, stopProcess } from './spawn-server';
import { createTemporaryStorage } from './temporary-storage';

const DEV_ENTRY_ARGUMENTS = ['--import', 'tsx', 'dev/main.ts'];

export interface ServerProcess {
  url: string;
  databaseUrl: string;
  storageDirectory: string;
  /** Stops the process, and deletes its database and files. */
  stop: () => Promise<void>;
}

/** Starts the API on a free loopback port, with a temporary database and storage directory. */
export async function startServerProcess(): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const { databaseUrl, storageDirectory, deleteStorage } = await createTemporaryStorage();
  const childProcess = await spawnServer(port, DEV_ENTRY_ARGUMENTS, {
    cwd: getServerDirectory(),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      PUBLIC_URL: url,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      S3_ENDPOINT: '',
      RATE_LIMIT_MULTIPLIER: '1000',
      PDF_PROCESS_COUNT: '1',
      LOG_LEVEL: 'error',
    },
  }).catch(async (error: unknown) => {
    await deleteStorage();
    throw error;
  });
  if (childProcess.stdout) createInterface(childProcess.stdout).on('line', printLogEntry);

  async function stopServer(): Promise<void> {
    await stopProcess(childProcess, 'SIGTERM');
    await deleteStorage();
  }
  return { url, databaseUrl, storageDirectory, stop: stopServer };
}

/** Jest loads this file as CommonJS and Playwright as ESM: neither path global suits both. */
function getServerDirectory(): string {
  return dirname(createRequire(resolve('package.json')).resolve('@vault/server/package.json'));
}

/** Prints the API's JSON log, but not the dev entry point's line for every e-mail. */
function printLogEntry(line: string): void {
  if (line.startsWith('{')) console.log(line);
}
