import type { Database, Transaction } from '../../database/database';
import type { DocumentRow } from '../../database/tables/records';
import { enqueueJob } from '../../jobs/job';
import { DELETE_FILE_JOB } from './file-job-types';
import { getTemplateKey, listReferencedKeys, type StoredVersion } from './file-keys';
import { raiseMinFileVersion } from './files.repository';

// No key is written twice, so a deletion job cannot remove a newer file, however late it runs.

export async function enqueueTemplateDeletion(
  database: Database,
  version: StoredVersion,
): Promise<void> {
  if (!version.template) return;
  const key = getTemplateKey(version, version.template.id);
  await enqueueJob(database, DELETE_FILE_JOB, { userId: version.userId, key });
}

export async function enqueueVersionDeletion(
  database: Database,
  version: StoredVersion,
): Promise<void> {
  for (const key of listReferencedKeys(version)) {
    await enqueueJob(database, DELETE_FILE_JOB, { userId: version.userId, key });
  }
}

/** Clients choose document ids, so a deleted id can return. Its file versions must not. */
export async function deleteDocumentFiles(
  transaction: Transaction,
  deletedDocument: DocumentRow,
): Promise<void> {
  await raiseMinFileVersion(transaction, deletedDocument);
  await enqueueVersionDeletion(transaction, deletedDocument);
}
