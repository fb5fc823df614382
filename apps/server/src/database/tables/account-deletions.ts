import type { Timestamp } from './columns';

/**
 * Lets the operator apply deletions again after a restore from backup. Rows are never removed,
 * because a sign-up must not get the id of a deleted account.
 */
interface AccountDeletionsTable {
  userId: string;
  deletedAt: Timestamp;
  /** `false` while files of the account may remain. */
  isComplete: boolean;
}

export interface AccountDeletionTables {
  accountDeletions: AccountDeletionsTable;
}
