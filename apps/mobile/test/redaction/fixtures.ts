import type { RecognizedPage, Redaction } from '@vault/domain';
import { createRecognizedPage } from '../scanner/recognized-pages';

/** Covers the text that `createPdf` prints on the first page. */
export const TEXT_BOX: Redaction = { pageIndex: 0, left: 0.1, top: 0.08, width: 0.6, height: 0.04 };
/** Covers no text of `createPdf` or of the pages below. */
export const LOWER_BOX: Redaction = { pageIndex: 0, left: 0.2, top: 0.6, width: 0.4, height: 0.1 };

export const PERSONAL_PAGE = createRecognizedPage(
  'Arbeitszeugnis',
  'Frau Mara Lindqvist',
  'geboren am 23.08.1994',
);
export const EMPTY_PAGE: RecognizedPage = createRecognizedPage();
