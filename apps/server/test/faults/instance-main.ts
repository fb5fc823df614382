// The server's entry point in the fault tests. It injects the faults that the parent sends over
// IPC, and confirms each with a message.
import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { setTimeout as sleep } from 'node:timers/promises';
import { systemClock } from '@vault/domain';
import { createDevOptions } from '../../dev/dev-options';
import { createApp } from '../../src/app';
import { createDependencies } from '../../src/dependencies';
import { startServer } from '../../src/server';
import { createFaultyFileStore, type StorageFault } from './faulty-file-store';

export type InstanceFault = StorageFault | 'pdfProcessKill';

const pdfProcesses: ChildProcess[] = [];
subscribe('child_process', (message) => {
  pdfProcesses.push((message as { process: ChildProcess }).process);
});

/** The pool replaces a killed idle process only for its next task, so none may be running. */
async function killPdfProcess(): Promise<void> {
  while (!pdfProcesses.some((child) => !child.killed && child.kill('SIGKILL'))) await sleep(20);
}

const options = createDevOptions(process.env, systemClock, process.stdout);
const { fileStore, injectFault } = createFaultyFileStore(options.fileStore);
const pdfWorker = { workerUrl: new URL('pdf-worker.js', import.meta.url), execArgv: [] };
const dependencies = await createDependencies({ ...options, fileStore, pdfWorker });
await startServer(await createApp(dependencies), dependencies);

process.on('message', (fault: InstanceFault) => {
  const injection = fault === 'pdfProcessKill' ? killPdfProcess() : injectFault(fault);
  void injection.then(() => process.send?.('injected'));
});
process.on('disconnect', () => process.exit(1));
