import { mergeRequestSchema } from '@vault/domain';
import type { ConcurrencyLimit } from '../../concurrency/concurrency-limiter';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import type { RateLimit } from '../../http/rate-limiter';
import { pdfResponse, sendPdfBytes } from '../../http/send-pdf';
import { getSession } from '../auth/require-session';
import { findDocumentCountError } from './merge-limits';
import { mergeDocuments } from './merge.service';

const MERGES_PER_USER: RateLimit = { name: 'mergesPerUser', maxCount: 30, windowSeconds: 600 };
/** Keeps one account's unread responses from filling the memory budget. */
const MERGE_REQUESTS_PER_USER: ConcurrencyLimit = { name: 'mergeRequestsPerUser', maxCount: 2 };

export function registerMergeRoute(server: HttpServer, dependencies: Dependencies): void {
  const { concurrencyLimiter, memoryBudget, rateLimiter } = dependencies;
  server.post(
    '/v1/documents/merge',
    {
      schema: {
        summary: 'Join the redacted copies of documents into one PDF',
        body: mergeRequestSchema,
        response: pdfResponse,
      },
    },
    async (request, reply) => {
      const { user } = getSession(request);
      const { documentIds, maxSizeBytes = null } = request.body;
      const countError = findDocumentCountError(documentIds.length);
      if (countError) throw countError;

      await rateLimiter.consumeLimit(MERGES_PER_USER, user.id);
      await concurrencyLimiter.runWithLimit(MERGE_REQUESTS_PER_USER, user.id, async () => {
        const { bytes } = await mergeDocuments(dependencies, user, documentIds, maxSizeBytes);
        await memoryBudget.runWithTransferReservation(bytes.length, () =>
          sendPdfBytes(reply, user.displayName ?? '', bytes),
        );
      });
    },
  );
}
