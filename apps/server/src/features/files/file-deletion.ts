import type { Database } from '../../database/database';
import { enqueueJob } from '../../jobs/job';
import { DELETE_FILE_JOB } from './file-job-types';
import { getOriginalKey, getTemplateKey, type StoredVersion } from './file-keys';

function enqueueFileDeletion(
  database: Database,
  { userId, id }: StoredVersion,
  key: string,
): Promise<void> {
  return enqueueJob(database, DELETE_FILE_JOB, { userId, documentId: id, key });
}

export async function enqueueTemplateDeletion(
  database: Database,
  version: StoredVersion,
): Promise<void> {
  if (!version.template) return;
  await enqueueFileDeletion(database, version, getTemplateKey(version, version.template.id));
}

export async function enqueueVersionDeletion(
  database: Database,
  version: StoredVersion,
): Promise<void> {
  await enqueueFileDeletion(database, version, getOriginalKey(version));
  await enqueueTemplateDeletion(database, version);
}
