import { compareIsoStrings, type CalendarDate } from '../calendar/calendar';
import { isPrivateCategory, type DocumentCategory } from '../documents/document';
import { findCategory, findPrivatePageCategory } from './classification/category';
import { findCertType } from './classification/cert-type';
import { findTitle } from './classification/title';
import { findDateMentions } from './dates/date-mentions';
import { selectDates } from './dates/select-dates';
import { rankIssuers } from './issuer/rank-issuers';
import { getTextLines, joinFoldedText, type TextLine } from './layout/text-lines';
import type { RecognizedPage } from './recognized-page';
import { foldText } from './text/fold-text';

/** Each field is `null` when the document does not show it clearly. */
export interface ExtractedFields {
  title: string | null;
  issuer: string | null;
  issueDate: CalendarDate | null;
  /** Only from a printed date, month or period, never from the certificate type. */
  validUntil: CalendarDate | null;
  certType: string | null;
  category: DocumentCategory | null;
  birthDate: CalendarDate | null;
}

export interface FieldCandidates {
  dates: CalendarDate[];
  issuers: string[];
}

interface ExtractionOptions {
  /** The current date. */
  referenceDate: CalendarDate;
}

/** Fields are read from this many pages at the start, and from the last page. */
const LEADING_PAGE_COUNT = 3;
const MAX_CANDIDATE_COUNT = 4;

/** One private page anywhere makes the whole document private. */
function findDocumentCategory(
  fieldLines: readonly TextLine[],
  linesByPage: readonly TextLine[][],
): DocumentCategory | null {
  const category = findCategory(fieldLines);
  if (linesByPage.length === 1 || (category && isPrivateCategory(category))) return category;
  return linesByPage.map(findPrivatePageCategory).find(Boolean) ?? category;
}

function analyseDocument(pages: readonly RecognizedPage[], referenceDate: CalendarDate) {
  const linesByPage = pages.map(getTextLines);
  const lines = linesByPage
    .filter((_, pageIndex) => pageIndex < LEADING_PAGE_COUNT || pageIndex === pages.length - 1)
    .flat();
  const category = findDocumentCategory(lines, linesByPage);
  const certType = category === 'certificate' ? findCertType(lines) : null;
  const mentions = findDateMentions(lines, referenceDate);
  const dates = selectDates({
    mentions,
    category,
    certType,
    referenceDate,
    foldedText: joinFoldedText(lines),
  });
  return { ...dates, lines, category, certType, mentions, issuers: rankIssuers(lines, category) };
}

/** Reads the fields of a German or English document. The order of a page's lines is irrelevant. */
export function extractFields(
  pages: readonly RecognizedPage[],
  { referenceDate }: ExtractionOptions,
): ExtractedFields {
  const { lines, category, certType, issuers, birthDate, issueDate, validUntil } = analyseDocument(
    pages,
    referenceDate,
  );

  return {
    title: findTitle(lines, category, certType),
    issuer: issuers[0]?.isConfident ? issuers[0].name : null,
    issueDate,
    validUntil,
    certType,
    category,
    birthDate,
  };
}

/** Returns the extracted values first, then the next best. The birth date is never among them. */
export function findFieldCandidates(
  pages: readonly RecognizedPage[],
  { referenceDate }: ExtractionOptions,
): FieldCandidates {
  const { mentions, issuers, birthDate, issueDate, validUntil } = analyseDocument(
    pages,
    referenceDate,
  );
  const printedDates = mentions
    .filter(({ role, date }) => role !== 'birth' && date !== birthDate)
    .map(({ date }) => date)
    .sort((left, right) => compareIsoStrings(right, left));
  const dates = new Set([issueDate, validUntil, ...printedDates].filter((date) => date !== null));
  const namesByKey = new Map<string, string>();
  for (const { name } of issuers) {
    const key = foldText(name).replace(/\W/g, '');
    if (!namesByKey.has(key)) namesByKey.set(key, name);
  }
  return {
    dates: [...dates].slice(0, MAX_CANDIDATE_COUNT),
    issuers: [...namesByKey.values()].slice(0, MAX_CANDIDATE_COUNT),
  };
}
