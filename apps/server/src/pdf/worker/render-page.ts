import { encodeJpeg } from './bitmap';
import { withDocument } from './pdfium/document';
import type { Pdfium } from './pdfium/memory';
import { renderBitmap } from './pdfium/render-bitmap';

/** A4 at 150 dpi. */
const LONG_SIDE_PIXELS = 1754;
const TARGET_SIZE_BYTES = 280_000;
const PREFERRED_QUALITIES = [75, 60, 45, 30];
const MIN_QUALITY = 20;

/** Returns a JPEG at the highest quality that stays within `TARGET_SIZE_BYTES`. */
export async function renderPage(
  pdfium: Pdfium,
  bytes: Uint8Array,
  pageIndex: number,
): Promise<Uint8Array> {
  const bitmap = await withDocument(pdfium, { bytes }, (document) =>
    renderBitmap(document, pageIndex, LONG_SIDE_PIXELS),
  );
  for (const quality of PREFERRED_QUALITIES) {
    const jpeg = await encodeJpeg(bitmap, quality);
    if (jpeg.length <= TARGET_SIZE_BYTES) return jpeg;
  }
  return encodeJpeg(bitmap, MIN_QUALITY);
}
