import type { BillingProvider, Plan } from '@vault/domain';
import type { Generated, Selectable } from 'kysely';
import type { Timestamp } from './columns';

/** `VerifiedPurchase` describes the columns. */
interface PurchasesTable {
  /** Jobs refer to this id, so that none holds a store's token after the account is deleted. */
  id: Generated<string>;
  billingProvider: BillingProvider;
  purchaseId: string;
  userId: string;
  plan: Plan;
  expiresAt: Timestamp | null;
  isActive: boolean;
  replacedPurchaseId: string | null;
  verifiedAt: Timestamp;
}

export interface BillingTables {
  purchases: PurchasesTable;
}

export type PurchaseRow = Selectable<PurchasesTable>;
