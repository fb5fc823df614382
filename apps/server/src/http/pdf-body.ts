import { setImmediate } from 'node:timers/promises';
import { MAX_FILE_SIZE_BYTES, PDF_MIME_TYPE } from '@vault/domain';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error';
import type { ConcurrencyLimit, ConcurrencyLimiter } from '../concurrency/concurrency-limiter';
import type { HttpServer } from './http-server';
import type { MemoryBudget } from '../concurrency/memory-budget';

/** The body of a queued request stays unread, so it takes no memory. */
const PDF_BODIES_PER_USER: ConcurrencyLimit = { name: 'pdfBodiesPerUser', maxCount: 4 };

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
  request: FastifyRequest,
  userId: string,
  operation: (pdf: Buffer) => Promise<Result>,
): Promise<Result> {
  const maxSizeBytes = Number(request.headers['content-length'] ?? MAX_FILE_SIZE_BYTES);
  assertFileSize(maxSizeBytes);
  return limiters.concurrencyLimiter.runWithLimit(PDF_BODIES_PER_USER, userId, () =>
    limiters.memoryBudget.runWithTransferReservation(maxSizeBytes, async () =>
      operation(await readPdfBody(request, maxSizeBytes)),
    ),
  );
}

/** Copies each chunk on arrival, because one copy of 25 MB would block the event loop. */
async function readPdfBody(request: FastifyRequest, maxSizeBytes: number): Promise<Buffer> {
  // Destroying the request would close the socket before the client gets the 413.
  const body: AsyncIterable<Buffer> = request.raw.iterator({ destroyOnReturn: false });
  const pdf = Buffer.alloc(maxSizeBytes);
  let sizeBytes = 0;
  try {
    for await (const chunk of body) {
      assertFileSize(sizeBytes + chunk.length);
      sizeBytes += chunk.copy(pdf, sizeBytes);
      // Otherwise a fast socket delivers 2 MB in each turn of the event loop.
      await setImmediate();
    }
  } catch (error) {
    request.raw.resume();
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_request', `The request body ended after ${sizeBytes} bytes`);
  }
  return pdf.subarray(0, sizeBytes);
}
