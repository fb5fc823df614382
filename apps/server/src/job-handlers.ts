import type { Dependencies } from './dependencies';
import { createFileJobHandlers } from './features/files/files.jobs';
import type { JobHandler } from './jobs/job';

export function createJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [...createFileJobHandlers(dependencies)];
}
