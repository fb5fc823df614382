import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  applyMutations,
  resolveCertTypes,
  sortPositionsNewestFirst,
  type Link,
  type Locale,
  type Mutation,
  type Position,
  type Profile,
  type Snapshot,
  type Tier,
  type VaultDocument,
} from '@vault/domain';
import { applyQueuedFile } from './queued-file';
import type { RootState } from './store';

const TIER_GRACE_PERIOD_MS = 72 * 3600_000;
const NO_DOCUMENTS: VaultDocument[] = [];

// Memoised per entry, so that a new or acknowledged entry does not apply the earlier ones again.
const applyMutation = weakMapMemoize((records: Snapshot, mutation: Mutation, createdAt: string) =>
  applyMutations(records, [{ mutation, createdAt }]),
);

/** The outbox applied over the snapshot. Screens mount only after the first snapshot is stored. */
const selectRecords = createSelector(
  [(state: RootState) => state.data.server, (state: RootState) => state.data.outbox],
  (server, outbox) => {
    if (!server) throw new Error('Records were selected before the first snapshot');
    return outbox.reduce(
      (records, { mutation, createdAt }) => applyMutation(records, mutation, createdAt),
      server.snapshot,
    );
  },
);

export function selectHasSnapshot(state: RootState): boolean {
  return state.data.server !== null;
}

export function selectProfile(state: RootState): Profile {
  return selectRecords(state).profile;
}

/** The last known tier, or `free` once the API has been unreachable for 72 hours. */
export function selectTier(state: RootState, now: Date): Tier {
  const { unreachableSince } = state.data;
  const unreachableMs =
    unreachableSince === null ? 0 : now.getTime() - Date.parse(unreachableSince);
  return unreachableMs >= TIER_GRACE_PERIOD_MS ? 'free' : selectProfile(state).tier;
}

/** Newest first. */
export const selectPositions = createSelector(
  [(state: RootState) => selectRecords(state).positions],
  (positions) => sortPositionsNewestFirst(positions),
);

export function selectPosition(state: RootState, positionId: string | null): Position | undefined {
  return selectPositions(state).find(({ id }) => id === positionId);
}

/** Newest first. A document with a queued upload has that file's hash, size and page count. */
export const selectDocuments = createSelector(
  [(state: RootState) => selectRecords(state).documents, (state: RootState) => state.data.uploads],
  (documents, uploads): VaultDocument[] => {
    if (uploads.length === 0) return documents;
    const filesByDocumentId = new Map(uploads.map(({ documentId, file }) => [documentId, file]));
    return documents.map((document) => {
      const file = filesByDocumentId.get(document.id);
      return file ? applyQueuedFile(document, file) : document;
    });
  },
);

export function selectDocument(state: RootState, documentId: string): VaultDocument | undefined {
  return selectDocuments(state).find(({ id }) => id === documentId);
}

/** Unlinked documents have the key `null`. */
export const selectDocumentsByPositionId = createSelector([selectDocuments], (documents) => {
  const groups = new Map<string | null, VaultDocument[]>();
  for (const document of documents) {
    const group = groups.get(document.positionId) ?? [];
    group.push(document);
    groups.set(document.positionId, group);
  }
  return groups;
});

export function selectPositionDocuments(state: RootState, positionId: string): VaultDocument[] {
  return selectDocumentsByPositionId(state).get(positionId) ?? NO_DOCUMENTS;
}

/** Newest first. */
export function selectLinks(state: RootState): Link[] {
  return selectRecords(state).links;
}

export const selectCertTypes = createSelector(
  [
    (state: RootState) => selectRecords(state).certTypes,
    (_state: RootState, locale: Locale) => locale,
  ],
  resolveCertTypes,
);
