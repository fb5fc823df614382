import { randomUUID } from 'node:crypto';
import { hasOutdatedRedactions } from '@vault/domain';
import type { DataKeyOwner } from '../../crypto/keyring';
import type { DocumentRow, StoredTemplate } from '../../database/tables/records';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { ConcurrencyLimit } from '../../concurrency/concurrency-limiter';
import type { RateLimit } from '../../http/rate-limiter';
import type { PdfTemplate } from '../../pdf/pdf-processor';
import { retryOnStaleFile } from '../../storage/stale-file';
import { findDocument, getDocument } from '../documents/documents.repository';
import { enqueueTemplateDeletion } from './file-deletion';
import { getOriginalKey, getTemplateKey } from './file-keys';
import { setMissingTemplate } from './files.repository';

const BUILDS_PER_DOCUMENT: ConcurrencyLimit = { name: 'buildsPerDocument', maxCount: 1 };
const BUILDS_PER_USER: RateLimit = { name: 'buildsPerUser', maxCount: 300, windowSeconds: 600 };

function assertFileStored(document: DocumentRow): void {
  if (document.fileSha256 !== null) return;
  throw new ApiError('file_not_stored', `Document ${document.id} has no stored file`);
}

export function createStoredTemplate({ placeholder, pageSizes }: PdfTemplate): StoredTemplate {
  return { id: randomUUID(), placeholder, pageSizes };
}

/**
 * Returns the file key of the sanitised and redacted copy of `document`, which is built if it is
 * missing. Everything that leaves the server for a third party is derived from this copy.
 */
export async function ensureTemplate(
  dependencies: Dependencies,
  owner: DataKeyOwner,
  document: DocumentRow,
): Promise<string> {
  assertFileStored(document);
  if (hasOutdatedRedactions(document)) {
    throw new ApiError(
      'redactions_outdated',
      `redactedFileSha256 of document ${document.id} is not its fileSha256`,
    );
  }
  const { id, template } = document;
  if (template) return getTemplateKey(document, template.id);

  await buildMissingTemplate(dependencies, owner, id);
  const currentDocument = await getDocument(dependencies.database, owner.id, id);
  return ensureTemplate(dependencies, owner, currentDocument);
}

/** Does nothing for a document that is deleted, or that has a template or cannot have one. */
export function buildMissingTemplate(
  dependencies: Dependencies,
  owner: DataKeyOwner,
  documentId: string,
): Promise<void> {
  const { concurrencyLimiter, database } = dependencies;
  // Reads the row after the wait, so that requests which queued behind a build do not repeat it.
  return concurrencyLimiter.runWithLimit(BUILDS_PER_DOCUMENT, documentId, () =>
    retryOnStaleFile(async () => {
      const document = await findDocument(database, owner.id, documentId);
      if (!document?.fileSha256 || document.template || hasOutdatedRedactions(document)) return;
      await buildTemplate(dependencies, owner, document);
    }),
  );
}

async function buildTemplate(
  dependencies: Dependencies,
  owner: DataKeyOwner,
  document: DocumentRow,
): Promise<void> {
  const { database, encryptedFiles, memoryBudget, pdfProcessor, rateLimiter } = dependencies;
  await rateLimiter.consumeLimit(BUILDS_PER_USER, owner.id);

  await memoryBudget.runWithReservation(document.sizeBytes ?? 0, async () => {
    const original = await encryptedFiles.readFile(owner, getOriginalKey(document));
    const prepared = await pdfProcessor.preparePdf(original, document.redactions);
    const template = createStoredTemplate(prepared.template);
    const key = getTemplateKey(document, template.id);
    await encryptedFiles.writeFile(owner, key, prepared.template.bytes);

    const isCurrent = await setMissingTemplate(database, document, template);
    if (!isCurrent) await enqueueTemplateDeletion(database, { ...document, template });
  });
}
