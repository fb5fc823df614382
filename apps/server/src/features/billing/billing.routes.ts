import { entitlementSchema, receiptInputSchema } from '@vault/domain';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/http-server';
import { getSession } from '../auth/require-session';
import { redeemReceipt } from './billing.service';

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
    (request) => redeemReceipt(dependencies, getSession(request).user.id, request.body),
  );
}
