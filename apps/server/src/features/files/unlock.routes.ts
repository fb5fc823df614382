import { unescape } from 'node:querystring';
import { PDF_PASSWORD_HEADER } from '@vault/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { deferBodyParsing, runWithPdfBody } from '../../http/pdf-body';
import type { RateLimit } from '../../http/rate-limiter';
import { registerScope } from '../../http/scope';
import { pdfResponse, sendPdfBytes } from '../../http/send-pdf';
import { getSession } from '../auth/require-session';

const UNLOCKS_PER_USER: RateLimit = { name: 'unlocksPerUser', maxCount: 120, windowSeconds: 600 };

export function registerUnlockRoute(server: HttpServer, dependencies: Dependencies): void {
  const { pdfProcessor, rateLimiter } = dependencies;
  registerScope(server, (scope) => {
    deferBodyParsing(scope);
    scope.post(
      '/v1/documents/unlock',
      {
        schema: {
          summary: 'Return the PDF in the request body without its password; nothing is stored',
          headers: z.looseObject({
            [PDF_PASSWORD_HEADER]: z.string().max(2000).describe('Percent-encoded'),
          }),
          response: pdfResponse,
        },
      },
      async (request, reply) => {
        const { user } = getSession(request);
        await rateLimiter.consumeLimit(UNLOCKS_PER_USER, user.id);
        const password = unescape(request.headers[PDF_PASSWORD_HEADER]);
        await runWithPdfBody(dependencies, request.raw, user.id, async (pdf) =>
          sendPdfBytes(reply, 'unlocked', await pdfProcessor.unlockPdf(pdf, password)),
        );
      },
    );
  });
}
