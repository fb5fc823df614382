import { PDF } from '@libpdf/core';
import type { Redaction } from '@vault/domain';
import type { PageSize } from '../pdf-processor';
import { type Bitmap, BYTES_PER_PIXEL, encodeJpeg } from './bitmap';
import { getPageSize, type PdfiumDocument } from './pdfium/document';
import { renderBitmap } from './pdfium/render-bitmap';
import type { TaskContext } from './task-context';

const PIXELS_PER_POINT = 200 / 72;
/** A5 and A3 at 200 dpi. */
const MIN_LONG_SIDE_PIXELS = 1654;
const MAX_LONG_SIDE_PIXELS = 3308;
const JPEG_QUALITY = 75;

/**
 * Builds a new PDF from pixels alone, with `redactions` blacked out before encoding. Pages without
 * a box are rasterised too, because their resources can hold an image that a redacted page uses.
 */
export async function rasterizeDocument(
  { reportProgress }: TaskContext,
  document: PdfiumDocument,
  redactions: Redaction[],
): Promise<PDF> {
  const pdf = PDF.create();
  for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
    const pageSize = getPageSize(document, pageIndex);
    const bitmap = renderBitmap(document, pageIndex, getLongSidePixels(pageSize));
    for (const redaction of redactions) {
      if (redaction.pageIndex === pageIndex) fillBlack(bitmap, redaction);
    }
    const image = pdf.embedJpeg(await encodeJpeg(bitmap, JPEG_QUALITY));
    pdf.addPage(pageSize).drawImage(image, { x: 0, y: 0, ...pageSize });
    reportProgress();
  }
  return pdf;
}

function getLongSidePixels({ width, height }: PageSize): number {
  const pixels = Math.max(width, height) * PIXELS_PER_POINT;
  return Math.min(Math.max(pixels, MIN_LONG_SIDE_PIXELS), MAX_LONG_SIDE_PIXELS);
}

/** Rounds the box outwards to whole pixels and clamps it to the page. */
function fillBlack({ width, height, pixels }: Bitmap, box: Redaction): void {
  const left = Math.max(Math.floor(box.left * width), 0);
  const right = Math.min(Math.ceil((box.left + box.width) * width), width);
  const top = Math.max(Math.floor(box.top * height), 0);
  const bottom = Math.min(Math.ceil((box.top + box.height) * height), height);
  for (let row = top; row < bottom; row++) {
    pixels.fill(0, (row * width + left) * BYTES_PER_PIXEL, (row * width + right) * BYTES_PER_PIXEL);
  }
}
