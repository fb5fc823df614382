import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { Status, type JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import type { Clock } from '@vault/domain';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { afterAll } from 'vitest';
import { createCertificateAuthority } from './apple-certificate-authority';

const BUNDLE_ID = 'eu.careervault.app';
const APP_ID = 1234567890;
const ISSUER_ID = randomUUID();
const SIGNED_DATE = Date.parse('2027-01-07T11:00:00Z');
const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const authority = await createCertificateAuthority();

export const APP_STORE_ENVIRONMENT = {
  APP_STORE_BUNDLE_ID: BUNDLE_ID,
  APP_STORE_APP_ID: String(APP_ID),
  APP_STORE_ROOT_CERTIFICATES: authority.rootCertificate,
  APP_STORE_ISSUER_ID: ISSUER_ID,
  APP_STORE_KEY_ID: 'TESTKEY123',
  APP_STORE_PRIVATE_KEY: apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
};

/** The latest transaction of a purchase, with the status of its subscription. */
export type ApplePurchase = JWSTransactionDecodedPayload & {
  status: Status;
  gracePeriodExpiresDate?: number;
};

export function signTransaction(purchase: ApplePurchase, signer = authority): Promise<string> {
  const { status, gracePeriodExpiresDate, ...transaction } = purchase;
  return signer.signPayload(transaction);
}

export function signNotification(
  notificationType: string,
  data: {
    signedTransactionInfo?: string;
    bundleId?: string;
    appAppleId?: number;
    environment?: string;
  },
  signer = authority,
): Promise<string> {
  return signer.signPayload({
    notificationType,
    notificationUUID: randomUUID(),
    version: '2.0',
    signedDate: SIGNED_DATE,
    data: { bundleId: BUNDLE_ID, appAppleId: APP_ID, environment: 'Production', ...data },
  });
}

/** Serves the App Store Server API of each environment under `{url}/{environment}`. */
export async function startMockAppStore(clock: Clock) {
  const purchases: ApplePurchase[] = [];
  const app = Fastify();
  app.get<{ Params: { environment: string; collection: string; id: string } }>(
    '/:environment/inApps/v1/:collection(transactions|subscriptions)/:id',
    async ({ params, headers }, reply) => {
      if (!(await isAuthorized(headers.authorization, clock))) return reply.status(401).send();
      const purchase = purchases.find(
        ({ environment, originalTransactionId }) =>
          environment === params.environment && originalTransactionId === params.id,
      );
      if (!purchase) return reply.status(404).send({ errorCode: 4040010 });
      if (params.collection === 'subscriptions') return createStatusResponse(purchase);
      return { signedTransactionInfo: await signTransaction(purchase) };
    },
  );
  afterAll(() => app.close());

  /** A monthly subscription by default. Changing the returned object changes the store's state. */
  function createPurchase(fields: Partial<ApplePurchase>): ApplePurchase {
    const transactionId = String(randomInt(2 ** 47));
    const purchase = {
      transactionId,
      originalTransactionId: transactionId,
      bundleId: BUNDLE_ID,
      environment: 'Production',
      productId: 'pro_monthly',
      signedDate: SIGNED_DATE,
      expiresDate:
        fields.productId === 'pro_lifetime' ? undefined : Date.parse('2027-02-07T11:00Z'),
      status: Status.ACTIVE,
      ...fields,
    };
    purchases.push(purchase);
    return purchase;
  }
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), createPurchase };
}

async function isAuthorized(authorization: string | undefined, clock: Clock): Promise<boolean> {
  const token = await jwtVerify(authorization?.replace('Bearer ', '') ?? '', apiKeys.publicKey, {
    issuer: ISSUER_ID,
    audience: 'appstoreconnect-v1',
    typ: 'JWT',
    requiredClaims: ['iat', 'exp'],
    currentDate: clock.getNow(),
  }).catch(() => null);
  return (
    token?.payload.bid === BUNDLE_ID &&
    token.protectedHeader.kid === APP_STORE_ENVIRONMENT.APP_STORE_KEY_ID
  );
}

async function createStatusResponse(purchase: ApplePurchase) {
  const { environment, originalTransactionId, status, gracePeriodExpiresDate, signedDate } =
    purchase;
  const renewalInfo = { environment, originalTransactionId, gracePeriodExpiresDate, signedDate };
  const lastTransaction = {
    originalTransactionId,
    status,
    signedTransactionInfo: await signTransaction(purchase),
    signedRenewalInfo: await authority.signPayload(renewalInfo),
  };
  // Apple lists all of the customer's subscriptions, not only the requested one.
  const otherTransaction = {
    ...lastTransaction,
    originalTransactionId: '0',
    status: Status.EXPIRED,
  };
  const lastTransactions = [otherTransaction, lastTransaction];
  const group = { subscriptionGroupIdentifier: '1', lastTransactions };
  const data = purchase.productId === 'pro_lifetime' ? [] : [group];
  return { environment, bundleId: BUNDLE_ID, appAppleId: APP_ID, data };
}
