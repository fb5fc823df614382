import type { CategoryKeywords } from '../keywords/category-keywords';
import { CONCLUSIVE_IDENTITY_TERMS } from '../keywords/private-categories';
import { sumWeights } from '../scoring';

const STRONG_TERM_SCORE = 2;
const CONCLUSIVE_TERM_SCORE = 4;
const MACHINE_READABLE_ZONE_SCORE = 8;
const MACHINE_READABLE_ZONE_PATTERN = /[a-z\d]<<[a-z\d<]*<<|\d{7}[mfx<]\d{7}/;

/** The weight of pay slip terms, indexed by the count of amounts in the text. */
const PAYSLIP_FACTORS = [0.4, 1, 1];
const MAX_PAYSLIP_FACTOR = 1.5;
const AMOUNT_PATTERN = /\d[.,] ?\d\d(?![.,/]?\d|\.| ?uhr)|[$£€] ?\d|\d ?€/g;

const CAREER_PERIOD_SCORE = 3;
const MAX_CAREER_PERIOD_COUNT = 3;
const START_YEAR = /(?<!\d[./]\d\d?[./])\b(?:19|20)\d\d/.source;
const PERIOD_END = /(?:\d\d[./]|[a-z]{3,9} )?(?:19|20)\d\d\b|present|now|date|heute|aktuell/.source;
const OPEN_PERIOD = /\b(?:seit|since) \d\d[./]\d{4}/.source;
/** Matches `2016 - 2018`, `03/2020 - present` and `seit 08/2022`, but no range of full dates. */
const CAREER_PERIOD_PATTERN = new RegExp(
  `${START_YEAR} ?(?:-|to|bis) ?(?:${PERIOD_END})|${OPEN_PERIOD}`,
  'g',
);

function countMatches(foldedText: string, pattern: RegExp): number {
  return foldedText.match(pattern)?.length ?? 0;
}

/** School reports list periods too, so periods count only together with the terms of a CV. */
function scoreCareerPeriods(foldedText: string, termScore: number): number {
  const periodCount = Math.min(
    countMatches(foldedText, CAREER_PERIOD_PATTERN),
    MAX_CAREER_PERIOD_COUNT,
  );
  return periodCount * CAREER_PERIOD_SCORE * Math.min(termScore / STRONG_TERM_SCORE, 1);
}

/** Scores how typical the wording of `foldedText` is for a category. A weak term scores 1. */
export function scoreTerms(keywords: CategoryKeywords, foldedText: string): number {
  const { category, strongTerms, weakTerms } = keywords;
  const score =
    STRONG_TERM_SCORE * strongTerms.countDistinctMatches(foldedText) +
    weakTerms.countDistinctMatches(foldedText);
  switch (category) {
    case 'id':
      return (
        score +
        sumWeights([
          [MACHINE_READABLE_ZONE_PATTERN.test(foldedText), MACHINE_READABLE_ZONE_SCORE],
          [CONCLUSIVE_IDENTITY_TERMS.hasMatch(foldedText), CONCLUSIVE_TERM_SCORE],
        ])
      );
    case 'payslip':
      // A payroll course or a payroll clerk's reference has the terms, but not the amounts.
      return (
        score * (PAYSLIP_FACTORS[countMatches(foldedText, AMOUNT_PATTERN)] ?? MAX_PAYSLIP_FACTOR)
      );
    case 'cv':
      return score + scoreCareerPeriods(foldedText, score);
    default:
      return score;
  }
}
