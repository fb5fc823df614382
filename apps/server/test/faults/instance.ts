import type { ChildProcess } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Environment } from '../../src/config';
import { findFreePort, spawnServer, stopProcess } from '../spawn-server';
import { BUILD_DIRECTORY } from './global-setup';
import type { InstanceFault } from './instance-main';

export type Instance = Awaited<ReturnType<typeof startInstance>>;

/** Starts an API process on a loopback port that it keeps across restarts. */
export async function startInstance(environment: Environment) {
  const port = await findFreePort();
  const logLines: string[] = [];
  /** The exit code or signal of each process that has ended. */
  const exitStatuses: (number | string | null)[] = [];

  async function startProcess(): Promise<ChildProcess> {
    const child = await spawnServer(port, [path.join(BUILD_DIRECTORY, 'dist/instance.js')], {
      env: environment,
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    child.on('exit', (exitCode, signal) => exitStatuses.push(signal ?? exitCode));
    if (child.stdout) createInterface(child.stdout).on('line', (line) => logLines.push(line));
    return child;
  }

  let childProcess = await startProcess();

  function isRunning(): boolean {
    return childProcess.connected && !childProcess.killed;
  }

  async function killAndRestart(): Promise<void> {
    await stopProcess(childProcess, 'SIGKILL');
    childProcess = await startProcess();
  }

  /** Resolves to `false` if the process ended before the fault took effect. */
  async function injectFault(fault: InstanceFault): Promise<boolean> {
    if (!isRunning()) return false;
    childProcess.send(fault);
    return waitForMessage(childProcess);
  }

  return {
    url: `http://127.0.0.1:${port}`,
    logLines,
    exitStatuses,
    isRunning,
    injectFault,
    killAndRestart,
    stopProcess: (signal: NodeJS.Signals) => stopProcess(childProcess, signal),
  };
}

/** Resolves to `false` if `child` exits first. */
function waitForMessage(child: ChildProcess): Promise<boolean> {
  return new Promise((resolve) => {
    const handleExit = () => resolve(false);
    child.once('exit', handleExit).once('message', () => {
      child.off('exit', handleExit);
      resolve(true);
    });
  });
}
