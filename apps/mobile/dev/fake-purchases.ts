import { PLANS, PRODUCT_IDS, type Plan, type ReceiptInput } from '@vault/domain';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { PurchaseResult, Purchases, StoreTransaction } from '../src/platform/purchases';
import { makeAsync } from './make-async';

const DISPLAY_PRICES: Record<Plan, string> = {
  monthly: '€2.99',
  yearly: '€19.99',
  lifetime: '€49.99',
};

interface Order {
  plan: Plan;
  transactionId: string;
}

export interface FakePurchases extends Purchases {
  /** One entry per `finishTransaction` call. */
  finishedReceipts: string[];
  /** Applies to one purchase. The default is `purchased`. */
  setNextOutcome: (outcome: PurchaseResult['status']) => void;
  /** While unavailable, every method of `Purchases` rejects. */
  setStoreAvailable: (isAvailable: boolean) => void;
  /** Delivers each pending purchase as an unfinished transaction. */
  approvePendingPurchases: () => void;
  /** Refunds each purchase, and delivers its revoked receipt as an unfinished transaction. */
  revokePurchases: () => void;
}

function createReceipt({ plan, transactionId }: Order, state: Plan | 'revoked'): ReceiptInput {
  return {
    billingProvider: Platform.OS === 'android' ? 'google' : 'apple',
    receipt: `fake:${state}:${transactionId}`,
    productId: PRODUCT_IDS[plan],
  };
}

/** An in-memory store whose receipts only the API's dev entry point accepts. */
export function createFakePurchases(): FakePurchases {
  const paidOrders: Order[] = [];
  const pendingOrders: Order[] = [];
  const unfinishedTransactions = new Map<string, StoreTransaction>();
  const finishedReceipts: string[] = [];
  let nextOutcome: PurchaseResult['status'] = 'purchased';
  let isStoreAvailable = true;

  function createTransaction(receipt: ReceiptInput): StoreTransaction {
    const finishTransaction = makeAsync(() => {
      unfinishedTransactions.delete(receipt.receipt);
      finishedReceipts.push(receipt.receipt);
    });
    return { receipt, finishTransaction };
  }

  function deliverReceipt(receipt: ReceiptInput): StoreTransaction {
    const transaction = createTransaction(receipt);
    unfinishedTransactions.set(receipt.receipt, transaction);
    return transaction;
  }

  function payOrder(order: Order): StoreTransaction {
    paidOrders.push(order);
    return deliverReceipt(createReceipt(order, order.plan));
  }

  function purchasePlan(plan: Plan): PurchaseResult {
    const status = nextOutcome;
    nextOutcome = 'purchased';
    const order = { plan, transactionId: createUuid() };
    if (status === 'purchased') return { status, transaction: payOrder(order) };
    if (status === 'pending') pendingOrders.push(order);
    return { status };
  }

  function callStore<Result>(operation: () => Result): Promise<Result> {
    if (!isStoreAvailable) return Promise.reject(new Error('The store is unavailable'));
    return Promise.resolve(operation());
  }

  return {
    getOffers: () =>
      callStore(() => PLANS.map((plan) => ({ plan, displayPrice: DISPLAY_PRICES[plan] }))),
    purchase: (plan) => callStore(() => purchasePlan(plan)),
    restore: () =>
      callStore(() =>
        paidOrders.map((order) => createTransaction(createReceipt(order, order.plan))),
      ),
    getEntitlement: () =>
      callStore(() => ({
        unfinishedTransactions: [...unfinishedTransactions.values()],
        hasPendingPurchase: pendingOrders.length > 0,
        managementUrl: 'https://store.example/subscriptions',
      })),
    finishedReceipts,
    setNextOutcome(outcome) {
      nextOutcome = outcome;
    },
    setStoreAvailable(isAvailable) {
      isStoreAvailable = isAvailable;
    },
    approvePendingPurchases: () => pendingOrders.splice(0).forEach(payOrder),
    revokePurchases() {
      for (const order of paidOrders.splice(0)) deliverReceipt(createReceipt(order, 'revoked'));
    },
  };
}
