import { setTimeout } from 'node:timers/promises';
import type { WorkerRequest } from '../../src/pdf/worker-protocol';
import { openParentChannel } from '../../src/pdf/worker/parent-channel';
import { startWatchdog } from '../../src/pdf/worker/watchdog';

// A child process for the pool's tests. The password of an `unlock` task selects its behaviour.

const retainedBuffers: Buffer[] = [];
const watchdog = startWatchdog();
const { requests, sendMessage } = openParentChannel();
for await (const request of requests) await handleRequest(request);

async function handleRequest({ task, maxMemoryBytes }: WorkerRequest): Promise<void> {
  watchdog.setMemoryLimit(maxMemoryBytes);
  sendMessage({ type: 'progress' });
  const command = task.type === 'unlock' ? task.password : 'reportProgressForever';
  if (command === 'blockEventLoop') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  if (command === 'reportProgressFor3Seconds') await reportProgress(3000);
  if (command === 'reportProgressForever') await reportProgress(Infinity);
  if (command === 'retain400Mebibytes') {
    retainedBuffers.push(Buffer.alloc(400 * 1024 * 1024, 1));
    await reportProgress(1000);
  }

  const state = { pid: process.pid, variableNames: Object.keys(process.env) };
  const rssBytes = command === 'reportHighRss' ? maxMemoryBytes : 0;
  sendMessage({ type: 'result', result: Buffer.from(JSON.stringify(state)), rssBytes });
}

async function reportProgress(durationMs: number): Promise<void> {
  const intervalMs = 100;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
    await setTimeout(intervalMs);
    sendMessage({ type: 'progress' });
  }
}
