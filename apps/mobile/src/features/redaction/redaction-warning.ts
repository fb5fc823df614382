import { hasOutdatedRedactions, isDocumentServable, type VaultDocument } from '@vault/domain';
import type { OutboxEntry } from '../../database/queue-items';
import type { RootState } from '../../store/store';

type RedactionWarning = 'outdated' | 'queued' | 'linksShowOriginal' | 'linksShowPreviousBoxes';

function hasQueuedRedactions(outbox: OutboxEntry[], documentId: string): boolean {
  return outbox.some(
    ({ mutation, isAcknowledged }) =>
      !isAcknowledged &&
      mutation.recordId === documentId &&
      'body' in mutation &&
      'redactions' in mutation.body,
  );
}

/** Why recipients do not get the boxes that this phone shows, or `null` if they do. */
export function selectRedactionWarning(
  { data }: RootState,
  document: VaultDocument,
): RedactionWarning | null {
  if (document.fileSha256 === null) return null;
  if (hasOutdatedRedactions(document)) return 'outdated';
  if (document.redactions.length === 0 || !hasQueuedRedactions(data.outbox, document.id)) {
    return null;
  }

  const snapshot = data.server?.snapshot;
  const serverDocument = snapshot?.documents.find(({ id }) => id === document.id);
  const isInLink = snapshot?.links.some(
    ({ state, documentIds }) => state !== 'withdrawn' && documentIds.includes(document.id),
  );
  if (!serverDocument || !isInLink || !isDocumentServable(serverDocument)) return 'queued';
  return serverDocument.redactions.length > 0 ? 'linksShowPreviousBoxes' : 'linksShowOriginal';
}
