import { PdfError } from '../../pdf-error';
import { allocateMemory, freeMemory, type Pdfium, viewMemory } from './memory';

const FPDF_ERR_PASSWORD = 4;

export interface PdfiumDocument {
  pdfium: Pdfium;
  handle: number;
  pageCount: number;
}

/** Opens a document for the duration of `operation`. */
export async function withDocument<Result>(
  pdfium: Pdfium,
  { bytes, password }: { bytes: Uint8Array; password?: string },
  operation: (document: PdfiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  const pointer = allocateMemory(pdfium, bytes.length);
  viewMemory(pdfium, pointer, bytes.length).set(bytes);
  const handle = pdfium.FPDF_LoadMemDocument(pointer, bytes.length, password ?? '');
  try {
    if (handle === 0) throw createLoadError(pdfium.FPDF_GetLastError(), password);
    return await operation({ pdfium, handle, pageCount: pdfium.FPDF_GetPageCount(handle) });
  } finally {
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
  { pdfium, handle }: PdfiumDocument,
  pageIndex: number,
  operation: (page: number) => Result,
): Result {
  const page = pdfium.FPDF_LoadPage(handle, pageIndex);
  if (page === 0)
    throw new PdfError('invalid_pdf', `FPDF_LoadPage failed for pageIndex ${pageIndex}`);
  try {
    return operation(page);
  } finally {
    pdfium.FPDF_ClosePage(page);
  }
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
