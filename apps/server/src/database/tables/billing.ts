import type { BillingProvider, Plan } from '@vault/domain';
import type { Timestamp } from './columns';

interface PurchasesTable {
  billingProvider: BillingProvider;
  purchaseId: string;
  userId: string;
  plan: Plan;
  expiresAt: Timestamp | null;
  isRevoked: boolean;
  verifiedAt: Timestamp;
}

export interface BillingTables {
  purchases: PurchasesTable;
}
