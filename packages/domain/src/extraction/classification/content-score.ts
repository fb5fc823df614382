import type { CategoryKeywords } from '../keywords/category-keywords';
import { CONCLUSIVE_IDENTITY_TERMS } from '../keywords/identity-documents';
import { PAYSLIP } from '../keywords/payslips';
import { isLargeText, joinFoldedText, type TextLine } from '../layout/text-lines';
import { sumWeights } from '../scoring';
import { joinAlternatives, joinSequence } from '../text/patterns';
import { isProse } from '../text/words';
import { findCertType } from './cert-type';
import { countPayAmounts, hasAmountAndTerm } from './private-structure';

const STRONG_TERM_SCORE = 2;

const IDENTITY_WEIGHTS = { hasConclusiveTerm: 4, hasLicenceFields: 2 };
/** European driving licences number their dates of issue and expiry `4a` and `4b`. */
const LICENCE_FIELD_PATTERN = /\b4[ab][.,] ?\d/;

/** A payroll course or a payroll clerk's reference has the terms, but no table of amounts. */
const PAYSLIP_FACTOR_WITHOUT_TABLE = 0.4;
const MAX_AMOUNT_COUNT = 5;
/** A benefit notice or an earnings certificate states its amount in a sentence. */
const STATED_PAY_SCORE = 2;

const CAREER_PERIOD_SCORE = 3;
const MAX_CAREER_PERIOD_COUNT = 3;
const YEAR_WITHOUT_DAY = /(?<!\d[./]\d\d?[./])\b(?:19|20)\d\d/;
const PERIOD_END = /(?:\d\d[./]|[a-z]{3,9} )?(?:19|20)\d\d\b|present|now|date|heute|aktuell/;
const CAREER_PERIOD_PATTERN = joinAlternatives(
  [
    // `2016 - 2018`, `03/2020 to present`
    joinSequence([YEAR_WITHOUT_DAY, / ?(?:-|to|bis) ?/, PERIOD_END]),
    // `seit 08/2022`
    /\b(?:seit|since) \d\d[./]\d{4}/,
  ],
  'g',
);

const CERT_TYPE_SCORE = 3;
/** A reference or a letter can mention a certificate in a sentence. */
const CERT_TYPE_IN_PROSE_SCORE = 1.5;

function scoreIdentityMarks(foldedText: string): number {
  return sumWeights(IDENTITY_WEIGHTS, {
    hasConclusiveTerm: CONCLUSIVE_IDENTITY_TERMS.hasMatch(foldedText),
    hasLicenceFields: LICENCE_FIELD_PATTERN.test(foldedText),
  });
}

/** Each amount after the first scores 1, so a pay slip in an unknown language scores too. */
function scorePayslip(lines: readonly TextLine[], termScore: number): number {
  const amountCount = countPayAmounts(lines);
  if (amountCount > 0) return termScore + Math.min(amountCount, MAX_AMOUNT_COUNT) - 1;
  const statedPayScore = hasAmountAndTerm(lines, PAYSLIP.strongTerms) ? STATED_PAY_SCORE : 0;
  return termScore * PAYSLIP_FACTOR_WITHOUT_TABLE + statedPayScore;
}

/** School reports list periods too, so periods count only together with the terms of a CV. */
function scoreCareerPeriods(foldedText: string, termScore: number): number {
  const periodCount = foldedText.match(CAREER_PERIOD_PATTERN)?.length ?? 0;
  return Math.min(periodCount, MAX_CAREER_PERIOD_COUNT) * Math.min(termScore, CAREER_PERIOD_SCORE);
}

function scoreCertTypeMention(lines: readonly TextLine[]): number {
  if (!findCertType(lines)) return 0;
  const linesOutsideProse = lines.filter((line) => isLargeText(line) || !isProse(line.text));
  return findCertType(linesOutsideProse) ? CERT_TYPE_SCORE : CERT_TYPE_IN_PROSE_SCORE;
}

/** Scores how typical `lines` are of a category, apart from headings. A weak term scores 1. */
export function scoreContent(keywords: CategoryKeywords, lines: readonly TextLine[]): number {
  const foldedText = joinFoldedText(lines);
  const termScore =
    STRONG_TERM_SCORE * keywords.strongTerms.countDistinctMatches(foldedText) +
    keywords.weakTerms.countDistinctMatches(foldedText);
  switch (keywords.category) {
    case 'id':
      return termScore + scoreIdentityMarks(foldedText);
    case 'payslip':
      return scorePayslip(lines, termScore);
    case 'cv':
      return termScore + scoreCareerPeriods(foldedText, termScore);
    case 'certificate':
      return termScore + scoreCertTypeMention(lines);
    default:
      return termScore;
  }
}
