import {
  getChangedFields,
  positionInputSchema,
  type Mutation,
  type Position,
  type Profile,
  type Snapshot,
} from '@vault/domain';
import type { LocalData, Queues } from '../database/local-data';
import { createOutboxEntry } from '../database/queue-items';
import { hasEffect } from '../store/record-edits';
import { createDocumentMutation, createDocumentUpload } from './restored-documents';

/**
 * After the server was restored from a backup, a missing record is lost, not deleted. Queues what
 * `phone`, which includes the effects of the outbox, has beyond `restored`.
 */
export function requeueAfterRestore(
  data: LocalData,
  phone: Snapshot,
  restored: Snapshot,
  now: Date,
): Queues {
  const positionsById = new Map(restored.positions.map((position) => [position.id, position]));
  const documentsById = new Map(restored.documents.map((document) => [document.id, document]));
  const mutations = [
    createProfileMutation(phone.profile, restored.profile),
    ...createCertTypeMutations(phone, restored),
    ...phone.positions.map((position) =>
      createPositionMutation(position, positionsById.get(position.id)),
    ),
    ...phone.documents.map((document) =>
      createDocumentMutation(document, documentsById.get(document.id)),
    ),
  ];

  return {
    outbox: [
      ...data.outbox.filter(({ isAcknowledged }) => !isAcknowledged),
      ...mutations.filter(hasEffect).map((mutation) => createOutboxEntry(mutation, now)),
    ],
    uploads: phone.documents.flatMap(
      (document) => createDocumentUpload(data, document, documentsById.get(document.id)) ?? [],
    ),
  };
}

function createPositionMutation(position: Position, restored: Position | undefined): Mutation {
  const fields = positionInputSchema.parse(position);
  if (!restored) return { type: 'createPosition', recordId: position.id, body: fields };
  const body = restored.updatedAt > position.updatedAt ? {} : getChangedFields(restored, fields);
  return { type: 'updatePosition', recordId: position.id, body };
}

/**
 * A profile has no `updatedAt`, so this only fills gaps. It omits the contact details, which every
 * link shows and which the user may have removed on another phone.
 */
function createProfileMutation(profile: Profile, restored: Profile): Mutation {
  const displayName = restored.displayName ?? profile.displayName;
  const body = getChangedFields(restored, {
    ...(displayName !== null && { displayName }),
    birthDate: restored.birthDate ?? profile.birthDate,
    gender: restored.gender ?? profile.gender,
    headline: restored.headline ?? profile.headline,
    hideAgeByDefault: restored.hideAgeByDefault || profile.hideAgeByDefault,
    hideGenderByDefault: restored.hideGenderByDefault || profile.hideGenderByDefault,
  });
  return { type: 'updateProfile', recordId: profile.id, body };
}

function createCertTypeMutations(phone: Snapshot, restored: Snapshot): Mutation[] {
  const restoredPeriods = new Map(
    restored.certTypes.map(({ code, validityMonths }) => [code, validityMonths]),
  );
  return phone.certTypes
    .filter(({ code, validityMonths }) => restoredPeriods.get(code) !== validityMonths)
    .map(({ code, ...body }) => ({ type: 'saveCertType', recordId: code, body }));
}
