import type { Dependencies } from '../../dependencies';
import { createJobHandler, type JobHandler } from '../../jobs/job';
import { findDocument } from '../documents/documents.repository';
import { findUser, lockUser } from '../users/users.repository';
import { BUILD_TEMPLATE_JOB, DELETE_DOCUMENT_FILES_JOB, DELETE_FILE_JOB } from './file-job-types';
import { getDocumentPrefix, getOriginalKey } from './file-keys';
import { buildMissingTemplate } from './templates.service';

// Clients choose document ids, so a deleted id can exist again before a deletion job runs. Both
// deletion jobs therefore check the current row first.
export function createFileJobHandlers(dependencies: Dependencies): JobHandler[] {
  const { database, fileStore } = dependencies;
  return [
    createJobHandler(BUILD_TEMPLATE_JOB, async ({ userId, documentId }) => {
      const owner = await findUser(database, userId);
      if (owner) await buildMissingTemplate(dependencies, owner, documentId);
    }),

    createJobHandler(DELETE_DOCUMENT_FILES_JOB, async ({ userId, documentId }) => {
      // The job of a deleted account removes all its files.
      if (!(await findUser(database, userId))) return;
      await database.transaction().execute(async (transaction) => {
        // The lock keeps the id from being created again between the check and the deletion.
        await lockUser(transaction, userId);
        if (await findDocument(transaction, userId, documentId)) return;
        await fileStore.deletePrefix(getDocumentPrefix(userId, documentId));
      });
    }),

    createJobHandler(DELETE_FILE_JOB, async ({ userId, documentId, key }) => {
      const document = await findDocument(database, userId, documentId);
      if (document && getOriginalKey(document) === key) return;
      await fileStore.deleteFile(key);
    }),
  ];
}
