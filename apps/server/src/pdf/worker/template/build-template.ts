import type { PDF } from '@libpdf/core';
import type { PdfTemplate } from '../../pdf-processor';
import { preserveMatrixPrecision } from './fidelity';
import { drawAnnotations } from './flatten-annotations';
import { createResolver } from './objects';
import { appendContent } from './page-content';
import { flattenPageTree } from './page-tree';
import { drawPlaceholder, registerPlaceholder, saveTemplate } from './placeholder-object';
import { sanitizePdf } from './sanitize-pdf';

/** Flattens and sanitises `pdf` in place, adds the placeholder and saves it. */
export function buildTemplate(pdf: PDF): Promise<PdfTemplate> {
  const pages = pdf.getPages();
  flattenPageTree(pdf);

  const resolve = createResolver(pdf);
  const annotationOperators = pages.map(({ dict }) => drawAnnotations(pdf, dict));
  sanitizePdf(pdf);
  preserveMatrixPrecision(pdf);

  const placeholder = registerPlaceholder(pdf);
  for (const { dict, index } of pages) {
    const operators = [annotationOperators[index], drawPlaceholder(dict, placeholder, resolve)];
    appendContent(pdf, dict, operators.join('\n'));
  }
  return saveTemplate(pdf, placeholder);
}
