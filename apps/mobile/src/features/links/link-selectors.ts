import { createSelector } from '@reduxjs/toolkit';
import { isPrivateDocument, type Link, type Position, type VaultDocument } from '@vault/domain';
import { selectDocumentsByPositionId, selectLinks, selectPositions } from '../../store/selectors';
import type { RootState } from '../../store/store';

export interface DocumentGroup {
  /** `null` for unlinked documents. */
  position: Position | null;
  documents: VaultDocument[];
}

export function selectLink(state: RootState, linkId: string | undefined): Link | undefined {
  return selectLinks(state).find(({ id }) => id === linkId);
}

export const selectUnwithdrawnLinks = createSelector([selectLinks], (links) =>
  links.filter(({ state }) => state !== 'withdrawn'),
);

/** Every position from the newest, then the unlinked documents. Private documents are omitted. */
export const selectShareableGroups = createSelector(
  [selectPositions, selectDocumentsByPositionId],
  (positions, documentsByPositionId): DocumentGroup[] =>
    [...positions, null]
      .map((position) => {
        const documents = documentsByPositionId.get(position?.id ?? null) ?? [];
        return {
          position,
          documents: documents.filter((document) => !isPrivateDocument(document)),
        };
      })
      .filter(({ position, documents }) => position !== null || documents.length > 0),
);

/** The documents of which the server has a file. */
export const selectUploadedDocumentIds = createSelector(
  [(state: RootState) => state.data.server?.snapshot.documents],
  (documents = []) =>
    new Set(documents.filter(({ fileSha256 }) => fileSha256 !== null).map(({ id }) => id)),
);

/** Whether the server still lacks an edit or a file of something that the link shows there. */
export function selectHasQueuedChanges({ data }: RootState, linkId: string): boolean {
  const snapshot = data.server?.snapshot;
  const link = snapshot?.links.find(({ id }) => id === linkId);
  if (!snapshot || !link) return false;

  const shownIds = new Set([snapshot.profile.id, ...link.documentIds, ...link.positionIds]);
  return (
    data.outbox.some((entry) => !entry.isAcknowledged && shownIds.has(entry.mutation.recordId)) ||
    data.uploads.some((upload) => !upload.isAcknowledged && shownIds.has(upload.documentId))
  );
}
