import { linkSchema } from '@vault/domain';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies';
import type { HttpServer } from '../../../http/http-server';
import { idParamsSchema } from '../../../http/validation';
import { getSession } from '../../auth/require-session';
import { toLinkRecord } from '../../links/link-record';
import { getLink } from '../../links/links.repository';
import type { RecipientDependencies } from '../recipient-dependencies';
import { getVisitAttempt, type LinkRoute } from './authorize-visit';
import { setVisitorCookie, signOwnerPreview, verifyVisitor } from './visitor-cookie';

const PREVIEW_LIFETIME_MS = 30 * 60_000;

const previewQuerySchema = z.object({ grant: z.string() }).catch({ grant: '' });

/** Needs the owner's session. */
export function registerPreviewUrlRoute(server: HttpServer, dependencies: Dependencies): void {
  const { clock, database, keyring } = dependencies;

  server.post(
    '/v1/links/:id/preview',
    {
      schema: {
        summary: 'Create a URL that opens a link for 30 minutes, without its PIN and unlogged',
        params: idParamsSchema,
        response: { 200: linkSchema.pick({ url: true }) },
      },
    },
    async (request) => {
      const { user } = getSession(request);
      const link = await getLink(database, user.id, request.params.id);
      const grant = signOwnerPreview(keyring, link, clock.getNow().getTime() + PREVIEW_LIFETIME_MS);
      return { url: `${toLinkRecord(dependencies, user, link).url}/preview?grant=${grant}` };
    },
  );
}

/** Moves the grant into the cookie, so that an owner who copies the address shares no grant. */
export function registerPreviewRoute(
  server: HttpServer,
  dependencies: RecipientDependencies,
): void {
  const { config, keyring } = dependencies;

  server.get<LinkRoute>('/s/:token/preview', async (request, reply) => {
    const { link, linkPath, now } = await getVisitAttempt(dependencies, request);
    const { grant } = previewQuerySchema.parse(request.query);
    if (verifyVisitor(keyring, link, grant, now).isOwnerPreview) {
      setVisitorCookie(reply, config, linkPath, grant);
    }
    return reply.redirect(linkPath, 303);
  });
}
