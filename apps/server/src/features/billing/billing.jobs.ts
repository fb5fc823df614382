import type { Dependencies } from '../../dependencies';
import { createJobHandler, type JobHandler } from '../../jobs/job';
import { ACKNOWLEDGE_PURCHASE_JOB, RECHECK_PURCHASE_JOB } from './billing-job-types';
import { acknowledgePurchase, recheckPurchase } from './billing.service';

export function createBillingJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [
    createJobHandler(ACKNOWLEDGE_PURCHASE_JOB, ({ id }) => acknowledgePurchase(dependencies, id)),
    createJobHandler(RECHECK_PURCHASE_JOB, ({ id }) => recheckPurchase(dependencies, id)),
  ];
}
