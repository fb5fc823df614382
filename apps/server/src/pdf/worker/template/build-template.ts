import { PDF } from '@libpdf/core';
import { PdfError } from '../../pdf-error';
import type { PdfTemplate } from '../../pdf-processor';
import { drawAnnotations } from './flatten-annotations';
import { createResolver } from './objects';
import { appendContent } from './page-content';
import { flattenPageTree } from './page-tree';
import { drawPlaceholder, registerPlaceholder, saveTemplate } from './placeholder-object';
import { sanitizePdf } from './sanitize-pdf';

/** `bytes` is an unencrypted PDF in which PDFium counted `expectedPageCount` pages. */
export async function buildTemplate(
  bytes: Uint8Array,
  expectedPageCount: number,
): Promise<PdfTemplate> {
  const pdf = await PDF.load(bytes);
  const pages = pdf.getPages();
  if (pages.length !== expectedPageCount) {
    const message = `page tree has ${pages.length} pages, expectedPageCount is ${expectedPageCount}`;
    throw new PdfError('invalid_pdf', message);
  }
  flattenPageTree(pdf);

  const resolve = createResolver(pdf);
  const annotationOperators = pages.map(({ dict }) => drawAnnotations(pdf, dict));
  sanitizePdf(pdf);

  const placeholder = registerPlaceholder(pdf);
  for (const { dict, index } of pages) {
    const operators = [annotationOperators[index], drawPlaceholder(dict, placeholder, resolve)];
    appendContent(pdf, dict, operators.join('\n'));
  }
  return saveTemplate(pdf, placeholder);
}
