import { codeCredentialsSchema, codeRequestSchema } from '@vault/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import type { RateLimit } from '../../http/rate-limiter';
import { getRequestLocale } from '../../http/request-locale';
import { setDownloadName } from '../../http/send-pdf';
import { noContentResponse } from '../../http/validation';
import { sendCode } from '../auth/one-time-codes';
import { getSession } from '../auth/require-session';
import { deleteAccount } from './deletion.service';
import { changeEmail } from './email-change.service';
import { createExport } from './export.service';
import { assertRecentSignIn } from './recent-sign-in';

const ZIP_MIME_TYPE = 'application/zip';
const EXPORTS_PER_USER: RateLimit = { name: 'exportsPerUser', maxCount: 20, windowSeconds: 3600 };

export function registerAccountRoutes(server: HttpServer, dependencies: Dependencies): void {
  registerEmailChangeRoutes(server, dependencies);
  registerExportRoute(server, dependencies);

  server.delete(
    '/v1/account',
    { schema: { summary: 'Delete the account', response: noContentResponse } },
    async (request, reply) => {
      const session = getSession(request);
      assertRecentSignIn(session, dependencies.clock.getNow());
      await deleteAccount(dependencies, session.user.id);
      return reply.status(204).send();
    },
  );
}

function registerEmailChangeRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.post(
    '/v1/account/email-codes',
    {
      schema: {
        summary: 'Send a one-time code to a new address',
        body: codeRequestSchema,
        response: { 202: z.undefined().describe('Sent') },
      },
    },
    async (request, reply) => {
      assertRecentSignIn(getSession(request), dependencies.clock.getNow());
      await sendCode(dependencies, {
        email: request.body.email,
        purpose: 'emailChange',
        locale: getRequestLocale(request),
        ip: request.ip,
      });
      return reply.status(202).send();
    },
  );

  server.put(
    '/v1/account/email',
    {
      schema: {
        summary: 'Change the sign-in address',
        body: codeCredentialsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      const session = getSession(request);
      assertRecentSignIn(session, dependencies.clock.getNow());
      await changeEmail(dependencies, session.user.id, request.body);
      return reply.status(204).send();
    },
  );
}

function registerExportRoute(server: HttpServer, dependencies: Dependencies): void {
  server.get(
    '/v1/account/export',
    {
      // A HEAD request would decrypt every file and discard it.
      exposeHeadRoute: false,
      schema: {
        summary: 'Download all originals and records',
        response: {
          200: { description: 'The ZIP', content: { [ZIP_MIME_TYPE]: { schema: z.unknown() } } },
        },
      },
    },
    async (request, reply) => {
      const { user } = getSession(request);
      await dependencies.rateLimiter.consumeLimit(EXPORTS_PER_USER, user.id);
      const { stream, sizeBytes } = await createExport(dependencies, user);
      setDownloadName(reply, 'career-vault-export', 'zip');
      return reply.type(ZIP_MIME_TYPE).header('content-length', sizeBytes).send(stream);
    },
  );
}
