import { hasFeature, idSchema, isDocumentServable } from '@vault/domain';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../../http/api-error';
import { getLinkRowState } from '../../links/link-record';
import { getEntitlement } from '../../users/entitlement';
import type { RecipientDependencies } from '../recipient-dependencies';
import {
  type SelectedDocument,
  type SharedLink,
  type SharedPosition,
} from './shared-link.repository';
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

export function createUnavailableError(): ApiError {
  return new ApiError('not_found', 'The link or document is not available');
}

/**
 * The access check of every recipient route: state, expiry, PIN, selection and privacy, read from
 * the database on each call. Rejects with `not_found` or a `PinRequiredError`.
 */
export async function authorizeVisit(
  dependencies: RecipientDependencies,
  request: LinkRequest,
): Promise<Visit> {
  const { attempt, documents, positions } = await readActiveLink(dependencies, request);
  const needsPin = attempt.link.pinHash !== null && !attempt.visitor.hasPinGrant;
  if (needsPin) throw new PinRequiredError(attempt);
  return { ...attempt, positions, documents: documents.filter(isDocumentServable) };
}

/** `authorizeVisit` for a route with a `documentId`. */
export async function authorizeDocumentVisit(
  dependencies: RecipientDependencies,
  request: LinkRequest,
): Promise<DocumentVisit> {
  const { documents, positions, ...attempt } = await authorizeVisit(dependencies, request);
  const document = documents.find(({ id }) => id === request.params.documentId?.toLowerCase());
  if (!document) throw createUnavailableError();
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
) {
  const { token, documentId } = request.params;
  // PostgreSQL rejects a malformed UUID. Without the filter, such an id matches no document.
  const documentFilter = documentId ? idSchema.safeParse(documentId).data : undefined;
  const row = await readSharedLink({ token, documentId: documentFilter });
  const now = clock.getNow();
  if (!row || getLinkRowState(row, now) !== 'active') throw createUnavailableError();

  const { documents, positions, ...link } = row;
  const attempt: VisitAttempt = {
    link: applyTier(link, now),
    linkPath: `/s/${token}`,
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
