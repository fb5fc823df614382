import { type PDF, PdfArray, PdfDict, type PdfRef, PdfStream } from '@libpdf/core';
import { countUnmatchedOperators } from './graphics-state';
import { createResolver, decodeStream, getItems, type Resolver, viewAsBuffer } from './objects';

/** Paints `operators` above the page's content, in the page's initial graphics state. */
export function appendContent(pdf: PDF, page: PdfDict, operators: string): void {
  const resolve = createResolver(pdf);
  const streams = getItems(page, 'Contents', resolve).filter((item) => item instanceof PdfStream);
  const content = streams
    .map((stream) => viewAsBuffer(decodeStream(stream, resolve)).toString('latin1'))
    .join('\n');
  const { saveCount, restoreCount } = countUnmatchedOperators(content);
  const prefix = 'q\n'.repeat(restoreCount + 1);
  const suffix = `\n${'Q\n'.repeat(saveCount + 1)}${operators}\n`;
  page.set(
    'Contents',
    new PdfArray([
      pdf.createStream({}, Buffer.from(prefix)),
      ...streams.map((stream) => getStreamRef(pdf, stream)),
      pdf.createStream({}, Buffer.from(suffix)),
    ]),
  );
}

export function getStreamRef(pdf: PDF, stream: PdfStream): PdfRef {
  return pdf.context.getRef(stream) ?? pdf.register(stream);
}

/** Adds `xObject` to the page's resources, which other pages can share, under an unused name. */
export function addXObject(page: PdfDict, xObject: PdfRef, resolve: Resolver): string {
  const xObjects = getXObjects(page, resolve);
  let index = xObjects.size;
  while (xObjects.has(`Vault${index}`)) index += 1;
  xObjects.set(`Vault${index}`, xObject);
  return `Vault${index}`;
}

export function getXObjects(page: PdfDict, resolve: Resolver): PdfDict {
  return getOrCreateDict(getOrCreateDict(page, 'Resources', resolve), 'XObject', resolve);
}

function getOrCreateDict(parent: PdfDict, key: string, resolve: Resolver): PdfDict {
  const existing = parent.getDict(key, resolve);
  if (existing) return existing;
  const created = new PdfDict();
  parent.set(key, created);
  return created;
}
