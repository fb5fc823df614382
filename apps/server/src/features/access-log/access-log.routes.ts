import { accessEventPageSchema, pageQuerySchema } from '@vault/domain';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { idParamsSchema } from '../../http/validation';
import { getSession } from '../auth/require-session';
import { getLink } from '../links/links.repository';
import { assertFeature, getEntitlement } from '../users/entitlement';
import { getAccessEventPage } from './access-log.repository';

export function registerAccessLogRoutes(
  server: HttpServer,
  { clock, database }: Dependencies,
): void {
  server.get(
    '/v1/links/:id/events',
    {
      schema: {
        summary: "Read a link's access log, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: accessEventPageSchema },
      },
    },
    async (request) => {
      const { user } = getSession(request);
      const link = await getLink(database, user.id, request.params.id);
      assertFeature(getEntitlement(user, clock.getNow()).tier, 'accessLog');
      return getAccessEventPage(database, link.id, request.query.cursor);
    },
  );
}
