import { isDeepStrictEqual } from 'node:util';
import type { RateLimit } from '../../../http/rate-limiter';
import type { PdfTemplate } from '../../../pdf/pdf-processor';
import { findLimitError } from '../../merge/merge-limits';
import { mergeDocuments } from '../../merge/merge.service';
import {
  authorizeVisit,
  DocumentUnavailableError,
  type LinkRequest,
  type Visit,
} from '../access/authorize-visit';
import { groupDocuments } from '../document-groups';
import type { RecipientDependencies } from '../recipient-dependencies';
import { runVisitorPdfWork } from './pdf-work';
import { buildSharedTemplate, getLinkOwner } from './shared-file';

const MERGES_PER_LINK: RateLimit = { name: 'mergesPerLink', maxCount: 20, windowSeconds: 600 };

/** Returns the visible documents as one unstamped PDF, which all visitors of the link share. */
export async function getMergedPdf(
  dependencies: RecipientDependencies,
  request: LinkRequest,
): Promise<{ visit: Visit; template: PdfTemplate }> {
  const visit = await authorizeVisit(dependencies, request);
  const { link, documents } = visit;
  if (documents.length === 0) throw new DocumentUnavailableError();
  const limitError = findLimitError(documents);
  if (limitError) throw limitError;

  const pendingDocument = documents.find(({ templateId }) => templateId === null);
  if (pendingDocument) {
    await buildSharedTemplate(dependencies, link, pendingDocument.id);
    return getMergedPdf(dependencies, request);
  }

  const parts = listParts(visit);
  const merge = dependencies.mergedPdfCache.getOrCompute(parts, () =>
    mergeParts(dependencies, visit),
  );
  await Promise.allSettled([merge]);

  // The PDF or its error counts only if the owner has not changed the link or a part meanwhile.
  const currentVisit = await authorizeVisit(dependencies, request);
  const isCurrent = isDeepStrictEqual(listParts(currentVisit), parts);
  if (isCurrent) return { visit: currentVisit, template: await merge };
  return getMergedPdf(dependencies, request);
}

/** Everything on which the merged PDF depends, in the order of the page. */
function listParts(visit: Visit) {
  return groupDocuments(visit)
    .flatMap(({ documents }) => documents)
    .map(({ id, title, templateId }) => ({ id, title, templateId }));
}

async function mergeParts(dependencies: RecipientDependencies, visit: Visit): Promise<PdfTemplate> {
  const { link } = visit;
  await dependencies.rateLimiter.consumeLimit(MERGES_PER_LINK, link.id);

  const documentIds = listParts(visit).map(({ id }) => id);
  return runVisitorPdfWork(dependencies, link.id, () =>
    mergeDocuments(dependencies, getLinkOwner(link), documentIds, null),
  );
}
