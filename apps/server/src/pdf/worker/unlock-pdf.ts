import { PdfError } from '../pdf-error';
import { saveDecryptedCopy, withDocument } from './pdfium/document';
import type { Pdfium } from './pdfium/memory';

/** Returns an unencrypted copy. `password` is ignored for a file that opens without one. */
export async function unlockPdf(
  pdfium: Pdfium,
  bytes: Uint8Array,
  password: string,
): Promise<Uint8Array> {
  try {
    return await withDocument(pdfium, { bytes }, saveDecryptedCopy);
  } catch (error) {
    if (!(error instanceof PdfError && error.code === 'pdf_password_required')) throw error;
    return withDocument(pdfium, { bytes, password }, saveDecryptedCopy);
  }
}
