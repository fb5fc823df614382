import type { Dependencies } from '../../dependencies';
import { createJobHandler, type JobHandler } from '../../jobs/job';
import { createFileDeletionHandler } from '../account/file-retention';
import { findUser } from '../users/users.repository';
import { BUILD_TEMPLATE_JOB, DELETE_FILE_JOB } from './file-job-types';
import { buildMissingTemplate } from './templates.service';

export function createFileJobHandlers(dependencies: Dependencies): JobHandler[] {
  const { database, fileStore } = dependencies;
  return [
    createJobHandler(BUILD_TEMPLATE_JOB, async ({ userId, documentId }) => {
      const owner = await findUser(database, userId);
      if (owner) await buildMissingTemplate(dependencies, owner, documentId);
    }),
    createFileDeletionHandler(dependencies, DELETE_FILE_JOB, ({ key }) =>
      fileStore.deleteFile(key),
    ),
  ];
}
