import { hasFeature, idSchema, isDocumentServable } from '@vault/domain';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../../http/api-error';
import { getLinkPath, getLinkRowState } from '../../links/link-record';
import { getEntitlement } from '../../users/entitlement';
import type { RecipientDependencies } from '../recipient-dependencies';
import type { SelectedDocument, SharedLink, SharedPosition } from './shared-link.repository';
import { readVisitorCookie, verifyVisitor, type Visitor } from './visitor-cookie';

export interface LinkRoute {
  Params: { token: string; documentId?: string };
}

export type LinkRequest = FastifyRequest<LinkRoute>;

/** A request for an active link, whose PIN is not checked yet. */
export interface VisitAttempt {
  /** A paid option is `true` only while the owner's tier includes it. */
  link: SharedLink;
  linkPath: string;
  visitor: Visitor;
  now: Date;
}

export interface Visit extends VisitAttempt {
  /** Only documents that the recipient may get. */
  documents: SelectedDocument[];
  positions: SharedPosition[];
}

export interface DocumentVisit extends VisitAttempt {
  document: SelectedDocument;
}

export class PinRequiredError extends Error {
  constructor(readonly attempt: VisitAttempt) {
    super(`The visitor has no PIN grant for link ${attempt.link.id}`);
  }
}

/** For a visitor who may open the link. It is the same whether or not the document exists. */
export class DocumentUnavailableError extends ApiError {
  constructor() {
    super('not_found', 'The link has no such visible document');
  }
}

export function createUnavailableError(): ApiError {
  return new ApiError('not_found', 'The link is not available');
}

/**
 * The access check of every recipient route: state, expiry, PIN, selection and privacy, read from
 * the database on each call. Rejects with `not_found` or a `PinRequiredError`. A `documentId`
 * limits `documents` to that one.
 */
export async function authorizeVisit(
  dependencies: RecipientDependencies,
  request: LinkRequest,
  documentId?: string,
): Promise<Visit> {
  const { attempt, documents, positions } = await readActiveLink(dependencies, request, documentId);
  const needsPin = attempt.link.pinHash !== null && !attempt.visitor.hasPinGrant;
  if (needsPin) throw new PinRequiredError(attempt);
  return { ...attempt, positions, documents: documents.filter(isDocumentServable) };
}

/** `authorizeVisit` for a route with a `documentId`. */
export async function authorizeDocumentVisit(
  dependencies: RecipientDependencies,
  request: LinkRequest,
): Promise<DocumentVisit> {
  // PostgreSQL would reject a malformed UUID. It becomes `undefined`, which matches no document.
  const documentId = idSchema.safeParse(request.params.documentId).data;
  const { documents, positions, ...attempt } = await authorizeVisit(
    dependencies,
    request,
    documentId,
  );
  const document = documents.find(({ id }) => id === documentId);
  if (!document) throw new DocumentUnavailableError();
  return { ...attempt, document };
}

/** For the routes that grant access. They must send nothing of `link`. */
export async function getVisitAttempt(
  dependencies: RecipientDependencies,
  request: LinkRequest,
): Promise<VisitAttempt> {
  return (await readActiveLink(dependencies, request)).attempt;
}

async function readActiveLink(
  { clock, keyring, readSharedLink }: RecipientDependencies,
  request: LinkRequest,
  documentId?: string,
) {
  const { token } = request.params;
  const row = await readSharedLink({ token, documentId });
  const now = clock.getNow();
  if (!row || getLinkRowState(row, now) !== 'active') throw createUnavailableError();

  const { documents, positions, ...link } = row;
  const attempt: VisitAttempt = {
    link: applyTier(link, now),
    linkPath: getLinkPath(token),
    visitor: verifyVisitor(keyring, link, readVisitorCookie(request), now),
    now,
  };
  return { attempt, documents, positions };
}

/** The PIN stays after a downgrade, because a failed payment must not expose documents. */
function applyTier(link: SharedLink, now: Date): SharedLink {
  const { tier } = getEntitlement(link, now);
  return {
    ...link,
    watermark: link.watermark && hasFeature(tier, 'watermark'),
    isFair: link.isFair && hasFeature(tier, 'fairMode'),
    notifyOnFirstAccess: link.notifyOnFirstAccess && hasFeature(tier, 'accessLog'),
  };
}
