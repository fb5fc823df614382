import type { IncomingMessage } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { MAX_FILE_SIZE_BYTES, PDF_MIME_TYPE } from '@vault/domain';
import { ApiError } from './api-error';
import type { ConcurrencyLimit, ConcurrencyLimiter } from '../concurrency/concurrency-limiter';
import type { HttpServer } from './http-server';
import type { MemoryBudget } from '../concurrency/memory-budget';

/** The body of a queued request stays unread, so it takes no memory. */
const PDF_BODIES_PER_USER: ConcurrencyLimit = { name: 'pdfBodiesPerUser', maxCount: 4 };
/** With both limits, the slow uploads of one account reserve at most 37 MiB of the memory budget. */
const LARGE_PDF_BODIES_PER_USER: ConcurrencyLimit = { name: 'largePdfBodiesPerUser', maxCount: 1 };
const MAX_SMALL_BODY_BYTES = 4 * 2 ** 20;
/** Releases the reservation of a dead connection sooner than the socket's timeout would. */
const BODY_IDLE_TIMEOUT_MS = 60_000;

/** Leaves bodies in `scope` unread, so that a handler can refuse a request before it buffers one. */
export function deferBodyParsing(scope: HttpServer): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, consumes: [PDF_MIME_TYPE] };
  });
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_SIZE_BYTES) return;
  throw new ApiError(
    'file_too_large',
    `sizeBytes ${sizeBytes} exceeds MAX_FILE_SIZE_BYTES ${MAX_FILE_SIZE_BYTES}`,
    { sizeBytes },
  );
}

/** Buffers the body for `operation`, within the limits of the account and of the process. */
export async function runWithPdfBody<Result>(
  limiters: { concurrencyLimiter: ConcurrencyLimiter; memoryBudget: MemoryBudget },
  request: IncomingMessage,
  userId: string,
  operation: (pdf: Buffer) => Promise<Result>,
): Promise<Result> {
  const maxSizeBytes = Number(request.headers['content-length'] ?? MAX_FILE_SIZE_BYTES);
  assertFileSize(maxSizeBytes);

  function processBody(): Promise<Result> {
    return limiters.concurrencyLimiter.runWithLimit(PDF_BODIES_PER_USER, userId, () =>
      limiters.memoryBudget.runWithTransferReservation(maxSizeBytes, async () =>
        operation(await readPdfBody(request, maxSizeBytes)),
      ),
    );
  }
  if (maxSizeBytes <= MAX_SMALL_BODY_BYTES) return processBody();
  return limiters.concurrencyLimiter.runWithLimit(LARGE_PDF_BODIES_PER_USER, userId, processBody);
}

/** Copies each chunk on arrival, because one copy of 25 MB would block the event loop. */
async function readPdfBody(request: IncomingMessage, maxSizeBytes: number): Promise<Buffer> {
  // Destroying the request would close the socket before the client gets the 413.
  const body: AsyncIterable<Buffer> = request.iterator({ destroyOnReturn: false });
  const pdf = Buffer.alloc(maxSizeBytes);
  const idleTimer = setTimeout(() => request.destroy(), BODY_IDLE_TIMEOUT_MS);
  let sizeBytes = 0;
  try {
    for await (const chunk of body) {
      idleTimer.refresh();
      assertFileSize(sizeBytes + chunk.length);
      sizeBytes += chunk.copy(pdf, sizeBytes);
      // Otherwise a fast socket delivers 2 MB in each turn of the event loop.
      await setImmediate();
    }
  } catch (error) {
    request.resume();
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_request', `The request body ended after ${sizeBytes} bytes`);
  } finally {
    clearTimeout(idleTimer);
  }
  return pdf.subarray(0, sizeBytes);
}
