import type { Dependencies } from './dependencies';
import { createAccountJobHandlers } from './features/account/account.jobs';
import { createCleanupJobHandler } from './features/cleanup/cleanup.jobs';
import { createFileJobHandlers } from './features/files/files.jobs';
import type { JobHandler } from './jobs/job';

export function createJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [
    createCleanupJobHandler(dependencies),
    ...createAccountJobHandlers(dependencies),
    ...createFileJobHandlers(dependencies),
  ];
}
