import type { Plan, ReceiptInput } from '@vault/domain';

export interface VerifiedPurchase {
  /** The store's id of the purchase, which stays the same across renewals. */
  purchaseId: string;
  plan: Plan;
  /** `null` for the lifetime plan. */
  expiresAt: Date | null;
  isRevoked: boolean;
  /** When the store vouched for this state. An older state never replaces a newer one. */
  verifiedAt: Date;
}

export interface ReceiptVerifier {
  /** Rejects with `invalid_receipt` or `store_unavailable`. */
  verifyReceipt: (receipt: ReceiptInput) => Promise<VerifiedPurchase>;
}

/** A store that is not configured is `null`. */
export interface ReceiptVerifiers {
  apple: ReceiptVerifier | null;
  google: ReceiptVerifier | null;
}
