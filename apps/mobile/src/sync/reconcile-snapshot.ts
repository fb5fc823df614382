import { applyMutations, canAddDocument, type Snapshot } from '@vault/domain';
import type { LocalData, Queues, ServerState } from '../database/local-data';
import type { OutboxEntry } from '../database/queue-items';
import { clearRefusal } from '../store/record-edits';
import { removeUnreferencedFiles } from '../store/referenced-files';
import { reconcileUploads } from './reconcile-uploads';
import { requeueAfterRestore } from './requeue-after-restore';
import { reuseUnchangedRecords } from './reuse-records';

interface SyncRound {
  /** The queue items that were acknowledged before the snapshot was requested. */
  acknowledgedIds: Set<string>;
  uploadingDocumentId: string | undefined;
  now: Date;
}

/** Returns the local data after `server` replaces the previous snapshot. */
export function reconcileSnapshot(
  data: LocalData,
  server: ServerState,
  round: SyncRound,
): LocalData {
  const { snapshot } = server;
  const phoneRecords = applyMutations(data.server?.snapshot ?? snapshot, data.outbox);
  const queues =
    phoneRecords.databaseEpoch === snapshot.databaseEpoch
      ? removeQueueItems(data, round.acknowledgedIds)
      : requeueAfterRestore(data, phoneRecords, snapshot, round.now);
  const { outbox, uploads } = reconcileUploads(queues, phoneRecords, snapshot, round);

  return removeUnreferencedFiles({
    server: replaceServerState(data.server, server),
    outbox: releaseLimitRefusals(outbox, snapshot),
    uploads,
    fileSha256s: data.fileSha256s,
    unreachableSince: null,
  });
}

function removeQueueItems({ outbox, uploads }: Queues, ids: Set<string>): Queues {
  return {
    outbox: outbox.filter(({ id }) => !ids.has(id)),
    uploads: uploads.filter(({ id }) => !ids.has(id)),
  };
}

function replaceServerState(previous: ServerState | null, next: ServerState): ServerState {
  if (!previous || previous === next) return next;
  return { ...next, snapshot: reuseUnchangedRecords(previous.snapshot, next.snapshot) };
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
