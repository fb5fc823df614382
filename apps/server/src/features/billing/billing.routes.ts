import { entitlementSchema, receiptInputSchema } from '@vault/domain';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import type { RateLimit } from '../../http/rate-limiter';
import { getSession } from '../auth/require-session';
import { redeemReceipt } from './billing.service';

const RECEIPTS_PER_USER: RateLimit = { name: 'receiptsPerUser', maxCount: 60, windowSeconds: 600 };

export function registerBillingRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.post(
    '/v1/billing/receipts',
    {
      schema: {
        summary: 'Verify a store receipt',
        body: receiptInputSchema,
        response: { 200: entitlementSchema },
      },
    },
    async (request) => {
      const userId = getSession(request).user.id;
      await dependencies.rateLimiter.consumeLimit(RECEIPTS_PER_USER, userId);
      return redeemReceipt(dependencies, userId, request.body);
    },
  );
}
