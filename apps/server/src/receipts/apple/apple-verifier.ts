import { Environment } from '@apple/app-store-server-library';
import { findPlanByProductId, type Clock } from '@vault/domain';
import { z } from 'zod';
import { parseInput } from '../../http/validation';
import type { PurchaseReference, ReceiptVerifier, VerifiedPurchase } from '../receipt-verifier';
import type { AppleSettings } from '../store-settings';
import type { StoreUrls } from '../store-urls';
import { createAppStoreApi, type TransactionReference } from './app-store-api';
import { fetchLifetimeState, fetchSubscriptionState } from './apple-purchase';
import { createSignedDataDecoder } from './signed-data';

// Transaction ids are unique only within one environment.
const SANDBOX_ID_PREFIX = 'sandbox:';

const notificationBodySchema = z.object({ signedPayload: z.string() });

export function createAppleVerifier(
  settings: AppleSettings,
  urls: StoreUrls,
  clock: Clock,
): ReceiptVerifier {
  const api = createAppStoreApi(settings, urls, clock);
  const decoder = createSignedDataDecoder(settings);

  async function fetchPurchase({
    purchaseId,
    plan,
  }: PurchaseReference): Promise<VerifiedPurchase | null> {
    const verifiedAt = clock.getNow();
    const fetchState = plan === 'lifetime' ? fetchLifetimeState : fetchSubscriptionState;
    const state = await fetchState(api, decoder, parsePurchaseId(purchaseId));
    if (!state) return null;
    return {
      ...state,
      purchaseId,
      verifiedAt,
      replacedPurchaseId: null,
      needsAcknowledgement: false,
    };
  }

  async function verifyTransaction(jws: string): Promise<VerifiedPurchase | null> {
    const { originalTransactionId, productId, environment } = await decoder.decodeTransaction(jws);
    const plan = findPlanByProductId(productId ?? '');
    if (!plan || !originalTransactionId) return null;
    const prefix = environment === Environment.SANDBOX ? SANDBOX_ID_PREFIX : '';
    return fetchPurchase({ purchaseId: prefix + originalTransactionId, plan });
  }

  return {
    fetchPurchase,
    verifyReceipt: ({ receipt }) => verifyTransaction(receipt),
    async verifyNotification({ body }) {
      const { signedPayload } = parseInput(notificationBodySchema, body);
      const { data } = await decoder.decodeNotification(signedPayload);
      return data?.signedTransactionInfo ? verifyTransaction(data.signedTransactionInfo) : null;
    },
    // The App Store has no acknowledgement; the app finishes the transaction.
    acknowledgePurchase: () => Promise.resolve(),
  };
}

function parsePurchaseId(purchaseId: string): TransactionReference {
  return {
    originalTransactionId: purchaseId.replace(SANDBOX_ID_PREFIX, ''),
    isSandbox: purchaseId.startsWith(SANDBOX_ID_PREFIX),
  };
}
