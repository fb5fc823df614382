import { loadPdfium } from '../fakes/lazy-modules';

export async function readPageTexts(pdf: Uint8Array): Promise<string[]> {
  // The instance is discarded with its whole heap, so nothing in it is freed.
  const pdfium = await loadPdfium().init({});
  pdfium.PDFiumExt_Init();
  const pointer = pdfium.pdfium.wasmExports.malloc(pdf.length);
  pdfium.pdfium.HEAPU8.set(pdf, pointer);
  const document = pdfium.FPDF_LoadMemDocument(pointer, pdf.length, '');

  return Array.from({ length: pdfium.FPDF_GetPageCount(document) }, (_, pageIndex) => {
    const textPage = pdfium.FPDFText_LoadPage(pdfium.FPDF_LoadPage(document, pageIndex));
    const codePoints = Array.from({ length: pdfium.FPDFText_CountChars(textPage) }, (_, index) =>
      pdfium.FPDFText_GetUnicode(textPage, index),
    );
    return String.fromCodePoint(...codePoints);
  });
}
