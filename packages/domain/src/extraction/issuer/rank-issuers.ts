import type { DocumentCategory } from '../../documents/document';
import { LEGAL_FORMS } from '../keywords/organisations';
import { joinFoldedText, type TextLine } from '../layout/text-lines';
import { rankByScore, sumWeights } from '../scoring';
import { foldText } from '../text/fold-text';
import { getWords } from '../text/words';
import { findIssuerCandidates } from './issuer-candidates';
import { createIssuerContext } from './issuer-context';
import { scoreLabel } from './label-score';
import { findLegalFormEnd } from './name-markers';
import { scoreName } from './name-score';
import { scorePosition } from './position-score';

interface RankedIssuer {
  name: string;
  /** Whether the evidence suffices to prefill the field, and not only to offer a choice. */
  isConfident: boolean;
}

const MIN_CANDIDATE_SCORE = 2.5;
const MIN_CONFIDENT_SCORE = 3;

const MIN_LOGO_LENGTH = 3;
const HOST_NAME_PATTERN = /(?<=www ?\. ?|@)[a-z-]{4,}|(?<![a-z-])[a-z-]{4,}(?=\.[a-z]{2,}\/)/;

/** An issuer's name recurs in its logo and in its web or e-mail address. */
function createRepetitionScorer(lines: readonly TextLine[]): (name: string) => number {
  const logoLetters = getWords(lines[0]?.foldedText ?? '').join('');
  const hostName = HOST_NAME_PATTERN.exec(joinFoldedText(lines))?.[0].replaceAll('-', '');
  return (name) => {
    const letters = getWords(LEGAL_FORMS.removeMatches(foldText(name))).join('');
    const startsWithLogo = logoLetters.length >= MIN_LOGO_LENGTH && letters.startsWith(logoLetters);
    return sumWeights([
      [startsWithLogo && findLegalFormEnd(name) !== -1, 1.5],
      [hostName !== undefined && letters.startsWith(hostName), 1.5],
    ]);
  };
}

/** Returns the possible issuers, best first. A name can occur more than once. */
export function rankIssuers(
  lines: readonly TextLine[],
  category: DocumentCategory | null,
): RankedIssuer[] {
  // A CV is written by its owner, and the organisations in it did not issue it.
  if (category === 'cv') return [];
  const context = createIssuerContext(lines, category);
  const scoreRepetition = createRepetitionScorer(lines);
  const scoredNames = findIssuerCandidates(lines).map((candidate) => ({
    name: candidate.name,
    score:
      scoreName(candidate.name) +
      scorePosition(candidate, context) +
      scoreLabel(candidate, context) +
      scoreRepetition(candidate.name),
  }));
  return rankByScore(scoredNames, ({ score }) => score, MIN_CANDIDATE_SCORE).map(
    ({ name, score }) => ({
      name,
      isConfident: score >= MIN_CONFIDENT_SCORE,
    }),
  );
}
