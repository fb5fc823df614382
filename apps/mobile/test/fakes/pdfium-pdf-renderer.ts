import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { MemoryDisk } from '../../dev/memory-disk';
import type { PdfInspection, PdfRenderer } from '../../src/platform/pdf-renderer';
import { loadPdfium, loadSharp } from './lazy-modules';

const NULL_POINTER = 0;
const FPDF_ERR_PASSWORD = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;
const CHANNEL_COUNT = 4;

let pdfiumPromise: Promise<WrappedPdfiumModule> | undefined;

async function initializePdfium(): Promise<WrappedPdfiumModule> {
  const pdfium = await loadPdfium().init({});
  pdfium.PDFiumExt_Init();
  return pdfium;
}

/** The file indexer can start the compilation of PDFium just before a test ends. */
export async function waitForPdfium(): Promise<void> {
  await pdfiumPromise;
}

/** Passes `NULL_POINTER` to `readDocument` when `bytes` cannot be opened. */
async function openDocument<Result>(
  bytes: Uint8Array,
  readDocument: (pdfium: WrappedPdfiumModule, document: number) => Result,
): Promise<Result> {
  pdfiumPromise ??= initializePdfium();
  const pdfium = await pdfiumPromise;
  const pointer = pdfium.pdfium.wasmExports.malloc(bytes.length);
  pdfium.pdfium.HEAPU8.set(bytes, pointer);
  const document = pdfium.FPDF_LoadMemDocument(pointer, bytes.length, '');
  try {
    return readDocument(pdfium, document);
  } finally {
    pdfium.FPDF_CloseDocument(document);
    pdfium.pdfium.wasmExports.free(pointer);
  }
}

function inspectDocument(pdfium: WrappedPdfiumModule, document: number): PdfInspection {
  if (document !== NULL_POINTER) {
    return { status: 'readable', pageCount: pdfium.FPDF_GetPageCount(document) };
  }
  const isLocked = pdfium.FPDF_GetLastError() === FPDF_ERR_PASSWORD;
  return { status: isLocked ? 'passwordRequired' : 'invalid' };
}

function renderPixels(pdfium: WrappedPdfiumModule, page: number, maxDimension: number) {
  const pageWidth = pdfium.FPDF_GetPageWidthF(page);
  const pageHeight = pdfium.FPDF_GetPageHeightF(page);
  const scale = maxDimension / Math.max(pageWidth, pageHeight);
  const width = Math.round(pageWidth * scale);
  const height = Math.round(pageHeight * scale);
  const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;

  const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
  const pointer = pdfium.FPDFBitmap_GetBuffer(bitmap);
  const pixels = pdfium.pdfium.HEAPU8.slice(pointer, pointer + width * height * CHANNEL_COUNT);
  pdfium.FPDFBitmap_Destroy(bitmap);
  return { pixels, width, height };
}

export function createPdfiumPdfRenderer(disk: MemoryDisk): PdfRenderer {
  return {
    inspectPdf: async (path) => openDocument(disk.readFile(path), inspectDocument),
    async renderPage(path, pageIndex, maxDimension) {
      const bytes = disk.readFile(path);
      const { pixels, width, height } = await openDocument(bytes, (pdfium, document) => {
        const page = pdfium.FPDF_LoadPage(document, pageIndex);
        if (page === NULL_POINTER) throw new Error(`Cannot load pageIndex ${pageIndex} of ${path}`);
        const image = renderPixels(pdfium, page, maxDimension);
        pdfium.FPDF_ClosePage(page);
        return image;
      });
      const sharp = loadSharp();
      const jpeg = await sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
        .jpeg()
        .toBuffer();
      return { path: disk.createFile('page.jpg', jpeg), width, height };
    },
  };
}
