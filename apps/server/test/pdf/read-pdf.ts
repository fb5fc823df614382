/// <reference lib="dom" />
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import {
  getDocument,
  type PDFDocumentProxy,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PagePixels } from './pixels';

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** pdf.js declares its factory as `Object`. */
interface CanvasFactory {
  create: (
    width: number,
    height: number,
  ) => { canvas: HTMLCanvasElement; context: CanvasRenderingContext2D };
}

/** Opens `pdf` with pdf.js, which shares no code with the pipeline. */
export async function readPdf<Result>(
  pdf: Uint8Array,
  read: (document: PDFDocumentProxy) => Promise<Result>,
  password?: string,
): Promise<Result> {
  const loadingTask = getDocument({
    // pdf.js detaches the array that it receives.
    data: new Uint8Array(pdf),
    password,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await read(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}

export function extractPageTexts(pdf: Uint8Array): Promise<string[]> {
  return readPdf(pdf, async (document) => {
    const pageTexts: string[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      const { items } = await (await document.getPage(pageNumber)).getTextContent();
      const texts = items
        .filter((item) => 'str' in item)
        .map((item) => item.str + (item.hasEOL ? '\n' : ''));
      pageTexts.push(texts.join(''));
    }
    return pageTexts;
  });
}

/** Renders a page as displayed, annotations included. At `scale` 1, a pixel is a point. */
export async function renderDocumentPage(
  document: PDFDocumentProxy,
  pageIndex: number,
  scale: number,
): Promise<PagePixels> {
  const page = await document.getPage(pageIndex + 1);
  const viewport = page.getViewport({ scale });
  const width = Math.round(viewport.width);
  const height = Math.round(viewport.height);
  const { canvas, context } = (document.canvasFactory as CanvasFactory).create(width, height);
  await page.render({ canvas, viewport }).promise;
  return { width, height, data: context.getImageData(0, 0, width, height).data };
}

export function renderPagePixels(
  pdf: Uint8Array,
  pageIndex: number,
  scale = 1,
): Promise<PagePixels> {
  return readPdf(pdf, (document) => renderDocumentPage(document, pageIndex, scale));
}

export function extractBookmarks(pdf: Uint8Array): Promise<{ title: string; pageIndex: number }[]> {
  return readPdf(pdf, async (document) => {
    const bookmarks = (await document.getOutline()).map(async ({ title, dest }) => {
      const [pageRef] = dest as [{ num: number; gen: number }];
      return { title, pageIndex: await document.getPageIndex(pageRef) };
    });
    return Promise.all(bookmarks);
  });
}
