import { randomUUID } from 'node:crypto';
import { hasOutdatedRedactions } from '@vault/domain';
import type { DataKeyOwner } from '../../crypto/keyring';
import type { DocumentRow, StoredTemplate } from '../../database/tables/records';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { ConcurrencyLimit } from '../../http/concurrency-limiter';
import type { RateLimit } from '../../http/rate-limiter';
import type { PdfTemplate } from '../../pdf/pdf-processor';
import { getDocument } from '../documents/documents.repository';
import { enqueueTemplateDeletion } from './file-deletion';
import { getOriginalKey, getTemplateKey } from './file-keys';
import { setMissingTemplate } from './files.repository';

const BUILDS_PER_DOCUMENT: ConcurrencyLimit = { name: 'buildsPerDocument', maxCount: 1 };
const BUILDS_PER_USER: RateLimit = { name: 'buildsPerUser', maxCount: 300, windowSeconds: 600 };

export interface TemplateFile extends StoredTemplate {
  key: string;
}

function assertFileStored(document: DocumentRow): void {
  if (document.fileSha256 !== null) return;
  throw new ApiError('file_not_stored', `Document ${document.id} has no stored file`);
}

export async function writeTemplate(
  { encryptedFiles }: Dependencies,
  owner: DataKeyOwner,
  document: DocumentRow,
  { bytes, placeholder, pageSizes }: PdfTemplate,
): Promise<StoredTemplate> {
  const id = randomUUID();
  await encryptedFiles.writeFile(owner, getTemplateKey(document, id), bytes);
  return { id, placeholder, pageSizes };
}

/**
 * Returns the sanitised and redacted copy of `document`, building it from the original if it is
 * missing. Everything that leaves the server for a third party is derived from this copy.
 */
export async function ensureTemplate(
  dependencies: Dependencies,
  owner: DataKeyOwner,
  document: DocumentRow,
): Promise<TemplateFile> {
  assertFileStored(document);
  if (hasOutdatedRedactions(document)) {
    throw new ApiError(
      'redactions_outdated',
      `redactedFileSha256 of document ${document.id} is not its fileSha256`,
    );
  }
  if (document.template)
    return { ...document.template, key: getTemplateKey(document, document.template.id) };

  await dependencies.concurrencyLimiter.runWithLimit(BUILDS_PER_DOCUMENT, document.id, () =>
    buildMissingTemplate(dependencies, owner, document.id),
  );
  return ensureTemplate(
    dependencies,
    owner,
    await getDocument(dependencies.database, owner.id, document.id),
  );
}

/** Reads the row again, so that requests which queued behind a build do not repeat it. */
async function buildMissingTemplate(
  dependencies: Dependencies,
  owner: DataKeyOwner,
  documentId: string,
): Promise<void> {
  const { database, encryptedFiles, memoryBudget, pdfProcessor, rateLimiter } = dependencies;
  const document = await getDocument(database, owner.id, documentId);
  if (document.template || hasOutdatedRedactions(document)) return;
  await rateLimiter.consumeLimit(BUILDS_PER_USER, owner.id);

  const template = await memoryBudget.runWithReservation(document.sizeBytes ?? 0, async () => {
    const original = await encryptedFiles.readFile(owner, getOriginalKey(document));
    const prepared = await pdfProcessor.preparePdf(original, document.redactions);
    return writeTemplate(dependencies, owner, document, prepared.template);
  });
  const isCurrent = await setMissingTemplate(database, document, template);
  if (!isCurrent) await enqueueTemplateDeletion(database, { ...document, template });
}
