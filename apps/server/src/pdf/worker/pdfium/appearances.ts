import { type PdfiumDocument, withPage } from './document';
import { copyToMemory, freeMemory, type Pdfium, readFloats } from './memory';

const RECT_FLOAT_COUNT = 4;
const QUAD_FLOAT_COUNT = 8;

const LINK = 2;
const FREE_TEXT = 3;
const LINE = 4;
const POLYGON = 7;
const POLYLINE = 8;
const INK = 15;
const PATH_SUBTYPES = [LINE, POLYGON, POLYLINE, INK];
/** `FORM_OnAfterLoadPage` generates no appearance for these. */
const EXPLICITLY_GENERATED_SUBTYPES = [FREE_TEXT, LINE, POLYGON, POLYLINE];

/** Gives form fields and annotations the appearance streams that a viewer would generate. */
export function generateAppearances(document: PdfiumDocument): void {
  const { pdfium, handle, formHandle, pageCount } = document;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    if (pdfium.EPDFPage_GetAnnotCountRaw(handle, pageIndex) === 0) continue;
    withPage(document, pageIndex, (page) => {
      prepareAnnotations(pdfium, page);
      // Stores the missing appearances of form fields and most annotations in the document.
      pdfium.FORM_OnAfterLoadPage(page, formHandle);
    });
  }
}

function prepareAnnotations(pdfium: Pdfium, page: number): void {
  for (let index = 0; index < pdfium.FPDFPage_GetAnnotCount(page); index++) {
    const annotation = pdfium.FPDFPage_GetAnnot(page, index);
    if (!pdfium.FPDFAnnot_HasKey(annotation, 'AP')) {
      repairRect(pdfium, page, annotation);
      if (EXPLICITLY_GENERATED_SUBTYPES.includes(pdfium.FPDFAnnot_GetSubtype(annotation))) {
        pdfium.EPDFAnnot_GenerateAppearance(annotation);
      }
    }
    pdfium.FPDFPage_CloseAnnot(annotation);
  }
}

/** Viewers draw paths and text markup at their own coordinates, even if Rect lies elsewhere. */
function repairRect(pdfium: Pdfium, page: number, annotation: number): void {
  const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
  if (PATH_SUBTYPES.includes(subtype)) {
    const pageRect = readFloats(pdfium, RECT_FLOAT_COUNT, (pointer) =>
      pdfium.FPDF_GetPageBoundingBox(page, pointer),
    );
    setRect(pdfium, annotation, pageRect);
  } else if (subtype !== LINK && pdfium.FPDFAnnot_CountAttachmentPoints(annotation) > 0) {
    setRect(pdfium, annotation, getQuadBounds(pdfium, annotation));
  }
}

/** `rect` is an FS_RECTF: left, top, right, bottom. */
function setRect(pdfium: Pdfium, annotation: number, rect: number[]): void {
  const pointer = copyToMemory(pdfium, Float32Array.from(rect));
  pdfium.FPDFAnnot_SetRect(annotation, pointer);
  freeMemory(pdfium, pointer);
}

function getQuadBounds(pdfium: Pdfium, annotation: number): number[] {
  const quadCount = pdfium.FPDFAnnot_CountAttachmentPoints(annotation);
  const coordinates = Array.from({ length: quadCount }, (_, index) =>
    readFloats(pdfium, QUAD_FLOAT_COUNT, (pointer) =>
      pdfium.FPDFAnnot_GetAttachmentPoints(annotation, index, pointer),
    ),
  ).flat();
  const xValues = coordinates.filter((_, index) => index % 2 === 0);
  const yValues = coordinates.filter((_, index) => index % 2 === 1);
  return [Math.min(...xValues), Math.max(...yValues), Math.max(...xValues), Math.min(...yValues)];
}
