import type { Dependencies } from '../../dependencies';
import type { PdfTemplate } from '../../pdf/pdf-processor';
import { createEventWriter, type EventWriter } from '../access-log/event-writer';
import { createResultCache, type ResultCache } from './files/result-cache';

const MEBIBYTE = 1024 * 1024;

/** Adds the per-process state of the recipient routes. */
export interface RecipientDependencies extends Dependencies {
  eventWriter: EventWriter;
  mergedPdfCache: ResultCache<PdfTemplate>;
  overlayCache: ResultCache<Buffer>;
  pageImageCache: ResultCache<Uint8Array>;
}

export function createRecipientDependencies(dependencies: Dependencies): RecipientDependencies {
  return {
    ...dependencies,
    eventWriter: createEventWriter(dependencies.database),
    mergedPdfCache: createResultCache(128 * MEBIBYTE, ({ bytes }) => bytes.length),
    overlayCache: createResultCache(4 * MEBIBYTE, (overlay) => overlay.length),
    pageImageCache: createResultCache(32 * MEBIBYTE, (image) => image.length),
  };
}
