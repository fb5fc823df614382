import { isDeepStrictEqual } from 'node:util';
import type { RateLimit } from '../../../http/rate-limiter';
import type { PdfTemplate } from '../../../pdf/pdf-processor';
import { getDocuments } from '../../documents/documents.repository';
import { findLimitError, mergeDocuments } from '../../merge/merge.service';
import {
  authorizeVisit,
  createUnavailableError,
  type LinkRequest,
  type Visit,
} from '../access/authorize-visit';
import { groupDocuments } from '../document-groups';
import type { RecipientDependencies } from '../recipient-dependencies';
import { runVisitorPdfWork } from './pdf-work';
import { buildMissingTemplate, getLinkOwner } from './shared-file';

const MERGES_PER_LINK: RateLimit = { name: 'mergesPerLink', maxCount: 20, windowSeconds: 600 };

/** Returns the visible documents as one unstamped PDF, which all visitors of the link share. */
export async function getMergedPdf(
  dependencies: RecipientDependencies,
  request: LinkRequest,
): Promise<{ visit: Visit; template: PdfTemplate }> {
  const visit = await authorizeVisit(dependencies, request);
  const { link, documents } = visit;
  if (documents.length === 0) throw createUnavailableError();
  const limitError = findLimitError(documents);
  if (limitError) throw limitError;

  const pendingDocument = documents.find(({ templateId }) => templateId === null);
  if (pendingDocument) {
    await buildMissingTemplate(dependencies, link, pendingDocument.id);
    return getMergedPdf(dependencies, request);
  }

  const parts = listParts(visit);
  const template = await dependencies.mergedPdfCache.getOrCompute(parts, () =>
    mergeParts(dependencies, visit),
  );

  // The owner can withdraw the link, or hide or redact a document, during the merge.
  const currentVisit = await authorizeVisit(dependencies, request);
  if (isDeepStrictEqual(listParts(currentVisit), parts)) return { visit: currentVisit, template };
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

  return runVisitorPdfWork(dependencies, link.id, async () => {
    const documentIds = listParts(visit).map(({ id }) => id);
    const documents = await getDocuments(dependencies.database, link.userId, documentIds);
    return mergeDocuments(dependencies, getLinkOwner(link), documents, null);
  });
}
