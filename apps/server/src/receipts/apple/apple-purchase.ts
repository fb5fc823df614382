import { Status, type JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import { findPlanByProductId } from '@vault/domain';
import type { VerifiedPurchase } from '../receipt-verifier';
import type { AppStoreApi, TransactionReference } from './app-store-api';
import type { SignedDataDecoder } from './signed-data';

type PurchaseState = Pick<VerifiedPurchase, 'plan' | 'expiresAt' | 'isActive' | 'purchaserId'>;

export async function fetchLifetimeState(
  api: AppStoreApi,
  decoder: SignedDataDecoder,
  reference: TransactionReference,
): Promise<PurchaseState | null> {
  const { signedTransactionInfo } = await api.fetchTransactionInfo(reference);
  return toPurchaseState(await decoder.decodeTransaction(signedTransactionInfo));
}

/** Reads the latest transaction, so the refund of an earlier period does not end a paid one. */
export async function fetchSubscriptionState(
  api: AppStoreApi,
  decoder: SignedDataDecoder,
  reference: TransactionReference,
): Promise<PurchaseState | null> {
  const subscription = await api.fetchSubscriptionStatus(reference);
  if (!subscription) return null;
  const { status, signedTransactionInfo, signedRenewalInfo } = subscription;
  const transaction = await decoder.decodeTransaction(signedTransactionInfo);

  if (status === Status.BILLING_GRACE_PERIOD) {
    const { gracePeriodExpiresDate } = await decoder.decodeRenewalInfo(signedRenewalInfo);
    return toPurchaseState({ ...transaction, expiresDate: gracePeriodExpiresDate });
  }
  const state = toPurchaseState(transaction);
  return state && { ...state, isActive: state.isActive && status === Status.ACTIVE };
}

function toPurchaseState(transaction: JWSTransactionDecodedPayload): PurchaseState | null {
  const { productId = '', expiresDate, revocationDate, appAccountToken } = transaction;
  const plan = findPlanByProductId(productId);
  if (!plan) return null;
  return {
    plan,
    expiresAt: expiresDate === undefined ? null : new Date(expiresDate),
    isActive: revocationDate === undefined && (plan === 'lifetime' || expiresDate !== undefined),
    purchaserId: appAccountToken?.toLowerCase() ?? null,
  };
}
