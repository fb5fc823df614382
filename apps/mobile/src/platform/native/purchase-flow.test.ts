import type { Purchase } from 'react-native-iap';
import { createBufferedEmitter } from './buffered-emitter';
import { createPurchaseFlow, type StoreError } from './purchase-flow';

const MONTHLY_PURCHASE: Purchase = {
  id: 'transaction-1',
  productId: 'pro_monthly',
  purchaseState: 'purchased',
  store: 'apple',
  isAutoRenewing: true,
  quantity: 1,
  transactionDate: 0,
};

/** Like the library, the fake queues events while it has no listener. */
function createFakeStore() {
  const purchases = createBufferedEmitter<Purchase>();
  const errors = createBufferedEmitter<StoreError>();
  const runPurchaseFlow = createPurchaseFlow({
    onPurchase: purchases.addListener,
    onError: errors.addListener,
  });
  return {
    runPurchaseFlow,
    startPurchase: (sku: string) => runPurchaseFlow(sku, () => Promise.resolve()),
    emitPurchase: purchases.emitEvent,
    emitError: (code: StoreError['code']) => errors.emitEvent({ code, message: 'Store message' }),
  };
}

it('resolves to the purchase of the requested sku', async () => {
  const store = createFakeStore();
  const outcome = store.startPurchase('pro_monthly');

  store.emitPurchase(MONTHLY_PURCHASE);

  expect(await outcome).toBe(MONTHLY_PURCHASE);
});

it('reports an unpaid purchase as pending', async () => {
  const store = createFakeStore();
  const outcome = store.startPurchase('pro_monthly');

  store.emitPurchase({ ...MONTHLY_PURCHASE, purchaseState: 'pending' });

  expect(await outcome).toBe('pending');
});

it('reports a plan change as scheduled when StoreKit emits the current plan', async () => {
  const store = createFakeStore();
  const outcome = store.startPurchase('pro_yearly');

  store.emitPurchase(MONTHLY_PURCHASE);

  expect(await outcome).toBe('scheduled');
});

it.each([
  ['apple', 'pro_lifetime'],
  ['google', 'pro_yearly'],
] as const)('ignores a monthly purchase from %s while buying %s', async (storeName, sku) => {
  const store = createFakeStore();
  const outcome = store.startPurchase(sku);

  store.emitPurchase({ ...MONTHLY_PURCHASE, store: storeName });
  store.emitError('user-cancelled');

  expect(await outcome).toBe('cancelled');
});

it('ignores an error from before the purchase', async () => {
  const store = createFakeStore();
  store.emitError('query-product');
  const outcome = store.startPurchase('pro_monthly');

  store.emitPurchase(MONTHLY_PURCHASE);

  expect(await outcome).toBe(MONTHLY_PURCHASE);
});

it.each(['deferred-payment', 'pending'] as const)(
  'reports the error %s as pending',
  async (code) => {
    const store = createFakeStore();
    const outcome = store.startPurchase('pro_monthly');

    store.emitError(code);

    expect(await outcome).toBe('pending');
  },
);

it('rejects with the code of any other error', async () => {
  const store = createFakeStore();
  const outcome = store.startPurchase('pro_monthly');

  store.emitError('network-error');

  await expect(outcome).rejects.toThrow('failed with network-error');
});

it("rejects when the store's sheet does not open", async () => {
  const { runPurchaseFlow } = createFakeStore();

  const outcome = runPurchaseFlow('pro_monthly', () =>
    Promise.reject(new Error('Invalid request')),
  );

  await expect(outcome).rejects.toThrow('Invalid request');
});
