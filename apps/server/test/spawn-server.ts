import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;
const MIN_PORT = 20_000;
const MIN_EPHEMERAL_PORT = 32_768;

/** Runs Node with `port` as PORT, and resolves when `/health` returns 200 there. */
export async function spawnServer(
  port: number,
  nodeArguments: string[],
  options: SpawnOptions,
): Promise<ChildProcess> {
  const env = { ...options.env, PORT: String(port) };
  const childProcess = spawn(process.execPath, nodeArguments, { ...options, env });
  try {
    await waitUntilHealthy(`http://127.0.0.1:${port}`, childProcess);
    return childProcess;
  } catch (error) {
    await stopProcess(childProcess, 'SIGKILL');
    throw error;
  }
}

export async function stopProcess(
  childProcess: ChildProcess,
  signal: NodeJS.Signals,
): Promise<void> {
  if (childProcess.kill(signal)) await once(childProcess, 'exit');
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
