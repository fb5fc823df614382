import type { Plan, ReceiptInput } from '@vault/domain';

export interface Offer {
  plan: Plan;
  /** Formatted by the store, with its currency. */
  displayPrice: string;
}

export interface StoreTransaction {
  receipt: ReceiptInput;
  /** Call only after the API has accepted `receipt`; until then the store redelivers it. */
  finishTransaction: () => Promise<void>;
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  /** `scheduled` is a change of subscription that the store applies later. */
  | { status: 'pending' | 'scheduled' | 'cancelled' };

/** The store's view of this device. The API's tier is the source of truth. */
interface StoreEntitlement {
  unfinishedTransactions: StoreTransaction[];
  /** Always `false` on iOS, because StoreKit lists no purchase that awaits approval. */
  hasPendingPurchase: boolean;
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
}

/** Every method rejects when the store fails or is unreachable. */
export interface Purchases {
  getOffers: () => Promise<Offer[]>;
  purchase: (plan: Plan, userId: string) => Promise<PurchaseResult>;
  restore: () => Promise<StoreTransaction[]>;
  /** Never prompts for a store sign-in, so it can run on every start. */
  getEntitlement: () => Promise<StoreEntitlement>;
}
