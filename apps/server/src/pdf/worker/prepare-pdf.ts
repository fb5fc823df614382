import { MAX_PAGE_COUNT, type Redaction } from '@vault/domain';
import type { PreparedPdf } from '../pdf-processor';
import { validatePageCount } from './page-count';
import { generateAppearances } from './pdfium/appearances';
import { hasSignature, saveDecryptedCopy, withDocument } from './pdfium/document';
import { redactTemplate } from './redact-template';
import type { TaskContext } from './task-context';
import { buildTemplate } from './template/build-template';

export async function preparePdf(
  context: TaskContext,
  original: Uint8Array,
  redactions: Redaction[],
): Promise<PreparedPdf> {
  const prepared = await withDocument(context.pdfium, { bytes: original }, async (document) => {
    validatePageCount(document.pageCount, MAX_PAGE_COUNT);
    generateAppearances(document);
    const template = await buildTemplate(saveDecryptedCopy(document), document.pageCount);
    return { template, isSigned: hasSignature(document) };
  });
  if (redactions.length === 0) return prepared;
  return { ...prepared, template: await redactTemplate(context, prepared.template, redactions) };
}
