import { isDeepStrictEqual } from 'node:util';
import { MAX_MERGE_DOCUMENT_COUNT, MAX_MERGE_PAGE_COUNT } from '@vault/domain';
import type { DataKeyOwner } from '../../crypto/keyring';
import type { DocumentRow } from '../../database/tables/records';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { ConcurrencyLimit } from '../../concurrency/concurrency-limiter';
import type { MergePart, PdfTemplate } from '../../pdf/pdf-processor';
import { retryOnStaleFile, StaleFileError } from '../../storage/stale-file';
import { getDocuments } from '../documents/documents.repository';
import { ensureTemplate } from '../files/templates.service';

/** The PDF process holds several copies of its input. */
const MAX_MERGE_INPUT_BYTES = 128 * 1024 * 1024;
const MERGES_PER_OWNER: ConcurrencyLimit = { name: 'mergesPerOwner', maxCount: 1 };
const REPORTED_DOCUMENT_COUNT = 3;

interface StoredPart {
  title: string;
  templateKey: string;
}

/**
 * Joins the sanitised and redacted copies of `documentIds`, which must not be empty. With
 * `maxSizeBytes` `null`, no image is recompressed.
 */
export function mergeDocuments(
  dependencies: Dependencies,
  owner: DataKeyOwner,
  documentIds: string[],
  maxSizeBytes: number | null,
): Promise<PdfTemplate> {
  const { concurrencyLimiter, database } = dependencies;
  return concurrencyLimiter.runWithLimit(MERGES_PER_OWNER, owner.id, () =>
    retryOnStaleFile(async () => {
      const documents = await getDocuments(database, owner.id, documentIds);
      return mergeTemplates(dependencies, owner, documents, maxSizeBytes);
    }),
  );
}

async function mergeTemplates(
  dependencies: Dependencies,
  owner: DataKeyOwner,
  documents: DocumentRow[],
  maxSizeBytes: number | null,
): Promise<PdfTemplate> {
  const limitError = findLimitError(documents);
  if (limitError) throw limitError;

  // A build reserves memory too, so it must not run inside the reservation below.
  const storedParts: StoredPart[] = [];
  for (const document of documents) {
    const templateKey = await ensureTemplate(dependencies, owner, document);
    storedParts.push({ title: document.title, templateKey });
  }

  const { memoryBudget, pdfProcessor } = dependencies;
  const result = await memoryBudget.runWithReservation(sumFileSizes(documents), async () =>
    pdfProcessor.mergePdfs(await readParts(dependencies, owner, storedParts), maxSizeBytes),
  );
  if (result.status === 'tooLarge') throw createTooLargeError(documents, result.partSizesBytes);
  await assertSameRedactions(dependencies, owner, documents);
  return result.template;
}

/** Returns the `merge_limit_exceeded` that `mergeDocuments` would throw, without reading a file. */
export function findLimitError(
  documents: Pick<DocumentRow, 'pageCount' | 'sizeBytes'>[],
): ApiError | undefined {
  return (
    findDocumentCountError(documents.length) ??
    findPageCountError(sumNumbers(documents.map(({ pageCount }) => pageCount ?? 0))) ??
    findInputSizeError(sumFileSizes(documents))
  );
}

export function findDocumentCountError(documentCount: number): ApiError | undefined {
  if (documentCount <= MAX_MERGE_DOCUMENT_COUNT) return undefined;
  return new ApiError(
    'merge_limit_exceeded',
    `documentCount ${documentCount} exceeds MAX_MERGE_DOCUMENT_COUNT ${MAX_MERGE_DOCUMENT_COUNT}`,
  );
}

function findPageCountError(pageCount: number): ApiError | undefined {
  if (pageCount <= MAX_MERGE_PAGE_COUNT) return undefined;
  return new ApiError(
    'merge_limit_exceeded',
    `pageCount ${pageCount} exceeds MAX_MERGE_PAGE_COUNT ${MAX_MERGE_PAGE_COUNT}`,
    { pageCount },
  );
}

function findInputSizeError(sizeBytes: number): ApiError | undefined {
  if (sizeBytes <= MAX_MERGE_INPUT_BYTES) return undefined;
  return new ApiError(
    'merge_limit_exceeded',
    `sizeBytes ${sizeBytes} exceeds MAX_MERGE_INPUT_BYTES ${MAX_MERGE_INPUT_BYTES}`,
    { sizeBytes },
  );
}

async function readParts(
  { encryptedFiles }: Dependencies,
  owner: DataKeyOwner,
  storedParts: StoredPart[],
): Promise<MergePart[]> {
  const parts: MergePart[] = [];
  let inputSizeBytes = 0;
  for (const { title, templateKey } of storedParts) {
    const templateBytes = await encryptedFiles.readFile(owner, templateKey);
    parts.push({ title, templateBytes });

    // A rasterised template can be much larger than the original, whose size was checked.
    inputSizeBytes += templateBytes.length;
    const sizeError = findInputSizeError(inputSizeBytes);
    if (sizeError) throw sizeError;
  }
  return parts;
}

/** A merge can queue and run for minutes, and its result must not lack boxes stored meanwhile. */
async function assertSameRedactions(
  { database }: Dependencies,
  owner: DataKeyOwner,
  documents: DocumentRow[],
): Promise<void> {
  const documentIds = documents.map(({ id }) => id);
  const changedDocument = (await getDocuments(database, owner.id, documentIds)).find(
    ({ redactions }, index) => !isDeepStrictEqual(redactions, documents[index]?.redactions),
  );
  if (!changedDocument) return;
  throw new StaleFileError(`redactions of document ${changedDocument.id} changed during the merge`);
}

function createTooLargeError(documents: DocumentRow[], partSizesBytes: number[]): ApiError {
  const sizeBytes = sumNumbers(partSizesBytes);
  const documentIds = documents
    .map(({ id }, index) => ({ id, sizeBytes: partSizesBytes[index] ?? 0 }))
    .sort((left, right) => right.sizeBytes - left.sizeBytes)
    .slice(0, REPORTED_DOCUMENT_COUNT)
    .map(({ id }) => id);
  return new ApiError(
    'merge_too_large',
    `The smallest legible result has about ${sizeBytes} bytes, which exceeds maxSizeBytes`,
    { sizeBytes, documentIds },
  );
}

function sumFileSizes(documents: Pick<DocumentRow, 'sizeBytes'>[]): number {
  return sumNumbers(documents.map(({ sizeBytes }) => sizeBytes ?? 0));
}

function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, value) => sum + value, 0);
}
