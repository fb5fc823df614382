import { weakMapMemoize } from '@reduxjs/toolkit';
import { getRedactedFileSha256, type VaultDocument } from '@vault/domain';
import type { Upload } from '../database/queue-items';

/** Predicts `document` after the upload of `file`. Memoised, so that the result keeps its identity. */
export const applyQueuedFile = weakMapMemoize(
  (document: VaultDocument, file: Upload['file']): VaultDocument => {
    if (document.fileSha256 === file.fileSha256) return document;
    const redactedFileSha256 = getRedactedFileSha256(document, file.fileSha256);
    return { ...document, ...file, redactedFileSha256, isSigned: false };
  },
);
