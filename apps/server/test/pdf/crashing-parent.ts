import { setImmediate } from 'node:timers/promises';
import { createPdfProcessPool } from '../../src/pdf/process-pool';
import { TEST_POOL_OPTIONS } from './test-pool';

// Sends its argument to the fake worker as a command, and is killed before it reads a reply.

const workerUrl = new URL('./fake-worker.ts', import.meta.url);
const pool = createPdfProcessPool({ ...TEST_POOL_OPTIONS, workerUrl });
await pool.unlockPdf(new Uint8Array(), 'getState');
void pool.unlockPdf(new Uint8Array(), String(process.argv[2]));
await setImmediate();
Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 200);
process.kill(process.pid, 'SIGKILL');
