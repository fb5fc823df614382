import { linkInputSchema, linkPatchSchema, linkSchema } from '@vault/domain';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import type { RateLimit } from '../../http/rate-limiter';
import { idParamsSchema } from '../../http/validation';
import { getSession } from '../auth/require-session';
import { createLink, patchLink, withdrawLink } from './links.service';

/** Links are unlimited on the paid tier, so only their growth per day is bounded. */
const LINKS_PER_USER: RateLimit = { name: 'linksPerUser', maxCount: 1000, windowSeconds: 86_400 };

export function registerLinkRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.post(
    '/v1/links',
    { schema: { summary: 'Create a link', body: linkInputSchema, response: { 201: linkSchema } } },
    async (request, reply) => {
      const { user } = getSession(request);
      await dependencies.rateLimiter.consumeLimit(LINKS_PER_USER, user.id);
      const link = await createLink(dependencies, user.id, request.body);
      return reply.status(201).send(link);
    },
  );

  server.patch(
    '/v1/links/:id',
    {
      schema: {
        summary: 'Change or extend a link',
        params: idParamsSchema,
        body: linkPatchSchema,
        response: { 200: linkSchema },
      },
    },
    (request) =>
      patchLink(dependencies, getSession(request).user.id, request.params.id, request.body),
  );

  server.post(
    '/v1/links/:id/withdraw',
    {
      schema: {
        summary: 'Withdraw a link for good',
        params: idParamsSchema,
        response: { 200: linkSchema },
      },
    },
    (request) => withdrawLink(dependencies, getSession(request).user.id, request.params.id),
  );
}
