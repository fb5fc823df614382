import { PRODUCT_IDS } from '@vault/domain';
import type { ErrorCode, Purchase } from 'react-native-iap';

type StoreOutcome = Purchase | 'pending' | 'scheduled' | 'cancelled';

export interface StoreError {
  code: `${ErrorCode}`;
  message: string;
}

interface StoreEvents {
  onPurchase: (listener: (purchase: Purchase) => void) => void;
  onError: (listener: (error: StoreError) => void) => void;
}

interface PurchaseRequest {
  sku: string;
  resolve: (outcome: StoreOutcome) => void;
  reject: (error: Error) => void;
}

function handlePurchase({ sku, resolve }: PurchaseRequest, purchase: Purchase): void {
  const { productId, purchaseState, store } = purchase;
  if (productId === sku) {
    resolve(purchaseState === 'pending' ? 'pending' : purchase);
  } else if (store === 'apple' && ![productId, sku].includes(PRODUCT_IDS.lifetime)) {
    // For a plan change that starts later, StoreKit reports the current subscription's transaction.
    resolve('scheduled');
  }
}

function handleError({ sku, resolve, reject }: PurchaseRequest, { code, message }: StoreError) {
  if (code === 'user-cancelled') resolve('cancelled');
  else if (code === 'deferred-payment' || code === 'pending') resolve('pending');
  else reject(new Error(`Purchase of sku "${sku}" failed with ${code}: ${message}`));
}

/**
 * The outcome of `openStoreSheet` arrives as an event. The library queues events while it has no
 * listener, so this subscribes permanently: a listener per purchase would first receive an old
 * event, such as a failed price query.
 */
export function createPurchaseFlow({ onPurchase, onError }: StoreEvents) {
  let lastRequest: PurchaseRequest | undefined;
  onPurchase((purchase) => lastRequest && handlePurchase(lastRequest, purchase));
  onError((error) => lastRequest && handleError(lastRequest, error));

  return function runPurchaseFlow(sku: string, openStoreSheet: () => Promise<unknown>) {
    return new Promise<StoreOutcome>((resolve, reject) => {
      lastRequest = { sku, resolve, reject };
      openStoreSheet().catch(reject);
    });
  };
}
