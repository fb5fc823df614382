import { PRODUCT_IDS } from '@vault/domain';
import { Platform } from 'react-native';
import {
  ErrorCode,
  type EventSubscription,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type ProductOrSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestPurchaseProps,
  restorePurchases,
} from 'react-native-iap';
import type { PurchaseResult, Purchases, StoreTransaction } from '../purchases';
import { createOffers, createPurchaseRequest, createReceipt } from './purchase-mapping';

const MANAGEMENT_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** Reuses an open connection and replaces a lost one. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

async function getProducts(): Promise<ProductOrSubscription[]> {
  return (await fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'all' })) ?? [];
}

async function getActivePurchases(): Promise<Purchase[]> {
  const availablePurchases = await getAvailablePurchases();
  return availablePurchases.filter(({ purchaseState }) => purchaseState === 'purchased');
}

async function getUnfinishedPurchases(): Promise<Purchase[]> {
  if (Platform.OS === 'ios') return getPendingTransactionsIOS();
  const activePurchases = await getActivePurchases();
  return activePurchases.filter(
    (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  );
}

function createTransaction(purchase: Purchase): StoreTransaction {
  return {
    receipt: createReceipt(purchase),
    finishTransaction: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

/** The outcome of `requestPurchase` arrives through the listeners, not through its promise. */
async function runPurchase(sku: string, request: RequestPurchaseProps): Promise<PurchaseResult> {
  const subscriptions: EventSubscription[] = [];
  try {
    const outcome = await new Promise<Purchase | 'pending' | 'cancelled'>((resolve, reject) => {
      subscriptions.push(
        purchaseUpdatedListener(
          (purchase) => {
            if (purchase.productId !== sku) return;
            resolve(purchase.purchaseState === 'pending' ? 'pending' : purchase);
          },
          // StoreKit answers a repeated purchase with the same unfinished transaction.
          { dedupeTransactionIOS: false },
        ),
        purchaseErrorListener(({ code, message }) => {
          if (code === ErrorCode.UserCancelled) resolve('cancelled');
          else if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) {
            resolve('pending');
          } else reject(new Error(`Purchase of sku "${sku}" failed with ${code}: ${message}`));
        }),
      );
      requestPurchase(request).catch(reject);
    });
    if (typeof outcome === 'string') return { status: outcome };
    return { status: 'purchased', transaction: createTransaction(outcome) };
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

export const purchases: Purchases = {
  async getOffers() {
    await connectToStore();
    return createOffers(await getProducts());
  },
  async purchase(plan, userId) {
    await connectToStore();
    const [products, activePurchases] = await Promise.all([getProducts(), getActivePurchases()]);
    const request = createPurchaseRequest(plan, userId, { products, activePurchases });
    return runPurchase(PRODUCT_IDS[plan], request);
  },
  async restore() {
    await connectToStore();
    await restorePurchases();
    return (await getActivePurchases()).map(createTransaction);
  },
  async getEntitlement() {
    await connectToStore();
    const unfinishedTransactions = (await getUnfinishedPurchases()).map(createTransaction);
    return { unfinishedTransactions, managementUrl: MANAGEMENT_URL };
  },
};
