import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { pdfResponse, sendPdfStream } from '../../http/send-pdf';
import { idParamsSchema } from '../../http/validation';
import { getSession } from '../auth/require-session';
import { openOriginal, openRedactedCopy } from './downloads.service';

export function registerDownloadRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.get(
    '/v1/documents/:id/file',
    { schema: { summary: 'Download the original', params: idParamsSchema, response: pdfResponse } },
    async (request, reply) => {
      const { user } = getSession(request);
      const { title, pdf } = await openOriginal(dependencies, user, request.params.id);
      return sendPdfStream(reply, title, pdf);
    },
  );

  server.get(
    '/v1/documents/:id/redacted-file',
    {
      schema: {
        summary: 'Download the sanitised copy, with redactions applied',
        params: idParamsSchema,
        response: pdfResponse,
      },
    },
    async (request, reply) => {
      const { user } = getSession(request);
      const { title, pdf } = await openRedactedCopy(dependencies, user, request.params.id);
      return sendPdfStream(reply, title, pdf);
    },
  );
}
