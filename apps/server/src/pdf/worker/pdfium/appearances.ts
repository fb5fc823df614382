import { type PdfiumDocument, withPage } from './document';
import type { Pdfium } from './memory';

const FPDF_ANNOT = 0x01;
/** FreeText, Line, Polygon and PolyLine, for which rendering generates no appearance. */
const EXPLICITLY_GENERATED_SUBTYPES = [3, 4, 7, 8];

/** Gives form fields and annotations the appearance streams that a viewer would generate. */
export function generateAppearances(document: PdfiumDocument): void {
  const { pdfium, handle, pageCount } = document;
  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const form = pdfium.PDFiumExt_InitFormFillEnvironment(handle, formInfo);
  try {
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      if (pdfium.EPDFPage_GetAnnotCountRaw(handle, pageIndex) === 0) continue;
      withPage(document, pageIndex, (page) => {
        pdfium.FORM_OnAfterLoadPage(page, form);
        renderAnnotations(pdfium, page);
        generateRemainingAppearances(pdfium, page);
        pdfium.FORM_OnBeforeClosePage(page, form);
      });
    }
  } finally {
    pdfium.PDFiumExt_ExitFormFillEnvironment(form);
    pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
  }
}

/** PDFium stores most missing appearances in the document as a side effect of rendering. */
function renderAnnotations(pdfium: Pdfium, page: number): void {
  const bitmap = pdfium.FPDFBitmap_Create(1, 1, 0);
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, 1, 1, 0, FPDF_ANNOT);
  pdfium.FPDFBitmap_Destroy(bitmap);
}

function generateRemainingAppearances(pdfium: Pdfium, page: number): void {
  for (let index = 0; index < pdfium.FPDFPage_GetAnnotCount(page); index++) {
    const annotation = pdfium.FPDFPage_GetAnnot(page, index);
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    if (
      EXPLICITLY_GENERATED_SUBTYPES.includes(subtype) &&
      !pdfium.FPDFAnnot_HasKey(annotation, 'AP')
    ) {
      pdfium.EPDFAnnot_GenerateAppearance(annotation);
    }
    pdfium.FPDFPage_CloseAnnot(annotation);
  }
}
