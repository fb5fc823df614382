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

/** Returns a pointer to a copy of `data`, which the caller passes to `freeMemory`. */
export function copyToMemory(pdfium: Pdfium, data: ArrayBufferView): number {
  const { buffer, byteOffset, byteLength } = data;
  const pointer = allocateMemory(pdfium, byteLength);
  viewMemory(pdfium, pointer, byteLength).set(new Uint8Array(buffer, byteOffset, byteLength));
  return pointer;
}

/** Returns the struct of `floatCount` floats that `write`, a PDFium getter, stores at a pointer. */
export function readFloats(
  pdfium: Pdfium,
  floatCount: number,
  write: (pointer: number) => boolean,
): number[] {
  const sizeBytes = floatCount * Float32Array.BYTES_PER_ELEMENT;
  const pointer = allocateMemory(pdfium, sizeBytes);
  try {
    if (!write(pointer)) throw new PdfError('invalid_pdf', `reading ${floatCount} floats failed`);
    return [...new Float32Array(viewMemory(pdfium, pointer, sizeBytes).slice().buffer)];
  } finally {
    freeMemory(pdfium, pointer);
  }
}
