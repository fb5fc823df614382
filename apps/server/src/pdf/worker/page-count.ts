import { PdfError } from '../pdf-error';

export function validatePageCount(pageCount: number, maxPageCount: number): void {
  if (pageCount === 0) throw new PdfError('invalid_pdf', 'pageCount is 0');
  if (pageCount > maxPageCount) {
    const message = `pageCount ${pageCount} exceeds maxPageCount ${maxPageCount}`;
    throw new PdfError('too_many_pages', message, { pageCount });
  }
}
