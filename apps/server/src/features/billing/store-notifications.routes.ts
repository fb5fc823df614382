import { receiptInputSchema } from '@vault/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { handleNotification } from './billing.service';

/** Both stores send a notification again when the reply is an error. */
export function registerStoreNotificationRoute(
  server: HttpServer,
  dependencies: Dependencies,
): void {
  server.post(
    '/v1/billing/notifications/:billingProvider',
    {
      schema: {
        summary: "Receive a store's signed notification",
        params: receiptInputSchema.pick({ billingProvider: true }),
        response: { 200: z.undefined().describe('Processed') },
      },
    },
    async ({ params, body, headers: { authorization } }, reply) => {
      await handleNotification(dependencies, params.billingProvider, { body, authorization });
      return reply.status(200).send();
    },
  );
}
