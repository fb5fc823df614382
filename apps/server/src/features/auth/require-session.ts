import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { HttpServer } from '../../http/http-server';
import { verifyAccessToken } from './access-tokens';
import { findSession, type Session } from './sessions.repository';

/** Reads the session on every request in `scope`, so that ending it takes effect at once. */
export function requireSession(
  scope: HttpServer,
  { database, clock, keyring }: Dependencies,
): void {
  scope.decorateRequest('session', null);

  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });

  scope.addHook('onRequest', async (request) => {
    const accessToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const claims = await verifyAccessToken(keyring.accessTokenKey, accessToken, clock.getNow());
    const session = await findSession(database, claims);
    if (!session) throw new ApiError('unauthorized', 'The session has ended');
    request.setDecorator('session', session);
  });
}

/** Throws for a route outside the scope of `requireSession`. */
export function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>('session');
}
