import type { Timestamp } from './columns';

export interface AccountDeletionTables {
  /** Lets the operator apply deletions again after a restore from backup. */
  accountDeletions: { userId: string; deletedAt: Timestamp };
}
