import { resolveCertTypes, type CertType } from '@vault/domain';
import type { Database } from '../../database/database';
import type { UserRow } from '../../database/tables/accounts';

/** Returns the default types with the user's changes, and the user's own types. */
export async function listCertTypes(database: Database, user: UserRow): Promise<CertType[]> {
  const userCertTypes = await database
    .selectFrom('certTypes')
    .select(['code', 'name', 'validityMonths'])
    .where('userId', '=', user.id)
    .orderBy('code')
    .execute();
  return resolveCertTypes(userCertTypes, user.locale);
}

export async function upsertCertType(
  database: Database,
  userId: string,
  certType: CertType,
): Promise<void> {
  await database
    .insertInto('certTypes')
    .values({ userId, ...certType })
    .onConflict((conflict) => conflict.columns(['userId', 'code']).doUpdateSet(certType))
    .execute();
}

export async function deleteCertType(
  database: Database,
  userId: string,
  code: string,
): Promise<void> {
  await database
    .deleteFrom('certTypes')
    .where((expression) => expression.and({ userId, code }))
    .execute();
}
