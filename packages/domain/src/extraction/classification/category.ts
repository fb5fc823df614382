import { isPrivateCategory, type DocumentCategory } from '../../documents/document';
import { CATEGORY_KEYWORDS } from '../keywords/categories';
import type { CategoryKeywords } from '../keywords/category-keywords';
import { BIRTH_LABELS } from '../keywords/date-labels';
import { DECISIVE_HEADINGS } from '../keywords/headings';
import { IDENTITY_DOCUMENT } from '../keywords/identity-documents';
import { CONCLUSIVE_PAY_TERMS, PAYSLIP } from '../keywords/payslips';
import { isLargeText, joinFoldedText, type TextLine } from '../layout/text-lines';
import { rankByScore } from '../scoring';
import { scoreContent } from './content-score';
import { findHeadings, isProminent, type Heading } from './headings';
import { countPayAmounts, findPrivateStructure, hasAmountAndTerm } from './private-structure';

interface CategoryScore {
  category: DocumentCategory;
  total: number;
  /** `total` without neutral headings and terms. Only this counts against a private category. */
  specific: number;
}

const DECISIVE_HEADING_SCORE = 14;
const MAIN_HEADING_SCORE = 7;
/** References and official records also call themselves "Zeugnis", "certificate" or "card". */
const CERTIFICATE_HEADING_SCORE = 2.5;
const MINOR_HEADING_SCORE = 2;

const MIN_SCORE = 3;
/** Where no category is clear, weak evidence of a private one suffices: that error leaks nothing. */
const MIN_PRIVATE_SCORE = 1.5;
const MIN_PRIVATE_SCORE_WITH_BIRTH_LABEL = 1;
/** A private category wins if it exceeds the `specific` score of the best by this much. */
const MIN_PRIVATE_MARGIN = 1.5;
/** The content score from which a private category overrides that of a letter or of other pages. */
const MIN_OVERRIDING_SCORE = 4;

/** `false` where an identity card was copied onto the same page. */
function isDecisive(heading: Heading, headings: readonly Heading[]): boolean {
  return (
    isLargeText(heading.line) &&
    DECISIVE_HEADINGS.hasMatch(heading.line.foldedText) &&
    !headings.some(({ line }) => IDENTITY_DOCUMENT.headings.hasOnlyMatches(line.foldedText))
  );
}

function scoreHeadings(category: DocumentCategory, headings: readonly Heading[]): number {
  const mainHeading = headings.find(isProminent);
  if (mainHeading?.category !== category) {
    return headings.some((heading) => heading.category === category) ? MINOR_HEADING_SCORE : 0;
  }
  if (isDecisive(mainHeading, headings)) return DECISIVE_HEADING_SCORE;
  return category === 'certificate' ? CERTIFICATE_HEADING_SCORE : MAIN_HEADING_SCORE;
}

function scoreCategory(
  keywords: CategoryKeywords,
  lines: readonly TextLine[],
  headings: readonly Heading[],
): CategoryScore {
  const { category, neutralTerms } = keywords;
  const contentScore = scoreContent(keywords, lines);
  const neutralTermCount = neutralTerms?.countDistinctMatches(joinFoldedText(lines)) ?? 0;
  const specificHeadings = headings.filter(
    (heading) => !heading.isNeutral || isDecisive(heading, headings),
  );
  return {
    category,
    total: scoreHeadings(category, headings) + contentScore + neutralTermCount,
    specific: scoreHeadings(category, specificHeadings) + contentScore,
  };
}

function findBestScore(scores: CategoryScore[], minScore: number): CategoryScore | undefined {
  return rankByScore(scores, ({ total }) => total, minScore)[0];
}

function findPrivateContent(lines: readonly TextLine[]): DocumentCategory | undefined {
  // Without amounts, the terms of a pay slip are also those of a contract.
  if (countPayAmounts(lines) > 0 && scoreContent(PAYSLIP, lines) >= MIN_OVERRIDING_SCORE) {
    return 'payslip';
  }
  return scoreContent(IDENTITY_DOCUMENT, lines) >= MIN_OVERRIDING_SCORE ? 'id' : undefined;
}

function findCategoryByScore(lines: readonly TextLine[]): DocumentCategory | null {
  const headings = findHeadings(lines);
  const hasDecisiveHeading = headings.some((heading) => isDecisive(heading, headings));
  if (!hasDecisiveHeading && hasAmountAndTerm(lines, CONCLUSIVE_PAY_TERMS)) return 'payslip';

  const scores = CATEGORY_KEYWORDS.map((keywords) => scoreCategory(keywords, lines, headings));
  const privateScores = scores.filter(({ category }) => isPrivateCategory(category));
  const best = findBestScore(scores, MIN_SCORE);
  if (!best) {
    const minScore = BIRTH_LABELS.hasMatch(joinFoldedText(lines))
      ? MIN_PRIVATE_SCORE_WITH_BIRTH_LABEL
      : MIN_PRIVATE_SCORE;
    return findBestScore(privateScores, minScore)?.category ?? null;
  }
  const bestPrivate = findBestScore(privateScores, best.specific + MIN_PRIVATE_MARGIN);
  if (bestPrivate) return bestPrivate.category;
  // A letter about a disability, a residence permit or a salary is as private as the record.
  return best.category === 'other' ? (findPrivateContent(lines) ?? 'other') : best.category;
}

export function findCategory(lines: readonly TextLine[]): DocumentCategory | null {
  return findPrivateStructure(lines) ?? findCategoryByScore(lines);
}

/** Returns the category of a page that is a pay slip or an identity document on its own. */
export function findPrivatePageCategory(pageLines: readonly TextLine[]): DocumentCategory | null {
  // The weak evidence that `findCategory` accepts also occurs on inner pages of public documents.
  const evidentCategory =
    findPrivateStructure(pageLines) ??
    findPrivateContent(pageLines) ??
    findHeadings(pageLines).find(({ line }) => isLargeText(line))?.category;
  if (!evidentCategory || !isPrivateCategory(evidentCategory)) return null;
  const category = findCategory(pageLines);
  return category && isPrivateCategory(category) ? category : null;
}
