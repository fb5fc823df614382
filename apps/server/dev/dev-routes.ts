import { emailSchema } from '@vault/domain';
import { z } from 'zod';
import type { HttpServer } from '../src/http/http-server';
import type { FakeSmtpServer } from './fake-smtp-server';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export function registerMailRoute(server: HttpServer, smtpServer: FakeSmtpServer): void {
  server.get(
    '/dev/mail',
    { schema: { hide: true, querystring: z.object({ to: emailSchema }) } },
    ({ query }) => smtpServer.getMails(query.to),
  );
}

/** The browser preview has another origin than the API. A phone needs no CORS. */
export function allowPreviewOrigin(server: HttpServer): void {
  server.options('/v1/*', { schema: { hide: true } }, (_request, reply) =>
    reply.status(204).send(),
  );

  server.addHook('onSend', ({ headers }, reply, _payload, done) => {
    if (headers.origin && LOOPBACK_ORIGIN_PATTERN.test(headers.origin)) {
      reply.headers({
        'access-control-allow-origin': headers.origin,
        'access-control-allow-methods': '*',
        'access-control-allow-headers': '*, authorization',
        'access-control-expose-headers': '*',
      });
    }
    done();
  });
}
