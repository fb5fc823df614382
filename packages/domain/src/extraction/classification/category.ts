import { isPrivateCategory, type DocumentCategory } from '../../documents/document';
import { CATEGORY_KEYWORDS, type CategoryKeywords } from '../keywords/categories';
import { joinFoldedText, type TextLine } from '../layout/text-lines';
import { rankByScore, sumWeights } from '../text/statistics';
import { findCertType } from './cert-type';
import { findHeadings, isProminent, type Heading } from './headings';

const MIN_SCORE = 3;
/** The term score from which one page can make a document of another category private. */
const MIN_PRIVATE_PAGE_SCORE = 4;
const AMOUNT_PATTERN = /\d[.,]\d\d(?![.,/]?\d|\.| ?uhr)/g;
const MACHINE_READABLE_ZONE_PATTERN = /[a-z\d]<<[a-z\d<]*<<|\d{7}[mfx<]\d{7}/;

function scoreTerms(
  { category, strongTerms, weakTerms }: CategoryKeywords,
  foldedText: string,
): number {
  const score =
    2 * strongTerms.countDistinctMatches(foldedText) + weakTerms.countDistinctMatches(foldedText);
  if (category === 'id' && MACHINE_READABLE_ZONE_PATTERN.test(foldedText)) return score + 8;
  if (category !== 'payslip') return score;
  // A payroll course or a payroll clerk's reference has the terms, but not the amounts.
  const amountCount = foldedText.match(AMOUNT_PATTERN)?.length ?? 0;
  return amountCount >= 2 ? 1.5 * score : score / 3;
}

function scoreHeadings(category: DocumentCategory, headings: readonly Heading[]): number {
  const [mainHeading] = headings.filter(isProminent);
  // References and official records also call themselves "Zeugnis" or "certificate".
  if (mainHeading?.category === category) return category === 'certificate' ? 3 : 7;
  return headings.some((heading) => heading.category === category) ? 2 : 0;
}

export function findCategory(lines: readonly TextLine[]): DocumentCategory | null {
  const foldedText = joinFoldedText(lines);
  const headings = findHeadings(lines);
  const scoreCategory = (keywords: CategoryKeywords) =>
    scoreHeadings(keywords.category, headings) +
    scoreTerms(keywords, foldedText) +
    sumWeights([[keywords.category === 'certificate' && findCertType(lines) !== null, 2]]);
  return rankByScore(CATEGORY_KEYWORDS, scoreCategory, MIN_SCORE)[0]?.category ?? null;
}

/** Returns the category of a page that is a pay slip or an identity document on its own. */
export function findPrivatePageCategory(pageLines: readonly TextLine[]): DocumentCategory | null {
  const foldedText = joinFoldedText(pageLines);
  const candidates = CATEGORY_KEYWORDS.filter(
    (keywords) =>
      isPrivateCategory(keywords.category) &&
      scoreTerms(keywords, foldedText) >= MIN_PRIVATE_PAGE_SCORE,
  );
  if (candidates.length === 0) return null;
  const category = findCategory(pageLines);
  return candidates.some((keywords) => keywords.category === category) ? category : null;
}
