import { type PDF, PdfArray, PdfDict, PdfName, PdfStream } from '@libpdf/core';
import { stripJpegMetadata } from './jpeg-metadata';
import { stripJpxMetadata } from './jpx-metadata';
import {
  createResolver,
  decodeStream,
  getFilterNames,
  getItems,
  NAME_MAP_KEYS,
  type Resolver,
  retainKeys,
  viewAsBuffer,
  visitDictionaries,
} from './objects';
import { PLACEHOLDER_KEY } from './placeholder-object';

const CATALOG_KEYS = ['Type', 'Pages', 'Lang', 'OCProperties'];
const PAGE_KEYS = [
  'Type',
  'Parent',
  'Resources',
  'Contents',
  'MediaBox',
  'CropBox',
  'Rotate',
  'UserUnit',
  'Group',
];
const LINK_KEYS = ['Type', 'Subtype', 'Rect', 'QuadPoints', 'Border', 'BS', 'C', 'F', 'A'];
const LINK_URI_PATTERN = /^(https?|mailto):/i;

/** Metadata, attachments and external references, which any object can carry. */
const METADATA_KEYS = [
  'Metadata',
  'PieceInfo',
  'LastModified',
  'AF',
  'OPI',
  'Ref',
  'Alternates',
  'CreatorInfo',
  'User',
  'PTEX.FileName',
  'PTEX.InfoDict',
];

/** Removes all but page content and web links. Saving then omits the unreachable objects. */
export function sanitizePdf(pdf: PDF): void {
  const resolve = createResolver(pdf);
  retainKeys(pdf.getCatalog(), CATALOG_KEYS);
  for (const page of pdf.getPages()) sanitizePage(pdf, page.dict);
  visitDictionaries([pdf.getCatalog()], resolve, (dict, parentKey) => {
    // A resource's name can equal a metadata key.
    if (NAME_MAP_KEYS.includes(parentKey)) return;
    for (const key of METADATA_KEYS) dict.delete(key);
    // In a download that is uploaded again, the earlier watermark is ordinary content.
    dict.delete(PLACEHOLDER_KEY);
    if (dict instanceof PdfStream) sanitizeImage(dict, resolve);
  });
}

function sanitizePage(pdf: PDF, page: PdfDict): void {
  const resolve = createResolver(pdf);
  const links = getItems(page, 'Annots', resolve)
    .filter((item) => item instanceof PdfDict)
    .flatMap((annotation) => copyWebLink(annotation, resolve) ?? []);
  retainKeys(page, PAGE_KEYS);
  if (links.length > 0) page.set('Annots', new PdfArray(links.map((link) => pdf.register(link))));
}

function copyWebLink(annotation: PdfDict, resolve: Resolver): PdfDict | null {
  const isLink = annotation.getName('Subtype', resolve)?.value === 'Link';
  const uri = annotation.getDict('A', resolve)?.getString('URI', resolve);
  if (!isLink || !uri || !LINK_URI_PATTERN.test(uri.asString())) return null;
  const link = annotation.clone();
  retainKeys(link, LINK_KEYS);
  link.set('A', PdfDict.of({ S: PdfName.of('URI'), URI: uri }));
  return link;
}

function sanitizeImage(stream: PdfStream, resolve: Resolver): void {
  const outerFilters = getFilterNames(stream, resolve);
  const imageFilter = outerFilters.pop();
  if (imageFilter !== 'DCTDecode' && imageFilter !== 'JPXDecode') return;
  const image = viewAsBuffer(decodeStream(stream, resolve, outerFilters.length));
  const stripped = imageFilter === 'DCTDecode' ? stripJpegMetadata(image) : stripJpxMetadata(image);
  if (stripped.length === image.length) return;

  const parameters = getItems(stream, 'DecodeParms', resolve)[outerFilters.length];
  stream.setData(stripped);
  stream.set('Filter', PdfName.of(imageFilter));
  if (parameters instanceof PdfDict) stream.set('DecodeParms', parameters);
}
