import type { BillingProvider, Plan, ReceiptInput } from '@vault/domain';

export interface PurchaseReference {
  /** The store's id of the purchase, which stays the same across renewals. */
  purchaseId: string;
  plan: Plan;
}

/** The state of a purchase as the store's API reported it. */
export interface VerifiedPurchase extends PurchaseReference {
  /** Includes a grace period. `null` for the lifetime plan and for an unpaid subscription. */
  expiresAt: Date | null;
  /** `false` for a purchase that is refunded, unpaid, paused or expired. */
  isActive: boolean;
  /** The user id that the app passed to the store, which can be that of a deleted account. */
  purchaserId: string | null;
  /** The subscription that ended when this one began. */
  replacedPurchaseId: string | null;
  needsAcknowledgement: boolean;
  /** When the request to the store started. An older state never replaces a newer one. */
  verifiedAt: Date;
}

export interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/**
 * A receipt or notification only identifies a purchase. Its state is always read from the store, so
 * a replayed or reordered message cannot undo a refund. Every method rejects with
 * `store_unavailable` when that fails.
 */
export interface ReceiptVerifier {
  /** Resolves to `null` when the store knows no such purchase of one of this app's plans. */
  fetchPurchase: (purchase: PurchaseReference) => Promise<VerifiedPurchase | null>;
  /** Like `fetchPurchase`. Rejects with `invalid_receipt` for an invalid signature. */
  verifyReceipt: (receipt: ReceiptInput) => Promise<VerifiedPurchase | null>;
  /** Like `fetchPurchase`. Rejects with a 4xx error when the store did not send `notification`. */
  verifyNotification: (notification: StoreNotification) => Promise<VerifiedPurchase | null>;
  /** Idempotent. */
  acknowledgePurchase: (purchase: PurchaseReference) => Promise<void>;
}

/** A store that is not configured is `null`. */
export type ReceiptVerifiers = Record<BillingProvider, ReceiptVerifier | null>;
