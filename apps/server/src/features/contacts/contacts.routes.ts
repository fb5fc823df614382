import { contactPageSchema, idSchema, pageQuerySchema } from '@vault/domain';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { idParamsSchema, noContentResponse } from '../../http/validation';
import { getSession } from '../auth/require-session';
import { getLink } from '../links/links.repository';
import { assertFeature, getEntitlement } from '../users/entitlement';
import { deleteContact, getContactPage } from './contacts.repository';

export function registerContactRoutes(server: HttpServer, { clock, database }: Dependencies): void {
  server.get(
    '/v1/links/:id/contacts',
    {
      schema: {
        summary: "List a fair link's contacts, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: contactPageSchema },
      },
    },
    async (request) => {
      const { user } = getSession(request);
      const link = await getLink(database, user.id, request.params.id);
      assertFeature(getEntitlement(user, clock.getNow()).tier, 'fairMode');
      return getContactPage(database, link.id, request.query.cursor);
    },
  );

  server.delete(
    '/v1/links/:id/contacts/:contactId',
    {
      schema: {
        summary: 'Delete a contact, on any tier',
        params: idParamsSchema.extend({ contactId: idSchema }),
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      const link = await getLink(database, getSession(request).user.id, request.params.id);
      await deleteContact(database, link.id, request.params.contactId);
      return reply.status(204).send();
    },
  );
}
