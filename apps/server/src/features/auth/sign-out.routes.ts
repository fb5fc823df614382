import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { noContentResponse } from '../../http/validation';
import { getSession } from './require-session';
import { deleteOtherSessions, deleteSession } from './sessions.repository';

export function registerSignOutRoutes(server: HttpServer, { database }: Dependencies): void {
  server.delete(
    '/v1/auth/sessions/current',
    { schema: { summary: 'Sign out', response: noContentResponse } },
    async (request, reply) => {
      await deleteSession(database, getSession(request).id);
      return reply.status(204).send();
    },
  );

  server.delete(
    '/v1/auth/sessions/others',
    { schema: { summary: 'Sign out all other phones', response: noContentResponse } },
    async (request, reply) => {
      await deleteOtherSessions(database, getSession(request));
      return reply.status(204).send();
    },
  );
}
