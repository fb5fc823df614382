import { PDF, PdfDict, PdfName, PdfStream } from '@libpdf/core';
import { encodeJpeg } from '../bitmap';
import { withDocument } from '../pdfium/document';
import type { Pdfium } from '../pdfium/memory';
import { renderBitmap } from '../pdfium/render-bitmap';
import {
  createResolver,
  getFilterNames,
  type Resolver,
  visitDictionaries,
} from '../template/objects';

const MIN_IMAGE_SIZE_BYTES = 40_000;
/** A4 at 300 dpi. */
const MAX_CONVERTED_LONG_SIDE_PIXELS = 3508;
const CONVERTED_JPEG_QUALITY = 92;

/** Finds the scans and photos that a smaller JPEG can replace. */
export function findLargeImages(pages: PdfDict[], resolve: Resolver): PdfStream[] {
  const images: PdfStream[] = [];
  const resources = pages.flatMap((page) => page.get('Resources') ?? []);
  visitDictionaries(resources, resolve, (dict, parentKey) => {
    if (!(dict instanceof PdfStream) || dict.data.length < MIN_IMAGE_SIZE_BYTES) return;
    const isMask = parentKey === 'SMask' || dict.getBool('ImageMask', resolve)?.value === true;
    const isImage = dict.getName('Subtype', resolve)?.value === 'Image';
    if (isImage && !isMask && !requiresExactSamples(dict, resolve)) images.push(dict);
  });
  return images;
}

/** Transparency by colour key, premultiplied mask or embedded alpha does not survive resampling. */
function requiresExactSamples(image: PdfStream, resolve: Resolver): boolean {
  const softMask = image.get('SMask', resolve);
  return (
    image.getArray('Mask', resolve) !== undefined ||
    (softMask instanceof PdfStream && softMask.has('Matte')) ||
    (image.getNumber('SMaskInData', resolve)?.value ?? 0) > 0
  );
}

/** Returns the image without its mask as a JPEG in RGB or greyscale. */
export async function readImageAsJpeg(
  pdfium: Pdfium,
  pdf: PDF,
  image: PdfStream,
): Promise<Uint8Array> {
  const resolve = createResolver(pdf);
  if (isPlainJpeg(image, resolve)) return image.data;

  // PDFium decodes every filter and colour space, so it renders a page that is only this image.
  const width = image.getNumber('Width', resolve)?.value ?? 1;
  const height = image.getNumber('Height', resolve)?.value ?? 1;
  const longSidePixels = Math.min(Math.max(width, height), MAX_CONVERTED_LONG_SIDE_PIXELS);
  const bytes = await createImagePdf(pdf, image, width, height);
  const bitmap = await withDocument(pdfium, { bytes }, (document) =>
    renderBitmap(document, 0, longSidePixels),
  );
  return encodeJpeg(bitmap, CONVERTED_JPEG_QUALITY);
}

/** The page is created in `pdf` and copied out, which also copies the image's colour space. */
async function createImagePdf(
  pdf: PDF,
  image: PdfStream,
  width: number,
  height: number,
): Promise<Uint8Array> {
  const opaqueImage = new PdfStream(image, image.data);
  for (const key of ['SMask', 'Mask', 'OC']) opaqueImage.delete(key);
  const page = pdf.addPage({ width, height });
  page.dict.set(
    'Resources',
    PdfDict.of({ XObject: PdfDict.of({ Image: pdf.register(opaqueImage) }) }),
  );
  page.dict.set(
    'Contents',
    pdf.createStream({}, Buffer.from(`${width} 0 0 ${height} 0 0 cm /Image Do`)),
  );

  const imagePdf = PDF.create();
  await imagePdf.copyPagesFrom(pdf, [page.index]);
  pdf.removePage(page.index);
  return imagePdf.save();
}

function isPlainJpeg(image: PdfStream, resolve: Resolver): boolean {
  const colorSpace = image.get('ColorSpace', resolve);
  return (
    getFilterNames(image, resolve).join() === 'DCTDecode' &&
    colorSpace instanceof PdfName &&
    ['DeviceRGB', 'DeviceGray'].includes(colorSpace.value) &&
    !image.has('Decode') &&
    !image.has('DecodeParms')
  );
}
