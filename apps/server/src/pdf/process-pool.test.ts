import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import { TEST_POOL_OPTIONS } from '../../test/pdf/test-pool';
import type { PdfProcessor } from './pdf-processor';
import { createPdfProcessPool } from './process-pool';

const FAKE_WORKER_URL = new URL('../../test/pdf/fake-worker.ts', import.meta.url);
const CRASHING_PARENT_PATH = fileURLToPath(
  new URL('../../test/pdf/crashing-parent.ts', import.meta.url),
);
const UNAVAILABLE_ERROR = { code: 'service_unavailable', details: { retryAfterSeconds: 5 } };
const MEBIBYTE = 1024 * 1024;

const workerStateSchema = z.object({ pid: z.number(), variableNames: z.array(z.string()) });

function createPool(overrides: Partial<typeof TEST_POOL_OPTIONS> = {}): PdfProcessor {
  const pool = createPdfProcessPool({
    ...TEST_POOL_OPTIONS,
    workerUrl: FAKE_WORKER_URL,
    ...overrides,
  });
  onTestFinished(() => pool.close());
  return pool;
}

async function runCommand(pool: PdfProcessor, command: string) {
  const result = await pool.unlockPdf(new Uint8Array(), command);
  return workerStateSchema.parse(JSON.parse(Buffer.from(result).toString()));
}

describe('limits', () => {
  it('rejects a task that exceeds timeoutMs as too complex', async () => {
    const pool = createPool({ timeoutMs: 100 });

    await expect(runCommand(pool, 'blockEventLoop')).rejects.toMatchObject({
      code: 'pdf_too_complex',
    });
  });

  it('replaces the process of a task that timed out', async () => {
    const pool = createPool({ timeoutMs: 2000 });
    const { pid } = await runCommand(pool, 'getState');
    await Promise.allSettled([runCommand(pool, 'blockEventLoop')]);

    expect((await runCommand(pool, 'getState')).pid).not.toBe(pid);
  });

  it('lets a task outlast timeoutMs while it reports progress', async () => {
    const pool = createPool({ timeoutMs: 2000 });

    await expect(runCommand(pool, 'reportProgressFor3Seconds')).resolves.toHaveProperty('pid');
  });

  it('rejects only the task that exceeds maxMemoryBytes', async () => {
    const pool = createPool({ maxMemoryBytes: 400 * MEBIBYTE });

    const results = await Promise.allSettled([
      runCommand(pool, 'retain400Mebibytes'),
      runCommand(pool, 'getState'),
    ]);

    expect(results).toMatchObject([
      { reason: { code: 'pdf_too_complex', message: 'task exceeded maxMemoryBytes 419430400' } },
      { status: 'fulfilled' },
    ]);
  });

  it("retries a task in a new process if an earlier task's memory counted against it", async () => {
    const pool = createPool();
    const { pid } = await runCommand(pool, 'retain400Mebibytes');

    expect((await runCommand(pool, 'retain400Mebibytes')).pid).not.toBe(pid);
  });

  it('rejects as retryable when the queue is full', async () => {
    const pool = createPool({ maxQueueLength: 1 });

    const results = await Promise.allSettled([1, 2, 3].map(() => runCommand(pool, 'getState')));

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { status: 'fulfilled' },
      { reason: UNAVAILABLE_ERROR },
    ]);
  });

  it('keeps one process free of merges', async () => {
    const pool = createPool({ processCount: 2 });
    void Promise.allSettled([pool.mergePdfs([], null), pool.mergePdfs([], null)]);
    await runCommand(pool, 'getState');

    await expect(runCommand(pool, 'getState')).resolves.toHaveProperty('pid');
  });
});

describe('child processes', () => {
  it('reuses a process', async () => {
    const pool = createPool();
    const { pid } = await runCommand(pool, 'getState');

    expect((await runCommand(pool, 'getState')).pid).toBe(pid);
  });

  it('replaces a process whose RSS stays high after a task', async () => {
    const pool = createPool();
    const { pid } = await runCommand(pool, 'reportHighRss');

    expect((await runCommand(pool, 'getState')).pid).not.toBe(pid);
  });

  it("does not pass on the parent's environment", async () => {
    vi.stubEnv('PARENT_SECRET', 'secret');
    onTestFinished(() => void vi.unstubAllEnvs());

    const { variableNames } = await runCommand(createPool(), 'getState');

    expect(variableNames).not.toContain('PARENT_SECRET');
  });

  it.each(['SIGKILL', 'SIGTERM'])('rejects as retryable after an external %s', async (signal) => {
    const pool = createPool();
    const { pid } = await runCommand(pool, 'getState');
    const result = runCommand(pool, 'blockEventLoop');

    process.kill(pid, signal);

    await expect(result).rejects.toMatchObject(UNAVAILABLE_ERROR);
  });

  it('replaces a process that was killed while idle', async () => {
    const pool = createPool();
    const { pid } = await runCommand(pool, 'getState');
    process.kill(pid, 'SIGKILL');
    await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), 30_000);

    expect((await runCommand(pool, 'getState')).pid).not.toBe(pid);
  });

  it('rejects running and queued tasks as retryable when the pool closes', async () => {
    const pool = createPool();
    const results = Promise.allSettled([1, 2].map(() => runCommand(pool, 'blockEventLoop')));
    await new Promise(setImmediate);

    await pool.close();

    expect(await results).toMatchObject([
      { reason: UNAVAILABLE_ERROR },
      { reason: UNAVAILABLE_ERROR },
    ]);
  });

  it.each([
    ['a blocked', 'blockEventLoop'],
    ['an idle', 'getState'],
  ])('ends %s process without output when its parent is killed', async (_name, command) => {
    const parentArguments = [...TEST_POOL_OPTIONS.execArgv, CRASHING_PARENT_PATH, command];

    // The worker inherits the parent's stderr pipe, so this settles only after both have exited.
    await expect(promisify(execFile)(process.execPath, parentArguments)).rejects.toMatchObject({
      signal: 'SIGKILL',
      stderr: '',
    });
  });
});
