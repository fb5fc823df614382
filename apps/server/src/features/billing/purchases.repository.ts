import { idSchema, type BillingProvider } from '@vault/domain';
import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../database/database';
import type { PurchaseRow } from '../../database/tables/billing';

export function findPurchase(database: Database, id: string): Promise<PurchaseRow | undefined> {
  return database.selectFrom('purchases').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function findPurchaseByStoreId(
  database: Database,
  billingProvider: BillingProvider,
  purchaseId: string | null,
): Promise<PurchaseRow | undefined> {
  if (purchaseId === null) return undefined;
  return database
    .selectFrom('purchases')
    .selectAll()
    .where((expression) => expression.and({ billingProvider, purchaseId }))
    .executeTakeFirst();
}

/** A client chooses `purchaserId`, so it can be any text. */
export async function findPurchaser(database: Database, purchaserId: string | null) {
  const { data: id } = idSchema.safeParse(purchaserId);
  if (!id) return undefined;
  return database.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst();
}

/** Keeps a newer state and another account's purchase. Returns the row that is then stored. */
export async function upsertPurchase(
  database: Database,
  purchase: Insertable<Tables['purchases']>,
): Promise<PurchaseRow | undefined> {
  await database
    .insertInto('purchases')
    .values(purchase)
    .onConflict((conflict) =>
      conflict
        .columns(['billingProvider', 'purchaseId'])
        .doUpdateSet(purchase)
        .whereRef('purchases.userId', '=', 'excluded.userId')
        .whereRef('purchases.verifiedAt', '<=', 'excluded.verifiedAt'),
    )
    .execute();
  return findPurchaseByStoreId(database, purchase.billingProvider, purchase.purchaseId);
}

export async function deletePurchaseUnlessNewer(
  database: Database,
  id: string,
  verifiedAt: Date,
): Promise<void> {
  await database
    .deleteFrom('purchases')
    .where('id', '=', id)
    .where('verifiedAt', '<=', verifiedAt.toISOString())
    .execute();
}

/** Returns the active, unreplaced purchase that expires last; a lifetime purchase never does. */
export function findLongestPurchase(database: Database, userId: string) {
  return database
    .selectFrom('purchases')
    .leftJoin('purchases as replacements', (join) =>
      join
        .onRef('replacements.replacedPurchaseId', '=', 'purchases.purchaseId')
        .onRef('replacements.billingProvider', '=', 'purchases.billingProvider'),
    )
    .select(['purchases.plan', 'purchases.expiresAt'])
    .where('purchases.userId', '=', userId)
    .where('purchases.isActive', '=', true)
    .where('replacements.id', 'is', null)
    .orderBy('purchases.expiresAt', (order) => order.desc().nullsFirst())
    .limit(1)
    .executeTakeFirst();
}

/** Omits the stores' ids, because a Google purchase token is a credential. */
export function listPurchases(database: Database, userId: string) {
  return database
    .selectFrom('purchases')
    .select(['billingProvider', 'plan', 'expiresAt', 'isActive', 'verifiedAt'])
    .where('userId', '=', userId)
    .orderBy('verifiedAt', 'desc')
    .execute();
}
