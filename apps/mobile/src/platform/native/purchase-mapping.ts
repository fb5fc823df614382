import { type Plan, PLANS, PRODUCT_IDS, type ReceiptInput } from '@vault/domain';
import type {
  ProductOrSubscription,
  Purchase,
  RequestPurchaseProps,
  RequestSubscriptionAndroidProps,
  SubscriptionOffer,
} from 'react-native-iap';
import type { Offer } from '../purchases';

interface StoreState {
  products: ProductOrSubscription[];
  activePurchases: Purchase[];
}

/** Google Play lists the base plan among the offers; only it has a single pricing phase. */
function findBasePlan(product: ProductOrSubscription | undefined): SubscriptionOffer | undefined {
  if (product?.platform !== 'android' || product.type !== 'subs') return undefined;
  return product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

/** Omits a plan for which the store has no price. */
export function createOffers(products: ProductOrSubscription[]): Offer[] {
  return PLANS.flatMap((plan) => {
    const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
    const displayPrice = (findBasePlan(product) ?? product)?.displayPrice;
    return displayPrice ? [{ plan, displayPrice }] : [];
  });
}

/** Without these parameters Google Play would bill both subscriptions. */
function getReplacementParameters(
  sku: string,
  activePurchases: Purchase[],
): Partial<RequestSubscriptionAndroidProps> {
  const previous = activePurchases.find(
    ({ productId }) => productId !== sku && productId !== PRODUCT_IDS.lifetime,
  );
  if (!previous) return {};
  return {
    purchaseToken: previous.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: previous.productId,
      replacementMode: 'with-time-proration',
    },
  };
}

/** The library reads only the part of `request` that belongs to the current platform. */
export function createPurchaseRequest(
  plan: Plan,
  userId: string,
  { products, activePurchases }: StoreState,
): RequestPurchaseProps {
  const sku = PRODUCT_IDS[plan];
  const apple = { sku, appAccountToken: userId };
  const google = { skus: [sku], obfuscatedAccountId: userId };
  if (plan === 'lifetime') return { type: 'in-app', request: { apple, google } };

  const offerToken = findBasePlan(products.find(({ id }) => id === sku))?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  const replacement = getReplacementParameters(sku, activePurchases);
  return {
    type: 'subs',
    request: { apple, google: { ...google, subscriptionOffers, ...replacement } },
  };
}

export function createReceipt({ store, productId, purchaseToken }: Purchase): ReceiptInput {
  if (!purchaseToken) throw new Error(`Purchase of productId "${productId}" has no purchaseToken`);
  return {
    billingProvider: store === 'apple' ? 'apple' : 'google',
    receipt: purchaseToken,
    productId,
  };
}
