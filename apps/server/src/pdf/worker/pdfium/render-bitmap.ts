import { PdfError } from '../../pdf-error';
import { type Bitmap, BYTES_PER_PIXEL } from '../bitmap';
import { type PdfiumDocument, withPage } from './document';
import { viewMemory } from './memory';

const FPDF_ANNOT = 0x01;
const OPAQUE_WHITE = 0xffffffff;
/** Selects RGBA instead of BGRA. */
const FPDF_REVERSE_BYTE_ORDER = 0x10;

/** Renders the page as displayed, with Rotate, CropBox, annotations and form fields. */
export function renderBitmap(
  document: PdfiumDocument,
  pageIndex: number,
  longSidePixels: number,
): Bitmap {
  const { pdfium, formHandle } = document;
  return withPage(document, pageIndex, (page) => {
    const pageWidth = pdfium.FPDF_GetPageWidthF(page);
    const pageHeight = pdfium.FPDF_GetPageHeightF(page);
    const scale = longSidePixels / Math.max(pageWidth, pageHeight);
    const width = Math.max(Math.round(pageWidth * scale), 1);
    const height = Math.max(Math.round(pageHeight * scale), 1);

    const bitmap = pdfium.FPDFBitmap_Create(width, height, 0);
    if (bitmap === 0) {
      throw new PdfError('pdf_too_complex', `FPDFBitmap_Create failed for ${width}x${height}`);
    }
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
    pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
    pdfium.FPDF_FFLDraw(formHandle, bitmap, page, 0, 0, width, height, 0, flags);
    const pointer = pdfium.FPDFBitmap_GetBuffer(bitmap);
    const pixels = viewMemory(pdfium, pointer, width * height * BYTES_PER_PIXEL).slice();
    pdfium.FPDFBitmap_Destroy(bitmap);
    return { width, height, pixels };
  });
}
