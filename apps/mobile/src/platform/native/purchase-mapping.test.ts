import type {
  ProductSubscriptionAndroid,
  PurchaseAndroid,
  SubscriptionOffer,
} from 'react-native-iap';
import { createOffers, createPurchaseRequest, createReceipt } from './purchase-mapping';

function createPlayOffer(
  offerToken: string,
  phasePrices: [string, ...string[]],
): SubscriptionOffer {
  const pricingPhaseList = phasePrices.map((formattedPrice) => ({
    formattedPrice,
    billingCycleCount: 0,
    billingPeriod: 'P1Y',
    priceAmountMicros: '0',
    priceCurrencyCode: 'EUR',
    recurrenceMode: 1,
  }));
  return {
    id: offerToken,
    type: 'introductory',
    price: 0,
    displayPrice: phasePrices[0],
    offerTokenAndroid: offerToken,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

const YEARLY_WITH_TRIAL: ProductSubscriptionAndroid = {
  id: 'pro_yearly',
  platform: 'android',
  type: 'subs',
  title: 'Pro',
  nameAndroid: 'Pro',
  description: '',
  currency: 'EUR',
  displayPrice: 'Free',
  subscriptionOffers: [
    createPlayOffer('trial-token', ['Free', '€29.99']),
    createPlayOffer('base-token', ['€29.99']),
  ],
};

const MONTHLY_PURCHASE: PurchaseAndroid = {
  id: 'order-1',
  productId: 'pro_monthly',
  purchaseToken: 'monthly-token',
  purchaseState: 'purchased',
  store: 'google',
  isAutoRenewing: true,
  quantity: 1,
  transactionDate: 0,
};

describe('createOffers', () => {
  it("shows the base plan's price, not a trial's", () => {
    expect(createOffers([YEARLY_WITH_TRIAL])).toEqual([{ plan: 'yearly', displayPrice: '€29.99' }]);
  });

  it('omits a product without a price', () => {
    expect(
      createOffers([{ ...YEARLY_WITH_TRIAL, displayPrice: '', subscriptionOffers: [] }]),
    ).toEqual([]);
  });
});

describe('createPurchaseRequest', () => {
  const store = { products: [YEARLY_WITH_TRIAL], activePurchases: [] };

  it('binds the lifetime product to the account in both stores', () => {
    expect(createPurchaseRequest('lifetime', 'user-1', store)).toEqual({
      type: 'in-app',
      request: {
        apple: { sku: 'pro_lifetime', appAccountToken: 'user-1' },
        google: { skus: ['pro_lifetime'], obfuscatedAccountId: 'user-1' },
      },
    });
  });

  it("passes the base plan's offer token to Google Play", () => {
    expect(createPurchaseRequest('yearly', 'user-1', store)).toHaveProperty(
      'request.google.subscriptionOffers',
      [{ sku: 'pro_yearly', offerToken: 'base-token' }],
    );
  });

  it('replaces a running Google Play subscription', () => {
    const { request } = createPurchaseRequest('yearly', 'user-1', {
      ...store,
      activePurchases: [MONTHLY_PURCHASE],
    });

    expect(request.google).toMatchObject({
      purchaseToken: 'monthly-token',
      subscriptionProductReplacementParams: { oldProductId: 'pro_monthly' },
    });
  });
});

describe('createReceipt', () => {
  it.each(['apple', 'google'] as const)('sends the token of a purchase from %s', (store) => {
    expect(createReceipt({ ...MONTHLY_PURCHASE, store })).toEqual({
      billingProvider: store,
      receipt: 'monthly-token',
      productId: 'pro_monthly',
    });
  });

  it('refuses a purchase without a token', () => {
    expect(() => createReceipt({ ...MONTHLY_PURCHASE, purchaseToken: null })).toThrow(
      'has no purchaseToken',
    );
  });
});
