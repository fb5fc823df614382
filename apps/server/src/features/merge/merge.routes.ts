import { mergeRequestSchema } from '@vault/domain';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import type { RateLimit } from '../../http/rate-limiter';
import { pdfResponse, sendPdfBytes } from '../../http/send-pdf';
import { getSession } from '../auth/require-session';
import { findDocumentCountError } from './merge-limits';
import { mergeDocuments } from './merge.service';

const MERGES_PER_USER: RateLimit = { name: 'mergesPerUser', maxCount: 30, windowSeconds: 600 };

export function registerMergeRoute(server: HttpServer, dependencies: Dependencies): void {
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
      const { documentIds, maxSizeBytes } = request.body;
      const countError = findDocumentCountError(documentIds.length);
      if (countError) throw countError;

      await dependencies.rateLimiter.consumeLimit(MERGES_PER_USER, user.id);
      const merged = await mergeDocuments(dependencies, user, documentIds, maxSizeBytes ?? null);
      return sendPdfBytes(reply, user.displayName ?? '', merged.bytes);
    },
  );
}
