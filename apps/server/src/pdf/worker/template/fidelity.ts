import { type PDF, PdfArray, PdfNumber } from '@libpdf/core';
import { createResolver, getNumbers, NAME_MAP_KEYS, visitDictionaries } from './objects';

// Guards against the ways in which loading and saving with @libpdf/core changes a page.

const REPLACEMENT_CHARACTER = '\ufffd';
const MATRIX_KEYS = ['Matrix', 'FontMatrix'];
const MATRIX_DECIMAL_COUNT = 10;

/**
 * The library skips page tree nodes that have no Type. It also decodes names as UTF-8, so that a
 * resource named in another encoding no longer matches the name in the content stream.
 */
export function isLoadedWithoutLoss(pdf: PDF, expectedPageCount: number): boolean {
  const pages = pdf.getPages().map((page) => page.dict);
  const resourceNames = new Set<string>();
  visitDictionaries(pages, createResolver(pdf), (dict, parentKey) => {
    if (!NAME_MAP_KEYS.includes(parentKey)) return;
    for (const key of dict.keys()) resourceNames.add(key.value);
  });
  return (
    pages.length === expectedPageCount &&
    ![...resourceNames].some((name) => name.includes(REPLACEMENT_CHARACTER))
  );
}

/** The library writes 5 decimals, which distorts patterns and Type 3 fonts with small scales. */
export function preserveMatrixPrecision(pdf: PDF): void {
  const resolve = createResolver(pdf);
  visitDictionaries([pdf.getCatalog()], resolve, (dict) => {
    for (const key of MATRIX_KEYS) {
      const matrix = getNumbers(dict, key, resolve).map((value) => new PreciseNumber(value));
      if (matrix.some((number) => !number.isInteger())) dict.set(key, new PdfArray(matrix));
    }
  });
}

class PreciseNumber extends PdfNumber {
  override toBytes(writer: { writeAscii: (text: string) => void }): void {
    writer.writeAscii(this.value.toFixed(MATRIX_DECIMAL_COUNT));
  }
}
