import type { PDFDocumentProxy } from 'pdfjs-dist';
import { getDocument, GlobalWorkerOptions, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerPath from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import type { PdfRenderer } from '../../src/platform/pdf-renderer';
import type { MemoryDisk } from '../memory-disk';
import { createCanvas, saveJpeg } from './canvas-image-encoder';

const JPEG_QUALITY = 85;

GlobalWorkerOptions.workerSrc = workerPath;
// By default pdf.js loads a worker for each document, and never recovers from a load while offline.
const worker = new PDFWorker();

export async function openPdf<Result>(
  data: Uint8Array,
  readPdf: (pdf: PDFDocumentProxy) => Result | Promise<Result>,
): Promise<Result> {
  const packageUrl = new URL('../../', location.origin + workerPath).href;
  const loadingTask = getDocument({
    data,
    worker,
    cMapUrl: `${packageUrl}cmaps/`,
    standardFontDataUrl: `${packageUrl}standard_fonts/`,
    wasmUrl: `${packageUrl}wasm/`,
  });
  try {
    return await readPdf(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}

export async function drawPage(
  pdf: PDFDocumentProxy,
  pageIndex: number,
  maxDimension: number,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageIndex + 1);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: maxDimension / Math.max(width, height) });
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  return canvas;
}

export function createPdfJsRenderer(disk: MemoryDisk): PdfRenderer {
  return {
    async inspectPdf(path) {
      const bytes = disk.readFile(path);
      try {
        return { status: 'readable', pageCount: await openPdf(bytes, (pdf) => pdf.numPages) };
      } catch (error) {
        const isLocked = error instanceof Error && error.name === 'PasswordException';
        return { status: isLocked ? 'passwordRequired' : 'invalid' };
      }
    },
    async renderPage(path, pageIndex, maxDimension) {
      const bytes = disk.readFile(path);
      const canvas = await openPdf(bytes, (pdf) => drawPage(pdf, pageIndex, maxDimension));
      return saveJpeg(disk, canvas, JPEG_QUALITY);
    },
  };
}
