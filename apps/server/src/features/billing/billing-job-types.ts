import { z } from 'zod';

const purchasePayloadSchema = z.object({ id: z.uuid() });

export const ACKNOWLEDGE_PURCHASE_JOB = {
  name: 'acknowledgePurchase',
  payloadSchema: purchasePayloadSchema,
};

export const RECHECK_PURCHASE_JOB = {
  name: 'recheckPurchase',
  payloadSchema: purchasePayloadSchema,
};
