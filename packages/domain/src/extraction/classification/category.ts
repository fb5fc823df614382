import { isPrivateCategory, type DocumentCategory } from '../../documents/document';
import { CATEGORY_KEYWORDS } from '../keywords/categories';
import type { CategoryKeywords } from '../keywords/category-keywords';
import { BIRTH_LABELS } from '../keywords/date-labels';
import { joinFoldedText, isLargeText, type TextLine } from '../layout/text-lines';
import { rankByScore } from '../scoring';
import { isProse } from '../text/words';
import { findCertType } from './cert-type';
import { findHeadings, isProminent, type Heading } from './headings';
import { scoreTerms } from './term-score';

const PRIVATE_KEYWORDS = CATEGORY_KEYWORDS.filter(({ category }) => isPrivateCategory(category));

const MAIN_HEADING_SCORE = 7;
/** References and official records also call themselves "Zeugnis" or "certificate". */
const CERTIFICATE_HEADING_SCORE = 3;
const MINOR_HEADING_SCORE = 2;
const CERT_TYPE_SCORE = 3;
/** A reference or a letter can mention a certificate in a sentence. */
const CERT_TYPE_IN_PROSE_SCORE = 1.5;

const MIN_SCORE = 3;
/** Where no category is clear, weak evidence of private content suffices: that error leaks nothing. */
const MIN_PRIVATE_SCORE = 1.5;
const MIN_PRIVATE_SCORE_WITH_BIRTH_DATE = 1;
/** The term score from which private content can override another category. */
const MIN_PRIVATE_TERM_SCORE = 4;

function scoreHeadings(category: DocumentCategory, headings: readonly Heading[]): number {
  if (headings.find(isProminent)?.category === category) {
    return category === 'certificate' ? CERTIFICATE_HEADING_SCORE : MAIN_HEADING_SCORE;
  }
  return headings.some((heading) => heading.category === category) ? MINOR_HEADING_SCORE : 0;
}

function scoreCertTypeMention(lines: readonly TextLine[]): number {
  if (!findCertType(lines)) return 0;
  return findCertType(lines.filter((line) => !isProse(line.text) || isLargeText(line)))
    ? CERT_TYPE_SCORE
    : CERT_TYPE_IN_PROSE_SCORE;
}

export function findCategory(lines: readonly TextLine[]): DocumentCategory | null {
  const foldedText = joinFoldedText(lines);
  const headings = findHeadings(lines);
  const scoreCategory = (keywords: CategoryKeywords) =>
    scoreHeadings(keywords.category, headings) +
    scoreTerms(keywords, foldedText) +
    (keywords.category === 'certificate' ? scoreCertTypeMention(lines) : 0);

  const [best, runnerUp] = rankByScore(CATEGORY_KEYWORDS, scoreCategory, MIN_SCORE);
  if (!best) {
    const minScore = BIRTH_LABELS.hasMatch(foldedText)
      ? MIN_PRIVATE_SCORE_WITH_BIRTH_DATE
      : MIN_PRIVATE_SCORE;
    return rankByScore(PRIVATE_KEYWORDS, scoreCategory, minScore)[0]?.category ?? null;
  }
  // An authority's letter about a disability or a residence permit is as private as the card.
  const isIdentityLetter =
    best.category === 'other' &&
    runnerUp?.category === 'id' &&
    scoreTerms(runnerUp, foldedText) >= MIN_PRIVATE_TERM_SCORE;
  return isIdentityLetter ? 'id' : best.category;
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
