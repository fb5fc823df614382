import { receiptInputSchema } from '@vault/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getClientNetwork } from '../../http/client-network';
import type { HttpServer } from '../../http/http-server';
import type { RateLimit } from '../../http/rate-limiter';
import { handleNotification } from './billing.service';

const NOTIFICATIONS_PER_IP: RateLimit = {
  name: 'notificationsPerIp',
  maxCount: 1200,
  windowSeconds: 60,
};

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
    async ({ ip, params, body, headers: { authorization } }, reply) => {
      await dependencies.rateLimiter.consumeLimit(NOTIFICATIONS_PER_IP, getClientNetwork({ ip }));
      await handleNotification(dependencies, params.billingProvider, { body, authorization });
      return reply.status(200).send();
    },
  );
}
