import { PDF } from '@libpdf/core';
import { MAX_PAGE_COUNT, type Redaction } from '@vault/domain';
import type { PreparedPdf } from '../pdf-processor';
import { validatePageCount } from './page-count';
import { generateAppearances } from './pdfium/appearances';
import { hasSignature, saveDecryptedCopy, withDocument } from './pdfium/document';
import { rasterizeDocument } from './rasterize-document';
import type { TaskContext } from './task-context';
import { buildTemplate } from './template/build-template';
import { isLoadedWithoutLoss } from './template/fidelity';

export function preparePdf(
  context: TaskContext,
  original: Uint8Array,
  redactions: Redaction[],
): Promise<PreparedPdf> {
  return withDocument(context.pdfium, { bytes: original }, async (document) => {
    validatePageCount(document.pageCount, MAX_PAGE_COUNT);
    const isSigned = hasSignature(document);
    generateAppearances(document);

    if (redactions.length === 0) {
      const pdf = await PDF.load(saveDecryptedCopy(document));
      if (isLoadedWithoutLoss(pdf, document.pageCount)) {
        return { template: await buildTemplate(pdf), isSigned };
      }
    }
    const rasterizedPdf = await rasterizeDocument(context, document, redactions);
    return { template: await buildTemplate(rasterizedPdf), isSigned };
  });
}
