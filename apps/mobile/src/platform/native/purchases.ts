import { PRODUCT_IDS } from '@vault/domain';
import { Platform } from 'react-native';
import {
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
  restorePurchases,
} from 'react-native-iap';
import type { Purchases, StoreTransaction } from '../purchases';
import { createPurchaseFlow } from './purchase-flow';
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

function isActive({ purchaseState }: Purchase): boolean {
  return purchaseState === 'purchased';
}

async function getActivePurchases(): Promise<Purchase[]> {
  return (await getAvailablePurchases()).filter(isActive);
}

async function getUnfinishedPurchases(availablePurchases: Purchase[]): Promise<Purchase[]> {
  if (Platform.OS === 'ios') return getPendingTransactionsIOS();
  const activePurchases = availablePurchases.filter(isActive);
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

export function createPurchases(): Purchases {
  const runPurchaseFlow = createPurchaseFlow({
    // StoreKit answers a repeated purchase with the same unfinished transaction.
    onPurchase: (listener) => purchaseUpdatedListener(listener, { dedupeTransactionIOS: false }),
    onError: purchaseErrorListener,
  });

  return {
    async getOffers() {
      await connectToStore();
      return createOffers(await getProducts());
    },
    async purchase(plan, userId) {
      await connectToStore();
      const [products, activePurchases] = await Promise.all([getProducts(), getActivePurchases()]);
      const request = createPurchaseRequest(plan, userId, { products, activePurchases });
      const outcome = await runPurchaseFlow(PRODUCT_IDS[plan], () => requestPurchase(request));
      if (typeof outcome === 'string') return { status: outcome };
      return { status: 'purchased', transaction: createTransaction(outcome) };
    },
    async restore() {
      await connectToStore();
      await restorePurchases();
      return (await getActivePurchases()).map(createTransaction);
    },
    async getEntitlement() {
      await connectToStore();
      const purchases = await getAvailablePurchases();
      return {
        unfinishedTransactions: (await getUnfinishedPurchases(purchases)).map(createTransaction),
        hasPendingPurchase: purchases.some(({ purchaseState }) => purchaseState === 'pending'),
        managementUrl: MANAGEMENT_URL,
      };
    },
  };
}
