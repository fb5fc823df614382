import type { Timestamp } from './columns';

/** Lets the operator apply deletions again after a restore from backup. */
interface AccountDeletionsTable {
  userId: string;
  deletedAt: Timestamp;
  /** `false` while files of the account may remain. */
  isComplete: boolean;
}

export interface AccountDeletionTables {
  accountDeletions: AccountDeletionsTable;
}
