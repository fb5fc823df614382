import { type PDF, PdfArray, PdfDict, PdfName, PdfNumber } from '@libpdf/core';
import { createResolver, type Resolver } from './objects';

const INHERITABLE_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

/** Replaces the page tree with one node, and copies inherited attributes to the pages. */
export function flattenPageTree(pdf: PDF): void {
  const pages = pdf.getPages();
  const root = pdf.register(
    PdfDict.of({
      Type: PdfName.Pages,
      Kids: new PdfArray(pages.map((page) => page.ref)),
      Count: PdfNumber.of(pages.length),
    }),
  );
  for (const { dict } of pages) {
    copyInheritedAttributes(dict, createResolver(pdf));
    dict.set('Parent', root);
  }
  pdf.getCatalog().set('Pages', root);
}

function copyInheritedAttributes(page: PdfDict, resolve: Resolver): void {
  const visited = new Set<PdfDict>();
  let ancestor = page.getDict('Parent', resolve);
  while (ancestor && !visited.has(ancestor)) {
    visited.add(ancestor);
    for (const key of INHERITABLE_KEYS) {
      const value = ancestor.get(key);
      if (value && !page.has(key)) page.set(key, value);
    }
    ancestor = ancestor.getDict('Parent', resolve);
  }
}
