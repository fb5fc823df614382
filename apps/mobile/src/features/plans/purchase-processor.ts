import { entitlementSchema, type Plan } from '@vault/domain';
import type { Account } from '../../account/account';
import { parseResponse } from '../../api/http-client';
import { createMutex } from '../../async/mutex';
import type { RetryLoop } from '../../async/retry-loop';
import { runEach } from '../../async/run-each';
import { AppError, isRefusal, toFailure } from '../../errors/app-error';
import type { PurchaseResult, StoreTransaction } from '../../platform/purchases';
import type { Unsubscribe } from '../../platform/subscription';
import { selectProfile } from '../../store/selectors';
import { startResendLoop } from './resend-loop';

/** `unconfirmed`: the store has charged the user, and the API has not confirmed the tier yet. */
export type PurchaseOutcome = PurchaseResult['status'] | 'unconfirmed' | 'failed';
export type RestoreOutcome = 'restored' | 'nothingToRestore';

/**
 * Calls run one at a time. Closing the store's sheet brings the app to the foreground, which would
 * otherwise resend and finish the same transaction concurrently.
 */
export interface PurchaseProcessor {
  purchasePlan: (plan: Plan) => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<RestoreOutcome>;
  resendUnfinishedTransactions: () => Promise<void>;
  /** Starts the automatic resending of unfinished transactions. */
  startResending: () => Unsubscribe;
}

export function createPurchaseProcessor(account: Account): PurchaseProcessor {
  const runExclusively = createMutex();
  const resendExclusively = () => runExclusively(() => resendUnfinishedTransactions(account));
  let resendLoop: RetryLoop | undefined;

  return {
    async purchasePlan(plan) {
      const outcome = await runExclusively(() => purchasePlan(account, plan));
      if (outcome === 'unconfirmed') resendLoop?.requestRun();
      return outcome;
    },
    restorePurchases: () => runExclusively(() => restorePurchases(account)),
    resendUnfinishedTransactions: resendExclusively,
    startResending() {
      resendLoop = startResendLoop(account, resendExclusively);
      return resendLoop.stopLoop;
    },
  };
}

export function throwStoreError(error: unknown): never {
  throw new AppError('store_unavailable', String(error));
}

/** Looks for an earlier payment first, so that the user is not charged a second time. */
async function purchasePlan(account: Account, plan: Plan): Promise<PurchaseOutcome> {
  const previousPlan = selectProfile(account.store.getState()).tierSource;
  const entitlement = await account.platform.purchases.getEntitlement().catch(() => null);
  try {
    await redeemTransactions(account, entitlement?.unfinishedTransactions ?? []);
  } catch (error) {
    if (!isRefusal(toFailure(error))) return 'unconfirmed';
  }

  const { tier, tierSource } = selectProfile(account.store.getState());
  if (tier === 'pro' && tierSource !== previousPlan) return 'purchased';
  if (entitlement?.hasPendingPurchase) return 'pending';
  return purchaseFromStore(account, plan);
}

async function purchaseFromStore(account: Account, plan: Plan): Promise<PurchaseOutcome> {
  const result = await account.platform.purchases
    .purchase(plan, account.userId)
    .catch(() => ({ status: 'failed' }) as const);
  if (result.status !== 'purchased') return result.status;

  try {
    await redeemTransactions(account, [result.transaction]);
    return 'purchased';
  } catch (error) {
    if (isRefusal(toFailure(error))) throw error;
    return 'unconfirmed';
  }
}

async function restorePurchases(account: Account): Promise<RestoreOutcome> {
  const transactions = await account.platform.purchases.restore().catch(throwStoreError);
  await redeemTransactions(account, transactions);
  const { tier } = selectProfile(account.store.getState());
  return transactions.length > 0 && tier === 'pro' ? 'restored' : 'nothingToRestore';
}

async function resendUnfinishedTransactions(account: Account): Promise<void> {
  const entitlement = await account.platform.purchases.getEntitlement().catch(throwStoreError);
  await redeemTransactions(account, entitlement.unfinishedTransactions);
}

async function redeemTransactions(
  { api, sync }: Account,
  transactions: StoreTransaction[],
): Promise<void> {
  if (transactions.length === 0) return;
  try {
    await runEach(transactions, async ({ receipt, finishTransaction }) => {
      parseResponse(entitlementSchema, await api.post('/v1/billing/receipts', receipt));
      await finishTransaction();
    });
  } finally {
    // The tier can have changed even though a transaction failed.
    await sync.syncRecords();
  }
}
