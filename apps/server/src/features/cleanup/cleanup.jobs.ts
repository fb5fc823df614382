import type { Dependencies } from '../../dependencies';
import type { JobHandler } from '../../jobs/job';
import { deleteExpiredEvents, deleteExpiredRows } from './expired-rows';
import { deleteOrphanedFiles } from './orphaned-files';

export function createCleanupJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [
    {
      name: 'deleteExpiredRows',
      cronPattern: '17 * * * *',
      runJob: () => deleteExpiredRows(dependencies),
    },
    {
      name: 'deleteExpiredEvents',
      cronPattern: '23 2 * * *',
      runJob: () => deleteExpiredEvents(dependencies),
    },
    {
      name: 'deleteOrphanedFiles',
      cronPattern: '47 2 * * *',
      async runJob() {
        await deleteOrphanedFiles(dependencies, { confirmedCount: 0 });
      },
    },
  ];
}
