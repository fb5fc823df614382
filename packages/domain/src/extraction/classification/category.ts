import { isPrivateCategory, type DocumentCategory } from '../../documents/document';
import { CATEGORY_KEYWORDS, type CategoryKeywords } from '../keywords/categories';
import { joinFoldedText, type TextLine } from '../layout/text-lines';
import { rankByScore } from '../scoring';
import { findCertType } from './cert-type';
import { findHeadings, isProminent, type Heading } from './headings';

const PRIVATE_KEYWORDS = CATEGORY_KEYWORDS.filter(({ category }) => isPrivateCategory(category));

const MIN_SCORE = 3;
/** Where no category is clear, a hint of private content suffices, since that error is harmless. */
const MIN_PRIVATE_SCORE = 1.5;
/** The term score from which private content can override another category. */
const MIN_PRIVATE_TERM_SCORE = 4;
/** The weight of pay slip terms, indexed by the count of amounts in the text. */
const PAYSLIP_FACTORS = [0.4, 1, 1];
const MAX_PAYSLIP_FACTOR = 1.5;
const CERT_TYPE_SCORE = 3;
const MACHINE_READABLE_ZONE_SCORE = 8;
const AMOUNT_PATTERN = /\d[.,] ?\d\d(?![.,/]?\d|\.| ?uhr)|[$£€] ?\d|\d ?€/g;
/** Matches `2016 - 2018`, `03/2020 - present` and `seit 08/2022`, but no range of full dates. */
const CAREER_PERIOD_PATTERN =
  /(?<!\d[./]\d\d?[./])\b(?:19|20)\d\d ?(?:-|to|bis) ?(?:(?:\d\d[./]|[a-z]{3,9} )?(?:19|20)\d\d\b|present|now|date|heute|aktuell)|\b(?:seit|since) \d\d[./]\d{4}/g;
const MACHINE_READABLE_ZONE_PATTERN = /[a-z\d]<<[a-z\d<]*<<|\d{7}[mfx<]\d{7}/;

function scoreTerms(
  { category, strongTerms, weakTerms }: CategoryKeywords,
  foldedText: string,
): number {
  const score =
    2 * strongTerms.countDistinctMatches(foldedText) + weakTerms.countDistinctMatches(foldedText);
  const countMatches = (pattern: RegExp) => foldedText.match(pattern)?.length ?? 0;
  switch (category) {
    case 'id':
      return MACHINE_READABLE_ZONE_PATTERN.test(foldedText)
        ? score + MACHINE_READABLE_ZONE_SCORE
        : score;
    case 'payslip':
      // A payroll course or a payroll clerk's reference has the terms, but not the amounts.
      return score * (PAYSLIP_FACTORS[countMatches(AMOUNT_PATTERN)] ?? MAX_PAYSLIP_FACTOR);
    case 'cv':
      return score + Math.min(1.5 * score, 3) * Math.min(countMatches(CAREER_PERIOD_PATTERN), 3);
    default:
      return score;
  }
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
    (keywords.category === 'certificate' && findCertType(lines) ? CERT_TYPE_SCORE : 0);
  const [best, runnerUp] = rankByScore(CATEGORY_KEYWORDS, scoreCategory, MIN_SCORE);
  if (!best)
    return rankByScore(PRIVATE_KEYWORDS, scoreCategory, MIN_PRIVATE_SCORE)[0]?.category ?? null;
  // An authority's letter about a disability or a residence permit is as private as the card.
  if (
    best.category === 'other' &&
    runnerUp?.category === 'id' &&
    scoreTerms(runnerUp, foldedText) >= MIN_PRIVATE_TERM_SCORE
  )
    return 'id';
  return best.category;
}

/** Returns the category of a page that is a pay slip or an identity document on its own. */
export function findPrivatePageCategory(pageLines: readonly TextLine[]): DocumentCategory | null {
  const foldedText = joinFoldedText(pageLines);
  const candidates = PRIVATE_KEYWORDS.filter(
    (keywords) => scoreTerms(keywords, foldedText) >= MIN_PRIVATE_TERM_SCORE,
  );
  if (candidates.length === 0) return null;
  const category = findCategory(pageLines);
  return candidates.some((keywords) => keywords.category === category) ? category : null;
}
