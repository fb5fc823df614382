import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { PdfError } from '../../pdf-error';

export type Pdfium = WrappedPdfiumModule;

/** Returns a pointer that the caller passes to `freeMemory`. */
export function allocateMemory({ pdfium: runtime }: Pdfium, sizeBytes: number): number {
  const pointer = runtime.wasmExports.malloc(sizeBytes);
  if (pointer === 0) throw new PdfError('pdf_too_complex', `malloc of ${sizeBytes} bytes failed`);
  return pointer;
}

export function freeMemory({ pdfium: runtime }: Pdfium, pointer: number): void {
  runtime.wasmExports.free(pointer);
}

/** The view is valid until the next PDFium call, which can grow the heap and detach it. */
export function viewMemory(
  { pdfium: runtime }: Pdfium,
  pointer: number,
  sizeBytes: number,
): Uint8Array {
  return runtime.HEAPU8.subarray(pointer, pointer + sizeBytes);
}
