import type { Link, VaultDocument } from '@vault/domain';
import { exportBlob } from '../../src/database/blobs';
import { withTemporaryDirectory } from '../../src/platform/temporary-directory';
import { selectDocuments } from '../../src/store/selectors';
import { selectSyncStatus, type SyncStatus } from '../../src/store/sync-selectors';
import { downloadOriginal, getSnapshot, type Owner } from '../api-owner';
import { computeSha256 } from './file-contents';
import type { HeadlessApp } from './headless-app';

export function getSyncStatus({ account }: HeadlessApp, recordId: string): SyncStatus {
  return selectSyncStatus(account.store.getState(), recordId);
}

export function listLocalDocuments({ account }: HeadlessApp): VaultDocument[] {
  return selectDocuments(account.store.getState());
}

/** Hashes the bytes of every blob in the phone's database. */
export async function hashLocalFiles({
  account: { connection },
  phone: { fileSystem },
}: HeadlessApp): Promise<string[]> {
  const rows = await connection.queryRows('select distinct blobKey from blobChunks', []);
  return Promise.all(
    rows.map(({ blobKey }) =>
      withTemporaryDirectory(fileSystem, async (directory) => {
        await exportBlob(connection, fileSystem, String(blobKey), `${directory}/blob`);
        return fileSystem.getSha256(`${directory}/blob`);
      }),
    ),
  );
}

export async function listServerDocuments(owner: Owner): Promise<VaultDocument[]> {
  return (await getSnapshot(owner)).documents;
}

/** Downloads and hashes every original on the server, newest document first. */
export async function hashServerFiles(owner: Owner): Promise<string[]> {
  const documents = (await listServerDocuments(owner)).filter(({ fileSha256 }) => fileSha256);
  return Promise.all(
    documents.map(async ({ id }) => computeSha256(await downloadOriginal(owner, id))),
  );
}

/** Returns the sorted ids of the documents that the recipient page of `link` offers. */
export async function listVisibleDocumentIds(link: Link): Promise<string[]> {
  const response = await fetch(link.url);
  if (!response.ok) throw new Error(`The page of link ${link.id} has status ${response.status}`);
  const ids = (await response.text()).match(/(?<=\/documents\/)[0-9a-f-]{36}/g);
  return [...new Set(ids)].sort();
}
