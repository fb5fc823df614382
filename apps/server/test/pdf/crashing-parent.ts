import { setTimeout } from 'node:timers/promises';
import { createPdfProcessPool } from '../../src/pdf/process-pool';
import { TEST_POOL_OPTIONS } from './test-pool';

// Blocks its worker's event loop and ends without closing the pool.

const workerUrl = new URL('./fake-worker.ts', import.meta.url);
const pool = createPdfProcessPool({ ...TEST_POOL_OPTIONS, workerUrl });
await pool.unlockPdf(new Uint8Array(), 'getState');
void pool.unlockPdf(new Uint8Array(), 'blockEventLoop');
await setTimeout(200);
process.kill(process.pid, 'SIGKILL');
