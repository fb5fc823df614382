import { snapshotSchema } from '@vault/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { getSession } from '../auth/require-session';
import { readSnapshot } from './snapshot.service';

export function registerSnapshotRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.get(
    '/v1/snapshot',
    {
      schema: {
        summary: 'Read all records of the account',
        headers: z.looseObject({ 'if-none-match': z.string().optional() }),
        response: { 200: snapshotSchema, 304: z.undefined().describe('Unchanged') },
      },
      // Fastify and Node would each scan a string of a megabyte for its length before encoding it.
      onSend: (_request, _reply, payload, done) =>
        done(null, typeof payload === 'string' ? Buffer.from(payload) : payload),
    },
    async (request, reply) => {
      const { user } = getSession(request);
      const { etag, snapshot } = await readSnapshot(
        dependencies,
        user.id,
        request.headers['if-none-match'],
      );
      reply.header('etag', etag);
      return snapshot ? reply.send(snapshot) : reply.status(304).send();
    },
  );
}
