import { IncomingMessage } from 'node:http';
import { Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createConcurrencyLimiter } from '../concurrency/concurrency-limiter';
import { createMemoryBudget } from '../concurrency/memory-budget';
import { runWithPdfBody } from './pdf-body';

const MEBIBYTE = 2 ** 20;

let limiters: Parameters<typeof runWithPdfBody>[0];
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  limiters = {
    concurrencyLimiter: createConcurrencyLimiter(),
    memoryBudget: createMemoryBudget(400 * MEBIBYTE),
  };
});
afterEach(() => vi.useRealTimers());

/** `outcome` resolves to the size of the received body, or to the error. */
async function startUpload(userId: string, sizeBytes: number) {
  const request = new IncomingMessage(new Socket());
  request.headers = { 'content-length': String(sizeBytes) };
  const outcome = runWithPdfBody(limiters, request, userId, (pdf) =>
    Promise.resolve(pdf.length),
  ).catch((error: unknown) => error);
  await setImmediate();
  return { request, outcome };
}

async function sendUpload(userId: string, sizeBytes: number): Promise<unknown> {
  const { request, outcome } = await startUpload(userId, sizeBytes);
  request.push(Buffer.alloc(sizeBytes));
  request.push(null);
  return outcome;
}

it('receives 25 MiB while three other accounts each stall four uploads of that size', async () => {
  for (const userId of ['a', 'b', 'c']) {
    await Promise.all(Array.from({ length: 4 }, () => startUpload(userId, 25 * MEBIBYTE)));
  }

  expect(await sendUpload('d', 25 * MEBIBYTE)).toBe(26_214_400);
});

it('receives 4 MiB while the same account stalls a larger upload', async () => {
  await startUpload('a', 25 * MEBIBYTE);

  expect(await sendUpload('a', 4 * MEBIBYTE)).toBe(4_194_304);
});

it('receives two concurrent large uploads of one account', async () => {
  const uploads = [sendUpload('a', 5 * MEBIBYTE), sendUpload('a', 5 * MEBIBYTE)];

  expect(await Promise.all(uploads)).toEqual([5_242_880, 5_242_880]);
});

it('closes the connection after 60 seconds without a byte', async () => {
  const { request } = await startUpload('a', 1000);

  vi.advanceTimersByTime(60_000);

  expect(request.socket.destroyed).toBe(true);
});

it('releases the reservation after 60 seconds without a byte', async () => {
  const { outcome } = await startUpload('a', 1000);

  vi.advanceTimersByTime(60_000);
  await outcome;

  expect(limiters.memoryBudget.getReservedBytes()).toBe(0);
});

it('receives a body that arrives at one byte every 59 seconds', async () => {
  const { request, outcome } = await startUpload('a', 3);

  for (const byte of 'PDF') {
    vi.advanceTimersByTime(59_000);
    request.push(byte);
    while (request.readableLength > 0 && !request.destroyed) await setImmediate();
  }
  request.push(null);

  expect(await outcome).toBe(3);
});
