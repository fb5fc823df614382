import type { BillingProvider, Entitlement } from '@vault/domain';
import type { Database } from '../../database/database';
import type { PurchaseRow } from '../../database/tables/billing';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import type { VerifiedPurchase } from '../../receipts/receipt-verifier';
import { scheduleAllReminders } from '../reminders/reminders.service';
import { runMutation, type MutationContext } from '../sync/mutation';
import { getEntitlement } from '../users/entitlement';
import { updateUser } from '../users/users.repository';
import { ACKNOWLEDGE_PURCHASE_JOB, RECHECK_PURCHASE_JOB } from './billing-job-types';
import * as repository from './purchases.repository';
import { getRecheckTime } from './recheck-schedule';

type Purchase = VerifiedPurchase & { billingProvider: BillingProvider };

/** Rejects with `purchase_in_use` when `purchase` belongs to another existing account. */
export async function claimPurchase(
  dependencies: Dependencies,
  userId: string,
  purchase: Purchase,
): Promise<Entitlement> {
  const ownerId = await findOwnerId(dependencies.database, purchase);
  if (ownerId && ownerId !== userId) throw createPurchaseInUseError();
  return savePurchase(dependencies, userId, purchase);
}

/** Ignores a purchase without an existing account, since a restore reads its state again. */
export async function updatePurchase(
  dependencies: Dependencies,
  purchase: Purchase,
): Promise<void> {
  const ownerId = await findOwnerId(dependencies.database, purchase);
  if (ownerId) await savePurchase(dependencies, ownerId, purchase);
}

/** The owner is the account that paid or, if that is deleted, the first that restored it. */
async function findOwnerId(database: Database, purchase: Purchase): Promise<string | undefined> {
  const purchaser = await repository.findPurchaser(database, purchase.purchaserId);
  if (purchaser) return purchaser.id;
  const [stored] = await listRelatedRows(database, purchase);
  return stored?.userId;
}

/** Returns the stored rows of `purchase` and of the subscription that it replaced, in that order. */
async function listRelatedRows(
  database: Database,
  { billingProvider, purchaseId, replacedPurchaseId }: Purchase,
): Promise<PurchaseRow[]> {
  const rows = [
    await repository.findPurchaseByStoreId(database, billingProvider, purchaseId),
    await repository.findPurchaseByStoreId(database, billingProvider, replacedPurchaseId),
  ];
  return rows.filter((row) => row !== undefined);
}

async function savePurchase(
  dependencies: Dependencies,
  userId: string,
  purchase: Purchase,
): Promise<Entitlement> {
  const { purchaserId, needsAcknowledgement, ...columns } = purchase;
  if (purchaserId === userId) await removeFromOtherAccounts(dependencies, userId, purchase);

  return runMutation(dependencies, userId, async (context) => {
    const stored = await repository.upsertPurchase(context.transaction, { ...columns, userId });
    if (stored?.userId !== userId) throw createPurchaseInUseError();

    // Google refunds a purchase that is not acknowledged within 3 days.
    if (needsAcknowledgement && stored.isActive) {
      await enqueueJob(context.transaction, ACKNOWLEDGE_PURCHASE_JOB, { id: stored.id });
    }
    await scheduleRecheck(context, stored);
    return updateEntitlement(context);
  });
}

/** A store account continues its subscription when it pays again from another account of the app. */
async function removeFromOtherAccounts(
  dependencies: Dependencies,
  ownerId: string,
  purchase: Purchase,
): Promise<void> {
  for (const { id, userId } of await listRelatedRows(dependencies.database, purchase)) {
    if (userId === ownerId) continue;
    await runMutation(dependencies, userId, async (context) => {
      await repository.deletePurchaseUnlessNewer(context.transaction, id, purchase.verifiedAt);
      await updateEntitlement(context);
    });
  }
}

async function scheduleRecheck(
  { transaction, now }: MutationContext,
  { id, expiresAt }: PurchaseRow,
): Promise<void> {
  const runAt = expiresAt === null ? null : getRecheckTime(new Date(expiresAt), now);
  if (runAt === null) return;
  const jobKey = `${RECHECK_PURCHASE_JOB.name}:${id}`;
  await enqueueJob(transaction, RECHECK_PURCHASE_JOB, { id }, { runAt, jobKey });
}

async function updateEntitlement(context: MutationContext): Promise<Entitlement> {
  const { transaction, now } = context;
  const longest = await repository.findLongestPurchase(transaction, context.user.id);
  const user = await updateUser(transaction, context.user.id, {
    plan: longest?.plan ?? null,
    planExpiresAt: longest?.expiresAt ?? null,
  });
  const entitlement = getEntitlement(user, now);
  if (entitlement.tier !== context.tier) {
    await scheduleAllReminders({ transaction, now, user, tier: entitlement.tier });
  }
  return entitlement;
}

function createPurchaseInUseError(): ApiError {
  return new ApiError('purchase_in_use', 'The purchase belongs to another account');
}
