import { isDeepStrictEqual } from 'node:util';
import type { DataKeyOwner } from '../../crypto/keyring';
import type { DocumentRow } from '../../database/tables/records';
import type { Dependencies } from '../../dependencies';
import type { ConcurrencyLimit } from '../../concurrency/concurrency-limiter';
import type { MergePart, PdfTemplate } from '../../pdf/pdf-processor';
import { retryOnStaleFile, StaleFileError } from '../../storage/stale-file';
import { getDocuments } from '../documents/documents.repository';
import { ensureTemplate } from '../files/templates.service';
import {
  createTooLargeError,
  findInputSizeError,
  findLimitError,
  sumFileSizes,
} from './merge-limits';

const MERGES_PER_OWNER: ConcurrencyLimit = { name: 'mergesPerOwner', maxCount: 1 };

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
