import { Worker } from 'node:worker_threads';
import { MEMORY_LIMIT_SIGNAL } from '../worker-protocol';

const POLL_INTERVAL_MS = 25;

// Inline source, so that the thread needs neither a TypeScript loader nor a bundle of its own.
const THREAD_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  let maxMemoryBytes = Infinity;
  parentPort.on('message', (value) => (maxMemoryBytes = value));
  setInterval(() => {
    if (process.ppid !== workerData.parentPid) process.kill(process.pid, 'SIGKILL');
    if (process.memoryUsage.rss() > maxMemoryBytes) process.kill(process.pid, workerData.signal);
  }, workerData.intervalMs);
`;

interface Watchdog {
  setMemoryLimit: (maxMemoryBytes: number) => void;
}

/**
 * Ends this process when it exceeds the memory limit or its parent exits. It is a thread because
 * parsers block the event loop, and it reads RSS because V8's limits cover neither Buffer nor WASM.
 */
export function startWatchdog(): Watchdog {
  const thread = new Worker(THREAD_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: {
      parentPid: process.ppid,
      signal: MEMORY_LIMIT_SIGNAL,
      intervalMs: POLL_INTERVAL_MS,
    },
  });
  thread.unref();
  return { setMemoryLimit: (maxMemoryBytes) => thread.postMessage(maxMemoryBytes) };
}
