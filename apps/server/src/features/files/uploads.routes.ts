import { documentSchema, uploadTicketRequestSchema, uploadTicketSchema } from '@vault/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { deferBodyParsing, runWithPdfBody } from '../../http/pdf-body';
import { registerScope } from '../../http/scope';
import { idParamsSchema } from '../../http/validation';
import { retryOnStaleFile } from '../../storage/stale-file';
import { getSession } from '../auth/require-session';
import { createUploadUrl, redeemUploadTicket } from './upload-tickets.service';
import { storeUpload } from './uploads.service';

export function registerUploadRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.post(
    '/v1/documents/:id/upload-tickets',
    {
      schema: {
        summary: 'Get a single-use upload URL',
        params: idParamsSchema,
        body: uploadTicketRequestSchema,
        response: { 201: uploadTicketSchema },
      },
    },
    async (request, reply) => {
      const { user } = getSession(request);
      const uploadUrl = await createUploadUrl(
        dependencies,
        user.id,
        request.params.id,
        request.body,
      );
      return reply.status(201).send({ uploadUrl });
    },
  );

  registerScope(server, (scope) => {
    deferBodyParsing(scope);
    scope.put(
      '/v1/uploads/:ticket',
      {
        schema: {
          summary: "Store the PDF in the request body as the document's file",
          params: z.object({ ticket: z.string() }),
          response: { 200: documentSchema },
        },
      },
      async (request) => {
        const { user } = getSession(request);
        const ticket = await redeemUploadTicket(dependencies, user.id, request.params.ticket);
        return runWithPdfBody(dependencies, request.raw, user.id, (pdf) =>
          retryOnStaleFile(() => storeUpload(dependencies, user, ticket, pdf)),
        );
      },
    );
  });
}
