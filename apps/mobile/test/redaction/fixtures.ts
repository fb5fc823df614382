import type { RecognizedPage, Redaction } from '@vault/domain';
import { createRecognizedPage } from '../scanner/recognized-pages';
import { matchNumbers } from './match-numbers';

/** Covers the text that `createPdf` prints on the first page. */
export const TEXT_BOX: Redaction = { pageIndex: 0, left: 0.1, top: 0.08, width: 0.6, height: 0.04 };
/** Covers no text of `createPdf` or of the pages below. */
export const LOWER_BOX: Redaction = { pageIndex: 0, left: 0.2, top: 0.6, width: 0.4, height: 0.1 };

export const PERSONAL_PAGE = createRecognizedPage(
  'Arbeitszeugnis',
  'Frau Mara Lindqvist',
  'geboren am 23.08.1994',
);
/** Matchers for the boxes that are suggested on `PERSONAL_PAGE`. */
export const BIRTH_DATE_BOX = matchNumbers({ pageIndex: 0, top: 0.188 });
export const SALUTATION_BOX = matchNumbers({ pageIndex: 0, top: 0.124 });

export const EMPTY_PAGE: RecognizedPage = createRecognizedPage();
