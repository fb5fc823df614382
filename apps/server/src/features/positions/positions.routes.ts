import { positionInputSchema, positionPatchSchema } from '@vault/domain';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import type { RateLimit } from '../../http/rate-limiter';
import { idParamsSchema } from '../../http/validation';
import { getSession } from '../auth/require-session';
import { mutationRouteSchema, replyToMutation } from '../sync/mutation-reply';
import { deletePosition } from './positions.repository';
import { patchPosition, savePosition } from './positions.service';

/** The timeline is unlimited, so only its growth per day is bounded. */
const POSITIONS_PER_USER: RateLimit = {
  name: 'positionsPerUser',
  maxCount: 2500,
  windowSeconds: 86_400,
};

const routeSchema = { ...mutationRouteSchema, params: idParamsSchema };

export function registerPositionRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.put(
    '/v1/positions/:id',
    {
      schema: {
        ...routeSchema,
        summary: 'Create or replace a position',
        body: positionInputSchema,
      },
    },
    async (request, reply) => {
      await dependencies.rateLimiter.consumeLimit(POSITIONS_PER_USER, getSession(request).user.id);
      return replyToMutation(dependencies, reply, (context) =>
        savePosition(context, request.params.id, request.body),
      );
    },
  );

  server.patch(
    '/v1/positions/:id',
    { schema: { ...routeSchema, summary: 'Change a position', body: positionPatchSchema } },
    ({ params, body }, reply) =>
      replyToMutation(dependencies, reply, (context) => patchPosition(context, params.id, body)),
  );

  server.delete(
    '/v1/positions/:id',
    { schema: { ...routeSchema, summary: 'Delete a position and keep its documents' } },
    ({ params }, reply) =>
      replyToMutation(dependencies, reply, ({ transaction, user }) =>
        deletePosition(transaction, user.id, params.id),
      ),
  );
}
