import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../database/database';

/** Keeps a newer state and another account's purchase. Returns the id of the account that has it. */
export async function upsertPurchase(
  database: Database,
  purchase: Insertable<Tables['purchases']>,
): Promise<string> {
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

  const { billingProvider, purchaseId } = purchase;
  const { userId } = await database
    .selectFrom('purchases')
    .select('userId')
    .where((expression) => expression.and({ billingProvider, purchaseId }))
    .executeTakeFirstOrThrow();
  return userId;
}

/** Returns the unrevoked purchase that expires last; a lifetime purchase never does. */
export function findLongestPurchase(database: Database, userId: string) {
  return database
    .selectFrom('purchases')
    .select(['plan', 'expiresAt'])
    .where((expression) => expression.and({ userId, isRevoked: false }))
    .orderBy('expiresAt', (order) => order.desc().nullsFirst())
    .limit(1)
    .executeTakeFirst();
}

export function listPurchases(database: Database, userId: string) {
  return database
    .selectFrom('purchases')
    .select(['billingProvider', 'plan', 'expiresAt', 'isRevoked', 'verifiedAt'])
    .where('userId', '=', userId)
    .orderBy('verifiedAt', 'desc')
    .execute();
}
