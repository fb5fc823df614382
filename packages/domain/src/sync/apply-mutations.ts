import type { Snapshot } from '../api/snapshot';
import { createDocument, deleteDocument, updateDocument } from './document-mutations';
import type { Mutation } from './mutation';

export interface QueuedMutation {
  mutation: Mutation;
  createdAt: string;
}

/**
 * Predicts the snapshot that the server has after `queuedMutations`. Unchanged records and lists
 * keep their identity. A mutation that `snapshot` already contains changes nothing.
 */
export function applyMutations(
  snapshot: Snapshot,
  queuedMutations: readonly QueuedMutation[],
): Snapshot {
  return queuedMutations.reduce(
    (current, queuedMutation) => ({ ...current, ...getChanges(current, queuedMutation) }),
    snapshot,
  );
}

function getChanges(
  snapshot: Snapshot,
  { mutation, createdAt }: QueuedMutation,
): Partial<Snapshot> {
  const { recordId } = mutation;
  const { profile, positions, certTypes } = snapshot;

  switch (mutation.type) {
    case 'updateProfile':
      return { profile: { ...profile, ...mutation.body } };
    case 'createPosition':
      if (positions.some(({ id }) => id === recordId)) return {};
      return {
        positions: [...positions, { id: recordId, ...mutation.body, updatedAt: createdAt }],
      };
    case 'updatePosition':
      return {
        positions: positions.map((position) =>
          position.id === recordId ? { ...position, ...mutation.body } : position,
        ),
      };
    case 'deletePosition':
      return deletePosition(snapshot, recordId);
    case 'createDocument':
      return createDocument(snapshot, recordId, mutation.body, createdAt);
    case 'updateDocument':
      return updateDocument(snapshot, recordId, mutation.body);
    case 'deleteDocument':
      return deleteDocument(snapshot, recordId);
    case 'saveCertType':
      return {
        certTypes: [
          ...certTypes.filter(({ code }) => code !== recordId),
          { code: recordId, ...mutation.body },
        ],
      };
    case 'deleteCertType':
      return { certTypes: certTypes.filter(({ code }) => code !== recordId) };
  }
}

function deletePosition(snapshot: Snapshot, positionId: string): Partial<Snapshot> {
  return {
    positions: snapshot.positions.filter(({ id }) => id !== positionId),
    documents: snapshot.documents.map((document) =>
      document.positionId === positionId ? { ...document, positionId: null } : document,
    ),
    links: snapshot.links.map((link) => ({
      ...link,
      positionIds: link.positionIds.filter((id) => id !== positionId),
    })),
  };
}
