import { MAX_MERGE_DOCUMENT_COUNT, MAX_MERGE_PAGE_COUNT } from '@vault/domain';
import type { DocumentRow } from '../../database/tables/records';
import { ApiError } from '../../http/api-error';

/** The PDF process holds several copies of its input. */
const MAX_MERGE_INPUT_BYTES = 128 * 1024 * 1024;
const REPORTED_DOCUMENT_COUNT = 3;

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

export function findInputSizeError(sizeBytes: number): ApiError | undefined {
  if (sizeBytes <= MAX_MERGE_INPUT_BYTES) return undefined;
  return new ApiError(
    'merge_limit_exceeded',
    `sizeBytes ${sizeBytes} exceeds MAX_MERGE_INPUT_BYTES ${MAX_MERGE_INPUT_BYTES}`,
    { sizeBytes },
  );
}

export function createTooLargeError(documents: DocumentRow[], partSizesBytes: number[]): ApiError {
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

export function sumFileSizes(documents: Pick<DocumentRow, 'sizeBytes'>[]): number {
  return sumNumbers(documents.map(({ sizeBytes }) => sizeBytes ?? 0));
}

function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, value) => sum + value, 0);
}
