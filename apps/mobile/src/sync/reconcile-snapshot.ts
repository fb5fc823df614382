import {
  applyMutations,
  canAddDocument,
  documentFieldsSchema,
  isPrivateDocument,
  type Snapshot,
  type VaultDocument,
} from '@vault/domain';
import { v4 as generateUuid } from 'uuid';
import type { LocalData } from '../database/local-data';
import {
  createOutboxEntry,
  createUpload,
  type OutboxEntry,
  type Upload,
} from '../database/queue-items';
import { clearRefusal } from '../store/record-edits';
import { requeueAfterRestore } from './requeue-after-restore';

type Queues = Pick<LocalData, 'outbox' | 'uploads'>;

interface SyncRound {
  /** The queue items that were acknowledged before the snapshot was requested. */
  acknowledgedIds: Set<string>;
  uploadingDocumentId: string | undefined;
  now: Date;
}

/** Returns the local data after `server` replaces the previous snapshot. */
export function reconcileSnapshot(
  data: LocalData,
  server: NonNullable<LocalData['server']>,
  round: SyncRound,
): LocalData {
  const { snapshot } = server;
  const previousRecords = applyMutations(data.server?.snapshot ?? snapshot, data.outbox);

  let queues: Queues = {
    outbox: data.outbox.filter(({ id }) => !round.acknowledgedIds.has(id)),
    uploads: data.uploads.filter(({ id }) => !round.acknowledgedIds.has(id)),
  };
  if (previousRecords.databaseEpoch !== snapshot.databaseEpoch) {
    queues = requeueAfterRestore(
      { ...data, outbox: queues.outbox },
      previousRecords,
      snapshot,
      round.now,
    );
  }
  const { outbox, uploads } = reconcileUploads(queues, previousRecords, snapshot, round);

  return {
    server,
    outbox: releaseLimitRefusals(outbox, snapshot),
    uploads,
    fileSha256s: filterReferencedFiles(data.fileSha256s, snapshot, uploads),
    unreachableSince: null,
  };
}

/** Drops uploads that the server has, and turns those in conflict into new documents. */
function reconcileUploads(
  queues: Queues,
  previousRecords: Snapshot,
  snapshot: Snapshot,
  round: SyncRound,
): Queues {
  const { documents } = applyMutations(snapshot, queues.outbox);
  const outbox = [...queues.outbox];
  const keptUploads: Upload[] = [];
  const movedUploads: Upload[] = [];

  for (const upload of queues.uploads) {
    const document = documents.find(({ id }) => id === upload.documentId);
    if (document?.fileSha256 === upload.file.fileSha256) {
      // A superseded upload that is still in progress can yet replace the server's file.
      if (upload.documentId === round.uploadingDocumentId) keptUploads.push(upload);
    } else if (document && canReplaceFile(upload, document)) {
      keptUploads.push(upload);
    } else {
      const previous = previousRecords.documents.find(({ id }) => id === upload.documentId);
      if (!previous) throw new Error(`Upload ${upload.id} has no document`);
      const entry = createConflictCopy(previous, document, round.now);
      outbox.push(entry);
      movedUploads.push(
        createUpload({
          documentId: entry.mutation.recordId,
          file: upload.file,
          replacedSha256s: [],
        }),
      );
    }
  }
  return { outbox, uploads: [...keptUploads, ...movedUploads] };
}

function canReplaceFile({ replacedSha256s }: Upload, { fileSha256 }: VaultDocument): boolean {
  return fileSha256 === null || replacedSha256s.includes(fileSha256);
}

/** For a file whose document another phone deleted or replaced. No link shows the copy. */
function createConflictCopy(
  previous: VaultDocument,
  current: VaultDocument | undefined,
  now: Date,
): OutboxEntry {
  const isPrivate = previous.isPrivate || isPrivateDocument(current ?? previous);
  const body = {
    ...documentFieldsSchema.parse(previous),
    isPrivate,
    positionId: null,
    linkIds: [],
  };
  return createOutboxEntry({ type: 'createDocument', recordId: generateUuid(), body }, now);
}

/** After a purchase or a deletion, documents that exceeded the free limit are sent again. */
function releaseLimitRefusals(
  outbox: OutboxEntry[],
  { profile, documents }: Snapshot,
): OutboxEntry[] {
  if (!canAddDocument(profile.tier, documents.length)) return outbox;
  return outbox.map((entry) =>
    entry.refusal?.code === 'document_limit_reached' ? clearRefusal(entry) : entry,
  );
}

function filterReferencedFiles(
  fileSha256s: string[],
  { documents }: Snapshot,
  uploads: Upload[],
): string[] {
  const referenced = new Set(
    [...documents, ...uploads.map(({ file }) => file)].map(({ fileSha256 }) => fileSha256),
  );
  return fileSha256s.filter((fileSha256) => referenced.has(fileSha256));
}
