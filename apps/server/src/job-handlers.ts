import type { Dependencies } from './dependencies';
import { createAccountJobHandlers } from './features/account/account.jobs';
import { createFirstAccessMailHandler } from './features/access-log/first-access';
import { createBillingJobHandlers } from './features/billing/billing.jobs';
import { createCleanupJobHandlers } from './features/cleanup/cleanup.jobs';
import { createFileJobHandlers } from './features/files/files.jobs';
import { createReminderJobHandlers } from './features/reminders/reminders.jobs';
import type { JobHandler } from './jobs/job';

export function createJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [
    createFirstAccessMailHandler(dependencies),
    ...createAccountJobHandlers(dependencies),
    ...createBillingJobHandlers(dependencies),
    ...createCleanupJobHandlers(dependencies),
    ...createFileJobHandlers(dependencies),
    ...createReminderJobHandlers(dependencies),
  ];
}
