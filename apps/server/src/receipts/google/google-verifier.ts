import { PRODUCT_IDS, type Clock } from '@vault/domain';
import type { PurchaseReference, ReceiptVerifier, VerifiedPurchase } from '../receipt-verifier';
import type { GoogleSettings } from '../store-settings';
import type { StoreUrls } from '../store-urls';
import { findNotifiedPurchase } from './developer-notification';
import { REVOKED_LIFETIME_STATE, toLifetimeState, toSubscriptionState } from './google-purchase';
import { createPlayApi } from './play-api';
import { createPushAuthenticator } from './push-authentication';

export function createGoogleVerifier(
  settings: GoogleSettings,
  urls: StoreUrls,
  clock: Clock,
): ReceiptVerifier {
  const api = createPlayApi(settings, urls, clock);
  const authenticatePush = createPushAuthenticator(settings, urls.googlePublicKeys, clock);

  async function fetchSubscription(purchaseId: string): Promise<VerifiedPurchase | null> {
    const verifiedAt = clock.getNow();
    const subscription = await api.fetchSubscription(purchaseId);
    const state = subscription && toSubscriptionState(subscription);
    return state && { ...state, purchaseId, verifiedAt };
  }

  async function fetchLifetime(purchaseId: string): Promise<VerifiedPurchase | null> {
    const verifiedAt = clock.getNow();
    const product = await api.fetchProduct(purchaseId);
    const state = product && toLifetimeState(product);
    return state && { ...state, purchaseId, verifiedAt };
  }

  function fetchPurchase({ purchaseId, plan }: PurchaseReference) {
    return plan === 'lifetime' ? fetchLifetime(purchaseId) : fetchSubscription(purchaseId);
  }

  return {
    fetchPurchase,
    // productId only selects the endpoint. The plan is the one in Google's reply.
    async verifyReceipt({ receipt, productId }) {
      if (productId === PRODUCT_IDS.lifetime) return fetchLifetime(receipt);
      return (await fetchSubscription(receipt)) ?? fetchLifetime(receipt);
    },
    async verifyNotification({ body, authorization }) {
      await authenticatePush(authorization);
      const notified = findNotifiedPurchase(body, settings.GOOGLE_PLAY_PACKAGE_NAME);
      if (!notified) return null;
      const { purchaseToken, kind } = notified;
      if (kind === 'subscription') return fetchSubscription(purchaseToken);
      if (kind === 'product') return fetchLifetime(purchaseToken);
      // A lifetime plan never expires, so a refund must end it even if Google has dropped its token.
      const revoked = {
        ...REVOKED_LIFETIME_STATE,
        purchaseId: purchaseToken,
        verifiedAt: clock.getNow(),
      };
      return (await fetchLifetime(purchaseToken)) ?? revoked;
    },
    // The app acknowledges too when it finishes the transaction, so the state is read again.
    async acknowledgePurchase(reference) {
      const purchase = await fetchPurchase(reference);
      if (purchase?.isActive && purchase.needsAcknowledgement) {
        await api.acknowledgePurchase(purchase);
      }
    },
  };
}
