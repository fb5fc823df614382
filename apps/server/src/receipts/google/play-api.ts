import { PRODUCT_IDS, type Clock } from '@vault/domain';
import { z } from 'zod';
import type { PurchaseReference } from '../receipt-verifier';
import { assertStoreSuccess, parseStoreResponse, sendStoreRequest } from '../store-request';
import type { GoogleSettings } from '../store-settings';
import type { StoreUrls } from '../store-urls';
import { createAccessTokenSource } from './access-token';

// 400 is a malformed or another app's token, and 410 a subscription that expired long ago.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
// A token becomes a path segment, so it must be printable ASCII and must not be a dot segment.
const TOKEN_PATTERN = /^(?!\.+$)[!-~]{1,2000}$/;

const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

// The states are plain strings because Google adds new ones.
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountSchema.optional(),
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountSchema.optional() })
    .optional(),
});

const productSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.string() }),
  acknowledgementState: z.string().optional(),
  productLineItem: z.array(
    z.object({
      productId: z.string(),
      productOfferDetails: z.object({ refundableQuantity: z.number().optional() }).optional(),
    }),
  ),
  obfuscatedExternalAccountId: z.string().optional(),
});

export type SubscriptionPurchase = z.infer<typeof subscriptionSchema>;
export type ProductPurchase = z.infer<typeof productSchema>;

/** A client of the Google Play Developer API. A read resolves to `null` for an unknown token. */
export function createPlayApi(settings: GoogleSettings, urls: StoreUrls, clock: Clock) {
  const getAccessToken = createAccessTokenSource(settings, urls.googleAccessToken, clock);
  const purchasesUrl = `${urls.googleApi}/androidpublisher/v3/applications/${settings.GOOGLE_PLAY_PACKAGE_NAME}/purchases`;

  async function sendRequest(method: 'GET' | 'POST', path: string) {
    const authorization = `Bearer ${await getAccessToken()}`;
    return sendStoreRequest(`${purchasesUrl}/${path}`, { method, headers: { authorization } });
  }

  async function fetchResource<Body>(collection: string, schema: z.ZodType<Body>, token: string) {
    if (!TOKEN_PATTERN.test(token)) return null;
    const response = await sendRequest('GET', `${collection}/tokens/${encodeURIComponent(token)}`);
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
    return parseStoreResponse(schema, response);
  }

  return {
    fetchSubscription: (token: string) =>
      fetchResource('subscriptionsv2', subscriptionSchema, token),
    fetchProduct: (token: string) => fetchResource('productsv2', productSchema, token),
    async acknowledgePurchase({ purchaseId, plan }: PurchaseReference): Promise<void> {
      const collection = plan === 'lifetime' ? 'products' : 'subscriptions';
      const path = `${collection}/${PRODUCT_IDS[plan]}/tokens/${encodeURIComponent(purchaseId)}`;
      assertStoreSuccess(await sendRequest('POST', `${path}:acknowledge`));
    },
  };
}
