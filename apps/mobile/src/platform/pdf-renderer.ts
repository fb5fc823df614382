import type { ImageFile } from './image-encoder';

export type PdfInspection =
  | { status: 'readable'; pageCount: number }
  | { status: 'passwordRequired' }
  | { status: 'invalid' };

export interface PdfRenderer {
  inspectPdf: (path: string) => Promise<PdfInspection>;
  /**
   * Writes the displayed page, on white, as a temporary JPEG that the caller must delete.
   * `maxDimension` is the length of its longer side in pixels.
   */
  renderPage: (path: string, pageIndex: number, maxDimension: number) => Promise<ImageFile>;
}
