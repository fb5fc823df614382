import { certTypeCodeSchema, certTypeInputSchema } from '@vault/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { mutationRouteSchema, replyToMutation } from '../sync/mutation-reply';
import { deleteCertType } from './cert-types.repository';
import { saveCertType } from './cert-types.service';

const routeSchema = { ...mutationRouteSchema, params: z.object({ code: certTypeCodeSchema }) };

export function registerCertTypeRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.put(
    '/v1/cert-types/:code',
    {
      schema: {
        ...routeSchema,
        summary: 'Add or change a certificate type',
        body: certTypeInputSchema,
      },
    },
    ({ params, body }, reply) =>
      replyToMutation(dependencies, reply, (context) =>
        saveCertType(context, { code: params.code, ...body }),
      ),
  );

  server.delete(
    '/v1/cert-types/:code',
    { schema: { ...routeSchema, summary: "Delete the user's own type, or reset a default one" } },
    ({ params }, reply) =>
      replyToMutation(dependencies, reply, ({ transaction, user }) =>
        deleteCertType(transaction, user.id, params.code),
      ),
  );
}
