import type { Dependencies } from './dependencies';
import { createAccountJobHandlers } from './features/account/account.jobs';
import { createFirstAccessMailHandler } from './features/access-log/first-access';
import { createCleanupJobHandler } from './features/cleanup/cleanup.jobs';
import { createFileJobHandlers } from './features/files/files.jobs';
import type { JobHandler } from './jobs/job';

export function createJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [
    createCleanupJobHandler(dependencies),
    ...createAccountJobHandlers(dependencies),
    createFirstAccessMailHandler(dependencies),
    ...createFileJobHandlers(dependencies),
  ];
}
