import { Status } from '@apple/app-store-server-library';
import type { Clock } from '@vault/domain';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { parseStoreResponse, sendStoreRequest, type StoreResponse } from '../store-request';
import type { AppleSettings } from '../store-settings';
import type { StoreUrls } from '../store-urls';

const BEARER_TOKEN_LIFETIME_MS = 5 * 60_000;

const transactionInfoSchema = z.object({ signedTransactionInfo: z.string() });
const subscriptionStatusSchema = transactionInfoSchema.extend({
  originalTransactionId: z.string(),
  status: z.enum(Status),
  signedRenewalInfo: z.string(),
});
const subscriptionGroupsSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionStatusSchema) })),
});

export interface TransactionReference {
  originalTransactionId: string;
  isSandbox: boolean;
}

export type AppStoreApi = ReturnType<typeof createAppStoreApi>;

/**
 * The library's own client has neither a timeout nor a configurable URL. Every id here comes from
 * data that Apple signed, so a 404 is a delay at Apple and is retryable like any other failure.
 */
export function createAppStoreApi(settings: AppleSettings, urls: StoreUrls, clock: Clock) {
  async function sendRequest(
    collection: 'transactions' | 'subscriptions',
    { originalTransactionId, isSandbox }: TransactionReference,
  ): Promise<StoreResponse> {
    const origin = isSandbox ? urls.appleSandboxApi : urls.appleProductionApi;
    const url = `${origin}/inApps/v1/${collection}/${encodeURIComponent(originalTransactionId)}`;
    const authorization = `Bearer ${await signBearerToken(settings, clock.getNow())}`;
    return sendStoreRequest(url, { headers: { authorization } });
  }

  return {
    async fetchTransactionInfo(reference: TransactionReference) {
      const response = await sendRequest('transactions', reference);
      return parseStoreResponse(transactionInfoSchema, response);
    },
    async fetchSubscriptionStatus(reference: TransactionReference) {
      const response = await sendRequest('subscriptions', reference);
      return parseStoreResponse(subscriptionGroupsSchema, response)
        .data.flatMap((group) => group.lastTransactions)
        .find((status) => status.originalTransactionId === reference.originalTransactionId);
    },
  };
}

function signBearerToken(settings: AppleSettings, now: Date): Promise<string> {
  return new SignJWT({ bid: settings.APP_STORE_BUNDLE_ID })
    .setProtectedHeader({ alg: 'ES256', typ: 'JWT', kid: settings.APP_STORE_KEY_ID })
    .setIssuer(settings.APP_STORE_ISSUER_ID)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + BEARER_TOKEN_LIFETIME_MS))
    .sign(settings.APP_STORE_PRIVATE_KEY);
}
