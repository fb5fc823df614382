import { isDeepStrictEqual } from 'node:util';
import {
  canAddDocument,
  computeValidUntil,
  DEFAULT_DOCUMENT_FIELDS,
  isPrivateDocument,
  resolveRedactions,
  type DocumentInput,
  type DocumentPatch,
} from '@vault/domain';
import type { DocumentRow } from '../../database/tables/records';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import { listCertTypes } from '../cert-types/cert-types.repository';
import { BUILD_TEMPLATE_JOB } from '../files/file-job-types';
import { deleteDocumentFiles, enqueueTemplateDeletion } from '../files/file-deletion';
import { addToLiveLinks, removeFromLinks } from '../links/link-contents';
import { findPosition } from '../positions/positions.repository';
import { scheduleReminder } from '../reminders/reminders.service';
import type { MutationContext } from '../sync/mutation';
import * as repository from './documents.repository';

/** Bounds the snapshot on the paid tier, which has no plan limit. */
const MAX_DOCUMENT_COUNT = 25_000;

/** For an existing document, fields that `input` omits keep their values, `isPrivate` included. */
export async function saveDocument(
  context: MutationContext,
  id: string,
  input: DocumentInput,
): Promise<void> {
  const existing = await repository.findDocument(context.transaction, context.user.id, id);
  await (existing ? patchDocument(context, id, input) : createDocument(context, id, input));
}

async function createDocument(
  context: MutationContext,
  id: string,
  { linkIds, removedRedactions, ...fields }: DocumentInput,
): Promise<void> {
  const { transaction, user, tier, now } = context;
  const documentCount = await repository.countDocuments(transaction, user.id);
  if (!canAddDocument(tier, documentCount)) {
    throw new ApiError(
      'document_limit_reached',
      `documentCount ${documentCount} has reached maxDocumentCount of tier ${tier}`,
    );
  }
  if (documentCount >= MAX_DOCUMENT_COUNT) {
    throw new ApiError(
      'account_limit_reached',
      `documentCount has reached MAX_DOCUMENT_COUNT ${MAX_DOCUMENT_COUNT}`,
    );
  }

  const document = await repository.insertDocument(transaction, {
    ...DEFAULT_DOCUMENT_FIELDS,
    validUntil: computeValidUntil(fields, await listCertTypes(transaction, user)),
    ...fields,
    id,
    userId: user.id,
    positionId: await resolvePositionId(context, fields.positionId ?? null),
    redactions: JSON.stringify(fields.redactions ?? []),
    createdAt: now,
    updatedAt: now,
  });
  await addToLiveLinks(context, document, linkIds);
  await scheduleReminder(context, document);
}

export async function patchDocument(
  context: MutationContext,
  id: string,
  patch: DocumentPatch,
): Promise<void> {
  const { transaction, user, now } = context;
  const previous = await repository.getDocument(transaction, user.id, id);

  const { linkIds, positionId, redactions, removedRedactions, ...fields } = patch;
  const resolved = resolveRedactions(previous, patch);
  const hasNewBoxes = resolved && !isDeepStrictEqual(resolved.redactions, previous.redactions);
  const redactionChanges = resolved && {
    ...resolved,
    redactions: JSON.stringify(resolved.redactions),
  };
  const document = await repository.updateDocument(transaction, previous, {
    ...fields,
    ...redactionChanges,
    // Dropped in this transaction, so that no copy without the new boxes is served.
    ...(hasNewBoxes && { template: null }),
    positionId:
      positionId === undefined ? previous.positionId : await resolvePositionId(context, positionId),
    updatedAt: now,
  });

  if (hasNewBoxes) {
    assertRedactedPagesExist(document);
    await enqueueTemplateDeletion(transaction, previous);
    await enqueueJob(transaction, BUILD_TEMPLATE_JOB, { userId: user.id, documentId: id });
  }
  if (isPrivateDocument(document)) await removeFromLinks(transaction, id);
  if (document.positionId !== previous.positionId) await addToLiveLinks(context, document, linkIds);
  await scheduleReminder(context, document);
}

export async function deleteDocument(
  { transaction, user }: MutationContext,
  id: string,
): Promise<void> {
  const document = await repository.deleteDocument(transaction, user.id, id);
  await deleteDocumentFiles(transaction, document);
}

/** A box beyond the last page covers nothing, so a client that counts from 1 would leak text. */
function assertRedactedPagesExist(document: DocumentRow): void {
  const { redactions, redactedFileSha256, fileSha256, pageCount } = document;
  if (pageCount === null || redactedFileSha256 !== fileSha256) return;
  const box = redactions.find(({ pageIndex }) => pageIndex >= pageCount);
  if (!box) return;
  throw new ApiError(
    'invalid_request',
    `redactions: pageIndex ${box.pageIndex} must be less than pageCount ${pageCount}`,
  );
}

/** A position that was deleted on another phone must not cost the document, so it becomes `null`. */
async function resolvePositionId(
  { transaction, user }: MutationContext,
  positionId: string | null,
): Promise<string | null> {
  if (positionId === null) return null;
  return (await findPosition(transaction, user.id, positionId))?.id ?? null;
}
