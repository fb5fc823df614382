import { isLiveForPosition, isPrivateDocument } from '@vault/domain';
import type { Transaction } from '../../database/database';
import type { DocumentRow } from '../../database/tables/records';
import { ApiError, createNotFoundError } from '../../http/api-error';
import { getDocuments } from '../documents/documents.repository';
import { listPositions } from '../positions/positions.repository';
import type { MutationContext } from '../sync/mutation';
import { getLinkRowState } from './link-record';
import { listLinks } from './links.repository';

/** The link's positions become `positionIds` plus the positions of its documents. */
export async function setLinkContents(
  { transaction, user }: MutationContext,
  linkId: string,
  { documentIds, positionIds }: { documentIds: string[]; positionIds: string[] },
): Promise<void> {
  const documents = await getDocuments(transaction, user.id, documentIds);
  const privateDocument = documents.find(isPrivateDocument);
  if (privateDocument) {
    throw new ApiError('document_private', `Document ${privateDocument.id} is private`);
  }

  const ownPositionIds = new Set((await listPositions(transaction, user.id)).map(({ id }) => id));
  const unknownPositionId = positionIds.find((id) => !ownPositionIds.has(id));
  if (unknownPositionId) throw createNotFoundError('position', unknownPositionId);

  await transaction.deleteFrom('linkItems').where('linkId', '=', linkId).execute();
  await insertLinkItems(
    transaction,
    documents.map(({ id }) => ({ linkId, documentId: id })),
  );

  const documentPositionIds = documents.flatMap(({ positionId }) => positionId ?? []);
  await replaceLinkPositions(
    transaction,
    linkId,
    new Set([...positionIds, ...documentPositionIds]),
  );
}

/** Call for a new or moved document. `linkIds`, if given, limits which live links take it. */
export async function addToLiveLinks(
  { transaction, user, now }: MutationContext,
  document: DocumentRow,
  linkIds: string[] | undefined,
): Promise<void> {
  if (document.positionId === null || isPrivateDocument(document)) return;

  const liveLinks = (await listLinks(transaction, user.id))
    .filter((link) => linkIds?.includes(link.id) ?? true)
    .filter((link) =>
      isLiveForPosition({ ...link, state: getLinkRowState(link, now) }, document.positionId),
    );
  await insertLinkItems(
    transaction,
    liveLinks.map(({ id }) => ({ linkId: id, documentId: document.id })),
  );
}

export async function removeFromLinks(transaction: Transaction, documentId: string): Promise<void> {
  await transaction.deleteFrom('linkItems').where('documentId', '=', documentId).execute();
}

async function insertLinkItems(
  transaction: Transaction,
  items: { linkId: string; documentId: string }[],
): Promise<void> {
  if (items.length === 0) return;
  await transaction
    .insertInto('linkItems')
    .values(items)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function replaceLinkPositions(
  transaction: Transaction,
  linkId: string,
  positionIds: Set<string>,
): Promise<void> {
  await transaction.deleteFrom('linkPositions').where('linkId', '=', linkId).execute();
  if (positionIds.size === 0) return;
  await transaction
    .insertInto('linkPositions')
    .values([...positionIds].map((positionId) => ({ linkId, positionId })))
    .execute();
}
