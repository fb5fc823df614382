import { findPlanByProductId, PRODUCT_IDS } from '@vault/domain';
import type { VerifiedPurchase } from '../receipt-verifier';
import type { ProductPurchase, SubscriptionPurchase } from './play-api';

const UNACKNOWLEDGED_STATE = 'ACKNOWLEDGEMENT_STATE_PENDING';
// A cancelled subscription does not renew, but is paid until its expiryTime.
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
// A plan change that was never paid leaves the linked subscription in effect.
const NEVER_PAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

type PurchaseState = Omit<VerifiedPurchase, 'purchaseId' | 'verifiedAt'>;

export const REVOKED_LIFETIME_STATE: PurchaseState = {
  plan: 'lifetime',
  expiresAt: null,
  isActive: false,
  purchaserId: null,
  replacedPurchaseId: null,
  needsAcknowledgement: false,
};

export function toSubscriptionState(subscription: SubscriptionPurchase): PurchaseState | null {
  const { subscriptionState, linkedPurchaseToken = null } = subscription;
  // A deferred plan change lists both plans; the one in effect has the latest expiryTime.
  const [lineItem] = subscription.lineItems.toSorted(
    (left, right) => (right.expiryTime?.getTime() ?? 0) - (left.expiryTime?.getTime() ?? 0),
  );
  const plan = lineItem && findPlanByProductId(lineItem.productId);
  if (!plan) return null;

  // A resubscription in the Play Store app names only the expired subscription's account.
  const account =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  const expiresAt = lineItem.expiryTime ?? null;
  return {
    plan,
    expiresAt,
    isActive: expiresAt !== null && ACTIVE_STATES.includes(subscriptionState),
    purchaserId: account?.obfuscatedExternalAccountId ?? null,
    replacedPurchaseId: NEVER_PAID_STATES.includes(subscriptionState) ? null : linkedPurchaseToken,
    needsAcknowledgement: subscription.acknowledgementState === UNACKNOWLEDGED_STATE,
  };
}

export function toLifetimeState(product: ProductPurchase): PurchaseState | null {
  const lineItem = product.productLineItem.find(
    ({ productId }) => productId === PRODUCT_IDS.lifetime,
  );
  if (!lineItem) return null;

  const isRefunded = lineItem.productOfferDetails?.refundableQuantity === 0;
  return {
    plan: 'lifetime',
    expiresAt: null,
    isActive: product.purchaseStateContext.purchaseState === 'PURCHASED' && !isRefunded,
    purchaserId: product.obfuscatedExternalAccountId ?? null,
    replacedPurchaseId: null,
    needsAcknowledgement: product.acknowledgementState === UNACKNOWLEDGED_STATE,
  };
}
