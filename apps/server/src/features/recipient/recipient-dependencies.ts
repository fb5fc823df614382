import type { Dependencies } from '../../dependencies';
import type { PdfTemplate } from '../../pdf/pdf-processor';
import { commitAccessEvents, type NewAccessEvent } from '../access-log/access-log.repository';
import { findSharedLink, type SharedLinkKey } from './access/shared-link.repository';
import { createBatcher } from './batcher';
import { createResultCache } from './files/result-cache';

const MEBIBYTE = 1024 * 1024;

export type RecipientDependencies = ReturnType<typeof createRecipientDependencies>;

/** Adds the per-process state of the recipient routes. */
export function createRecipientDependencies(dependencies: Dependencies) {
  const { pool } = dependencies;

  const readLinkInBatch = createBatcher(async (key: SharedLinkKey, calls: null[]) => {
    const row = await findSharedLink(pool, key);
    return calls.map(() => row);
  });

  return {
    ...dependencies,
    /** Not a cache: concurrent requests share a query that starts after all of them arrived. */
    readSharedLink: (key: SharedLinkKey) => readLinkInBatch(key, null),
    /**
     * Resolves to the visitor number after the commit. Numbering locks one row per link, so separate
     * inserts would each wait for the previous one's disk flush.
     */
    writeAccessEvent: createBatcher((linkId: string, events: NewAccessEvent[]) =>
      commitAccessEvents(pool, linkId, events),
    ),
    mergedPdfCache: createResultCache<PdfTemplate>(128 * MEBIBYTE, ({ bytes }) => bytes.length),
    overlayCache: createResultCache<Buffer>(4 * MEBIBYTE, (overlay) => overlay.length),
    pageImageCache: createResultCache<Uint8Array>(32 * MEBIBYTE, (image) => image.length),
  };
}
