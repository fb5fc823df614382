import { randomUUID } from 'node:crypto';
import type { Clock } from '@vault/domain';
import Fastify from 'fastify';
import { afterAll, beforeEach } from 'vitest';
import { GOOGLE_PLAY_ENVIRONMENT, registerIdentityRoutes } from './mock-google-identity';

const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases/*';

export interface GooglePurchase {
  token: string;
  packageName: string;
  productId: string;
  /** A `purchaseState`, or a `subscriptionState` without its prefix. */
  state: string;
  expiryTime?: string;
  accountId?: string;
  /** Set instead of `accountId` for a resubscription in the Play Store app. */
  expiredAccountId?: string;
  linkedPurchaseToken?: string;
  refundableQuantity: number;
  acknowledgementCount: number;
}

/** Serves the purchase endpoints of the Google Play Developer API. */
export async function startMockGooglePlay(clock: Clock) {
  const purchases: GooglePurchase[] = [];
  let failureStatus: number | null = null;
  const app = Fastify();
  const isAuthorized = registerIdentityRoutes(app, clock);

  app.all<{ Params: { packageName: string; '*': string } }>(PURCHASES_PATH, (request, reply) => {
    if (failureStatus) return reply.status(failureStatus).send({ error: { code: failureStatus } });
    if (!isAuthorized(request.headers.authorization)) return reply.status(401).send();
    const { packageName, '*': path } = request.params;
    const purchase = purchases.find(({ token }) => path.includes(token));
    const body =
      purchase?.packageName === packageName
        ? handleRequest(purchase, `${request.method} ${path}`)
        : null;
    return body ?? reply.status(400).send({ error: { code: 400, message: 'Invalid Value' } });
  });

  /** Answers every API request of the current test with `status`, or again normally for `null`. */
  function setFailureStatus(status: number | null): void {
    failureStatus = status;
  }

  /** A monthly subscription by default. Changing the returned object changes the store's state. */
  function createPurchase(fields: Partial<GooglePurchase>): GooglePurchase {
    const purchase = {
      token: `token.${randomUUID()}`,
      packageName: GOOGLE_PLAY_ENVIRONMENT.GOOGLE_PLAY_PACKAGE_NAME,
      productId: 'pro_monthly',
      state: fields.productId === 'pro_lifetime' ? 'PURCHASED' : 'ACTIVE',
      expiryTime: '2027-02-07T11:00:00.000123456Z',
      refundableQuantity: 1,
      acknowledgementCount: 0,
      ...fields,
    };
    purchases.push(purchase);
    return purchase;
  }

  beforeEach(() => setFailureStatus(null));
  afterAll(() => app.close());
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    createPurchase,
    setFailureStatus,
  };
}

/** Returns the response body, or `null` when `endpoint` does not serve this kind of purchase. */
function handleRequest(purchase: GooglePurchase, endpoint: string): object | string | null {
  const { productId, token } = purchase;
  const isProduct = productId === 'pro_lifetime';
  const collection = isProduct ? 'products' : 'subscriptions';
  if (endpoint === `GET ${collection}v2/tokens/${token}`) {
    return isProduct ? toProductResource(purchase) : toSubscriptionResource(purchase);
  }
  if (endpoint !== `POST ${collection}/${productId}/tokens/${token}:acknowledge`) return null;
  purchase.acknowledgementCount += 1;
  return '';
}

function getAcknowledgementState({ acknowledgementCount }: GooglePurchase): string {
  return `ACKNOWLEDGEMENT_STATE_${acknowledgementCount > 0 ? 'ACKNOWLEDGED' : 'PENDING'}`;
}

function toSubscriptionResource(purchase: GooglePurchase) {
  const { productId, state, expiryTime, accountId, expiredAccountId, linkedPurchaseToken } =
    purchase;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    regionCode: 'DE',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: getAcknowledgementState(purchase),
    lineItems: [{ productId, expiryTime, autoRenewingPlan: {} }],
    linkedPurchaseToken,
    externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
    outOfAppPurchaseContext: expiredAccountId && {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: expiredAccountId },
    },
  };
}

function toProductResource(purchase: GooglePurchase) {
  const { productId, state, accountId, refundableQuantity } = purchase;
  return {
    kind: 'androidpublisher#productPurchaseV2',
    regionCode: 'DE',
    purchaseStateContext: { purchaseState: state },
    acknowledgementState: getAcknowledgementState(purchase),
    productLineItem: [{ productId, productOfferDetails: { quantity: 1, refundableQuantity } }],
    obfuscatedExternalAccountId: accountId,
  };
}
