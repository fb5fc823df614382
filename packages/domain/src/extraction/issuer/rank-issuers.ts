import type { DocumentCategory } from '../../documents/document';
import { findHeadings } from '../classification/headings';
import type { TextLine } from '../layout/text-lines';
import { rankByScore, sumWeights } from '../scoring';
import { findIssuerCandidates } from './issuer-candidates';
import { ISSUER_WEIGHTS, MIN_CANDIDATE_SCORE, MIN_CONFIDENT_SCORE } from './issuer-weights';
import { getLabelFeatures } from './label-features';
import { getNameFeatures } from './name-features';
import { getPositionFeatures } from './position-features';
import { findBrand, getRepetitionFeatures } from './repetition-features';

interface RankedIssuer {
  name: string;
  /** Whether the evidence suffices to prefill the field, and not only to offer a choice. */
  isConfident: boolean;
}

/** Returns the possible issuers, best first. A name can occur more than once. */
export function rankIssuers(
  lines: readonly TextLine[],
  category: DocumentCategory | null,
): RankedIssuer[] {
  // A CV is written by its owner, and the organisations in it did not issue it.
  if (category === 'cv') return [];

  const isLetter = category === 'payslip' || category === 'reference' || category === 'other';
  const headingLine = findHeadings(lines)[0]?.line;
  const brand = findBrand(lines);
  const scoredNames = findIssuerCandidates(lines).map((candidate) => {
    const features = {
      ...getNameFeatures(candidate.name),
      ...getLabelFeatures(candidate, isLetter),
      ...getPositionFeatures(candidate, category, headingLine),
      ...getRepetitionFeatures(candidate.name, brand),
    };
    return { name: candidate.name, score: sumWeights(ISSUER_WEIGHTS, features) };
  });
  return rankByScore(scoredNames, ({ score }) => score, MIN_CANDIDATE_SCORE).map(
    ({ name, score }) => ({ name, isConfident: score >= MIN_CONFIDENT_SCORE }),
  );
}
