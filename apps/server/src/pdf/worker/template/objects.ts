import {
  type PDF,
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  type PdfObject,
  PdfRef,
  PdfStream,
} from '@libpdf/core';

/** The dictionaries under these keys map names that the PDF's producer chose. */
export const NAME_MAP_KEYS = [
  'Font',
  'XObject',
  'ExtGState',
  'ColorSpace',
  'Pattern',
  'Shading',
  'Properties',
  'CharProcs',
];

export type Resolver = (ref: PdfRef) => PdfObject | null;

export function createResolver(pdf: PDF): Resolver {
  return (ref) => pdf.getObject(ref);
}

/** Reads an entry that is one object or an array of them. References are resolved. */
export function getItems(dict: PdfDict, key: string, resolve: Resolver): PdfObject[] {
  const value = dict.get(key, resolve);
  if (!(value instanceof PdfArray)) return value ? [value] : [];
  return value.toArray().flatMap((_, index) => value.at(index, resolve) ?? []);
}

export function getNumbers(dict: PdfDict, key: string, resolve: Resolver): number[] {
  return getItems(dict, key, resolve)
    .filter((item) => item instanceof PdfNumber)
    .map((item) => item.value);
}

export function getFilterNames(stream: PdfStream, resolve: Resolver): string[] {
  return getItems(stream, 'Filter', resolve)
    .filter((item) => item instanceof PdfName)
    .map((item) => item.value);
}

/** Applies the stream's first `filterCount` filters. `getDecodedData` ignores indirect entries. */
export function decodeStream(
  stream: PdfStream,
  resolve: Resolver,
  filterCount?: number,
): Uint8Array {
  const entries = {
    Filter: new PdfArray(getItems(stream, 'Filter', resolve).slice(0, filterCount)),
    DecodeParms: new PdfArray(
      getItems(stream, 'DecodeParms', resolve).map((item) =>
        item instanceof PdfDict ? item : new PdfDict(),
      ),
    ),
  };
  return PdfStream.fromDict(entries, stream.data).getDecodedData();
}

export function createNumberArray(values: number[]): PdfArray {
  return new PdfArray(values.map((value) => PdfNumber.of(value)));
}

export function retainKeys(dict: PdfDict, allowedKeys: string[]): void {
  for (const key of [...dict.keys()]) {
    if (!allowedKeys.includes(key.value)) dict.delete(key);
  }
}

/**
 * Calls `visit` once for each dictionary and stream that is reachable from `roots`, with the
 * key that led to it. Entries that `visit` deletes are not followed.
 */
export function visitDictionaries(
  roots: PdfObject[],
  resolve: Resolver,
  visit: (dict: PdfDict, parentKey: string) => void,
): void {
  const visited = new Set<PdfObject>();
  const stack = roots.map((root): [PdfObject, string] => [root, '']);
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const [value, parentKey] = entry;
    const object = value instanceof PdfRef ? resolve(value) : value;
    if (!object || visited.has(object)) continue;
    visited.add(object);
    if (object instanceof PdfDict) {
      visit(object, parentKey);
      for (const [key, child] of object) stack.push([child, key.value]);
    } else if (object instanceof PdfArray) {
      for (const child of object) stack.push([child, parentKey]);
    }
  }
}

/** Returns a Buffer on the same memory, without a copy. */
export function viewAsBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}
