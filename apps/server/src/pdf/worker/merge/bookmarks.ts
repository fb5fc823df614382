import {
  type PDF,
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  type PdfRef,
  PdfString,
} from '@libpdf/core';

export interface Bookmark {
  title: string;
  pageRef: PdfRef;
}

export function addBookmarks(pdf: PDF, bookmarks: Bookmark[]): void {
  const root = PdfDict.of({ Type: PdfName.of('Outlines'), Count: PdfNumber.of(bookmarks.length) });
  const rootRef = pdf.register(root);
  let previous: { item: PdfDict; ref: PdfRef } | undefined;
  for (const { title, pageRef } of bookmarks) {
    const item = PdfDict.of({
      Title: PdfString.fromString(title),
      Parent: rootRef,
      Dest: PdfArray.of(pageRef, PdfName.of('Fit')),
    });
    const ref = pdf.register(item);
    if (previous) {
      previous.item.set('Next', ref);
      item.set('Prev', previous.ref);
    } else {
      root.set('First', ref);
    }
    root.set('Last', ref);
    previous = { item, ref };
  }
  pdf.getCatalog().set('Outlines', rootRef);
  pdf.getCatalog().set('PageMode', PdfName.of('UseOutlines'));
}
