import { snapshotSchema, type Snapshot } from '@vault/domain';
import type { UserRow } from '../../database/tables/accounts';
import type { Dependencies } from '../../dependencies';
import { listPurchases } from '../billing/purchases.repository';
import { listUserContacts } from '../contacts/contacts.repository';
import { getOriginalKey } from '../files/file-keys';
import { listReminders } from '../reminders/reminders.repository';
import { readSnapshot } from '../snapshot/snapshot.service';
import { createAccessLogEntry } from './export-access-log';
import { createExportPaths } from './export-paths';
import { createFileRetainer } from './file-retention';
import { createZipStream, type ZipEntry, type ZipStream } from './zip-stream';

const recordsSchema = snapshotSchema.omit({ databaseEpoch: true });

type ExportedDocument = Snapshot['documents'][number] & { filePath: string | null };

/** The ZIP holds the account as of this call, whatever the owner changes during the download. */
export async function createExport(dependencies: Dependencies, user: UserRow): Promise<ZipStream> {
  const retainFiles = createFileRetainer(dependencies, user.id);
  await retainFiles();
  const exportedAt = dependencies.clock.getNow();
  const records = await readRecords(dependencies, user.id);
  const recordsJson = Buffer.from(JSON.stringify({ exportedAt, ...records }, null, 2));

  return createZipStream([
    await createAccessLogEntry(dependencies.database, user.id, exportedAt),
    {
      path: 'records.json',
      sizeBytes: recordsJson.length,
      modifiedAt: exportedAt,
      readChunks: () => [recordsJson],
    },
    ...records.documents.flatMap(
      (document) => createFileEntry(dependencies, user, document, retainFiles) ?? [],
    ),
  ]);
}

async function readRecords(dependencies: Dependencies, userId: string) {
  const { snapshot } = await readSnapshot(dependencies, userId, undefined);
  // Parsing strips the internal columns, as the response schema of a route does.
  const records = recordsSchema.parse(snapshot);
  const storedDocuments = records.documents.filter(({ fileSha256 }) => fileSha256 !== null);
  // Oldest first, so that a document keeps its path when a newer one gets the same title.
  const pathsById = createExportPaths(storedDocuments.toReversed());
  return {
    ...records,
    documents: records.documents.map((document) => ({
      ...document,
      filePath: pathsById.get(document.id) ?? null,
    })),
    // The snapshot omits reminders on the free tier.
    reminders: await listReminders(dependencies.database, userId),
    contacts: await listUserContacts(dependencies.database, userId),
    purchases: await listPurchases(dependencies.database, userId),
  };
}

/** Returns `null` for a document without a stored file. */
function createFileEntry(
  { encryptedFiles }: Dependencies,
  user: UserRow,
  { id, filePath, fileVersion, sizeBytes, updatedAt }: ExportedDocument,
  retainFiles: () => Promise<void>,
): ZipEntry | null {
  if (filePath === null || sizeBytes === null) return null;

  async function* readChunks(): AsyncGenerator<Buffer> {
    await retainFiles();
    const key = getOriginalKey({ userId: user.id, id, fileVersion });
    const original = await encryptedFiles.openFile(user, key);
    try {
      yield* original.chunks;
    } finally {
      original.close();
    }
  }
  return { path: filePath, sizeBytes, modifiedAt: new Date(updatedAt), readChunks };
}
