import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { pdfResponse, sendPdfStream } from '../../http/send-pdf';
import { createNotFoundError } from '../../http/api-error';
import { idParamsSchema } from '../../http/validation';
import { getSession } from '../auth/require-session';
import { getDocument } from '../documents/documents.repository';
import { getOriginalKey } from './file-keys';
import { ensureTemplate } from './templates.service';

export function registerDownloadRoutes(server: HttpServer, dependencies: Dependencies): void {
  const { database, encryptedFiles } = dependencies;

  server.get(
    '/v1/documents/:id/file',
    { schema: { summary: 'Download the original', params: idParamsSchema, response: pdfResponse } },
    async (request, reply) => {
      const { user } = getSession(request);
      const document = await getDocument(database, user.id, request.params.id);
      if (document.fileSha256 === null) throw createNotFoundError('stored file', document.id);
      const original = await encryptedFiles.openFile(user, getOriginalKey(document));
      return sendPdfStream(reply, document.title, original);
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
      const document = await getDocument(database, user.id, request.params.id);
      const template = await ensureTemplate(dependencies, user, document);
      return sendPdfStream(
        reply,
        document.title,
        await encryptedFiles.openFile(user, template.key),
      );
    },
  );
}
