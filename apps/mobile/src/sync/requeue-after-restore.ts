import {
  documentFieldsSchema,
  getChangedFields,
  positionInputSchema,
  profilePatchSchema,
  type Mutation,
  type Snapshot,
  type VaultDocument,
} from '@vault/domain';
import type { LocalData } from '../database/local-data';
import { createOutboxEntry, createUpload, type Upload } from '../database/queue-items';

/**
 * After the server was restored from a backup, a missing record is lost, not deleted. Queues what
 * the phone has beyond `restored`, but never overwrites a record that is newer in the backup.
 */
export function requeueAfterRestore(
  data: LocalData,
  phone: Snapshot,
  restored: Snapshot,
  now: Date,
): Pick<LocalData, 'outbox' | 'uploads'> {
  const documents = findNewerRecords(phone.documents, restored.documents);
  const mutations: Mutation[] = [
    createProfileMutation(phone),
    ...createCertTypeMutations(phone, restored),
    ...findNewerRecords(phone.positions, restored.positions).map((position): Mutation => ({
      type: 'createPosition',
      recordId: position.id,
      body: positionInputSchema.parse(position),
    })),
    ...documents.map((document): Mutation => ({
      type: 'createDocument',
      recordId: document.id,
      body: { ...documentFieldsSchema.parse(document), linkIds: [] },
    })),
  ];

  const uploads = phone.documents.flatMap((document) => {
    const queued = data.uploads.find(({ documentId }) => documentId === document.id);
    const file =
      queued?.file ?? (documents.includes(document) ? findLocalFile(data, document) : null);
    if (!file) return [];

    const replacedSha256s = [...(queued?.replacedSha256s ?? [])];
    const backup = restored.documents.find(({ id }) => id === document.id);
    if (backup?.fileSha256 && backup.updatedAt <= document.updatedAt)
      replacedSha256s.push(backup.fileSha256);
    return createUpload({ documentId: document.id, file, replacedSha256s });
  });

  return {
    outbox: [...data.outbox, ...mutations.map((mutation) => createOutboxEntry(mutation, now))],
    uploads,
  };
}

function findNewerRecords<Item extends { id: string; updatedAt: string }>(
  phoneRecords: Item[],
  restoredRecords: Item[],
): Item[] {
  const backupsById = new Map(restoredRecords.map((record) => [record.id, record]));
  return phoneRecords.filter((record) => {
    const backup = backupsById.get(record.id);
    if (!backup) return true;
    return (
      backup.updatedAt <= record.updatedAt &&
      Object.keys(getChangedFields(backup, record)).length > 0
    );
  });
}

function findLocalFile(
  { fileSha256s }: LocalData,
  { fileSha256, sizeBytes, pageCount }: VaultDocument,
): Upload['file'] | null {
  if (fileSha256 === null || sizeBytes === null || pageCount === null) return null;
  return fileSha256s.includes(fileSha256) ? { fileSha256, sizeBytes, pageCount } : null;
}

function createProfileMutation({ profile }: Snapshot): Mutation {
  const { displayName, timeZone, ...fields } = profile;
  const body = profilePatchSchema.parse(displayName === null ? fields : { ...fields, displayName });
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
