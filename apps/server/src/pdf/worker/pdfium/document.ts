import { PdfError } from '../../pdf-error';
import type { PageSize } from '../../pdf-processor';
import {
  allocateMemory,
  copyToMemory,
  freeMemory,
  type Pdfium,
  readFloats,
  viewMemory,
} from './memory';

const FPDF_ERR_PASSWORD = 4;

export interface PdfiumDocument {
  pdfium: Pdfium;
  handle: number;
  /** The form fill environment, without which PDFium does not draw form fields. */
  formHandle: number;
  pageCount: number;
}

/** Opens a document for the duration of `operation`. */
export async function withDocument<Result>(
  pdfium: Pdfium,
  { bytes, password }: { bytes: Uint8Array; password?: string },
  operation: (document: PdfiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  const pointer = copyToMemory(pdfium, bytes);
  const handle = pdfium.FPDF_LoadMemDocument(pointer, bytes.length, password ?? '');
  if (handle === 0) {
    freeMemory(pdfium, pointer);
    throw createLoadError(pdfium.FPDF_GetLastError(), password);
  }
  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const formHandle = pdfium.PDFiumExt_InitFormFillEnvironment(handle, formInfo);
  const pageCount = pdfium.FPDF_GetPageCount(handle);
  try {
    return await operation({ pdfium, handle, formHandle, pageCount });
  } finally {
    pdfium.PDFiumExt_ExitFormFillEnvironment(formHandle);
    pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
    pdfium.FPDF_CloseDocument(handle);
    freeMemory(pdfium, pointer);
  }
}

function createLoadError(errorCode: number, password: string | undefined): PdfError {
  if (errorCode !== FPDF_ERR_PASSWORD) {
    return new PdfError('invalid_pdf', `FPDF_LoadMemDocument failed with error ${errorCode}`);
  }
  return password === undefined
    ? new PdfError('pdf_password_required', 'the PDF has a user password')
    : new PdfError('pdf_password_incorrect', 'password does not decrypt the PDF');
}

/** Parses a page's content for the duration of `operation`. */
export function withPage<Result>(
  { pdfium, handle, formHandle }: PdfiumDocument,
  pageIndex: number,
  operation: (page: number) => Result,
): Result {
  const page = pdfium.FPDF_LoadPage(handle, pageIndex);
  if (page === 0) {
    throw new PdfError('invalid_pdf', `FPDF_LoadPage failed for pageIndex ${pageIndex}`);
  }
  try {
    return operation(page);
  } finally {
    pdfium.FORM_OnBeforeClosePage(page, formHandle);
    pdfium.FPDF_ClosePage(page);
  }
}

export function getPageSize({ pdfium, handle }: PdfiumDocument, pageIndex: number): PageSize {
  const [width = 0, height = 0] = readFloats(pdfium, 2, (pointer) =>
    pdfium.FPDF_GetPageSizeByIndexF(handle, pageIndex, pointer),
  );
  return { width, height };
}

/** `FPDF_GetSignatureCount` includes unsigned fields, which have no contents. */
export function hasSignature({ pdfium, handle }: PdfiumDocument): boolean {
  const signatures = Array.from({ length: pdfium.FPDF_GetSignatureCount(handle) }, (_, index) =>
    pdfium.FPDF_GetSignatureObject(handle, index),
  );
  return signatures.some((signature) => pdfium.FPDFSignatureObj_GetContents(signature, 0, 0) > 0);
}

/** Writes the current revision without encryption and with a new cross-reference table. */
export function saveDecryptedCopy({ pdfium, handle }: PdfiumDocument): Uint8Array {
  if (pdfium.EPDF_IsEncrypted(handle)) pdfium.EPDF_RemoveEncryption(handle);
  const writer = pdfium.PDFiumExt_OpenFileWriter();
  try {
    if (!pdfium.PDFiumExt_SaveAsCopy(handle, writer)) {
      throw new PdfError('invalid_pdf', 'PDFiumExt_SaveAsCopy failed');
    }
    const sizeBytes = pdfium.PDFiumExt_GetFileWriterSize(writer);
    const pointer = allocateMemory(pdfium, sizeBytes);
    pdfium.PDFiumExt_GetFileWriterData(writer, pointer, sizeBytes);
    const bytes = viewMemory(pdfium, pointer, sizeBytes).slice();
    freeMemory(pdfium, pointer);
    return bytes;
  } finally {
    pdfium.PDFiumExt_CloseFileWriter(writer);
  }
}
