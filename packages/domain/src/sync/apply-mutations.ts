import type { Snapshot } from '../api/snapshot';
import { resolveCertTypes, type CertType } from '../documents/cert-type';
import { createDocument, deleteDocument, updateDocument } from './document-mutations';
import type { ProfilePatch } from '../profile/profile';
import type { Mutation } from './mutation';

export interface QueuedMutation {
  mutation: Mutation;
  createdAt: string;
}

/**
 * Predicts the snapshot that the server has after `queuedMutations`. Unchanged records and lists
 * keep their identity. A mutation that `snapshot` already contains changes nothing. `updatedAt`,
 * the order of positions and new `reminders` are left to the server.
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
  const { positions } = snapshot;

  switch (mutation.type) {
    case 'updateProfile':
      return updateProfile(snapshot, mutation.body);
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
      return replaceCertType(snapshot, recordId, [{ code: recordId, ...mutation.body }]);
    case 'deleteCertType':
      return replaceCertType(snapshot, recordId, []);
  }
}

function updateProfile({ profile, certTypes }: Snapshot, patch: ProfilePatch): Partial<Snapshot> {
  return {
    profile: { ...profile, ...patch },
    certTypes: patch.locale ? resolveCertTypes(certTypes, patch.locale) : certTypes,
  };
}

/** A default type without a replacement returns to its default period. */
function replaceCertType(
  { certTypes, profile }: Snapshot,
  code: string,
  replacements: CertType[],
): Partial<Snapshot> {
  const otherCertTypes = certTypes.filter((certType) => certType.code !== code);
  return { certTypes: resolveCertTypes([...otherCertTypes, ...replacements], profile.locale) };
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
