import { hasFeature, type Snapshot } from '@vault/domain';
import type { Database } from '../../database/database';
import type { UserRow } from '../../database/tables/accounts';
import type { Dependencies } from '../../dependencies';
import { listCertTypes } from '../cert-types/cert-types.repository';
import { listDocuments } from '../documents/documents.repository';
import { toLinkRecord } from '../links/link-record';
import { listLinks } from '../links/links.repository';
import { listPositions } from '../positions/positions.repository';
import { listReminders } from '../reminders/reminders.repository';
import { getEntitlement } from '../users/entitlement';
import { getUser } from '../users/users.repository';

interface SnapshotResult {
  etag: string;
  /** `null` when the client already has it. */
  snapshot: Snapshot | null;
}

export function readSnapshot(
  dependencies: Dependencies,
  userId: string,
  clientEtag: string | undefined,
): Promise<SnapshotResult> {
  const now = dependencies.clock.getNow();
  const consistentRead = dependencies.database.transaction().setIsolationLevel('repeatable read');

  return consistentRead.execute(async (transaction) => {
    const user = await getUser(transaction, userId);
    const { databaseEpoch, etag } = await readVersion(transaction, user, now);
    if (etag === clientEtag) return { etag, snapshot: null };

    const entitlement = getEntitlement(user, now);
    const { passwordHash, wrappedDataKey, ...profileFields } = user;
    const links = await listLinks(transaction, userId);
    const snapshot: Snapshot = {
      databaseEpoch,
      profile: { ...profileFields, ...entitlement, hasPassword: passwordHash !== null },
      positions: await listPositions(transaction, userId),
      documents: await listDocuments(transaction, userId),
      links: links.map((link) => toLinkRecord(dependencies, user, link)),
      certTypes: await listCertTypes(transaction, user),
      reminders: hasFeature(entitlement.tier, 'reminders')
        ? await listReminders(transaction, userId)
        : [],
    };
    return { etag, snapshot };
  });
}

/** The ETag includes the tier and the count of expired links, which change without a mutation. */
async function readVersion(database: Database, user: UserRow, now: Date) {
  const { databaseEpoch, expiredLinkCount } = await database
    .selectFrom('serverState')
    .select((expression) => [
      'databaseEpoch',
      expression
        .selectFrom('links')
        .select(({ fn }) => fn.countAll().as('linkCount'))
        .where('userId', '=', user.id)
        .where('expiresAt', '<=', now.toISOString())
        .as('expiredLinkCount'),
    ])
    .executeTakeFirstOrThrow();
  const parts = [
    databaseEpoch,
    user.id,
    user.snapshotRevision,
    getEntitlement(user, now).tier,
    expiredLinkCount,
  ];
  // Weak, because a compressing proxy would turn a strong ETag into one that no longer matches.
  return { databaseEpoch, etag: `W/"${parts.join('.')}"` };
}
