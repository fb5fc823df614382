import { z } from 'zod';
import { parseInput } from '../../http/validation';
import { createParsedSchema } from '../parsed-schema';

const VOIDED_ONE_TIME_PRODUCT_TYPE = 2;

const purchaseEventSchema = z.object({ purchaseToken: z.string() });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema.optional(),
  oneTimeProductNotification: purchaseEventSchema.optional(),
  voidedPurchaseNotification: purchaseEventSchema.extend({ productType: z.number() }).optional(),
});
const base64JsonSchema = createParsedSchema(
  (base64): unknown => JSON.parse(Buffer.from(base64, 'base64').toString()),
  'expected JSON in base64',
);
const pushBodySchema = z.object({
  message: z.object({ data: base64JsonSchema.pipe(notificationSchema) }),
});

interface TokenReference {
  purchaseToken: string;
  kind: 'subscription' | 'product' | 'voidedProduct';
}

/** Returns `null` for another app's notification, a test notification and an unknown kind. */
export function findNotifiedPurchase(
  pushBody: unknown,
  packageName: string,
): TokenReference | null {
  const notification = parseInput(pushBodySchema, pushBody).message.data;
  if (notification.packageName !== packageName) return null;

  if (notification.subscriptionNotification) {
    return { ...notification.subscriptionNotification, kind: 'subscription' };
  }
  if (notification.oneTimeProductNotification) {
    return { ...notification.oneTimeProductNotification, kind: 'product' };
  }
  if (notification.voidedPurchaseNotification) {
    const { purchaseToken, productType } = notification.voidedPurchaseNotification;
    const kind = productType === VOIDED_ONE_TIME_PRODUCT_TYPE ? 'voidedProduct' : 'subscription';
    return { purchaseToken, kind };
  }
  return null;
}
