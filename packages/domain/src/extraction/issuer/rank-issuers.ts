import type { DocumentCategory } from '../../documents/document';
import {
  CERTIFYING_VERBS,
  CLOSING_PHRASES,
  EMPLOYER_LABELS,
  HOLDER_LABELS,
  ISSUER_LABELS,
  LEGAL_FORMS,
  ROLE_WORDS,
  THIRD_PARTY_LABELS,
} from '../keywords/organisations';
import { findLineAbove, findLineBelow } from '../layout/neighbours';
import {
  isInLetterhead,
  joinFoldedText,
  LARGE_TEXT_SIZE,
  type TextLine,
} from '../layout/text-lines';
import { foldText } from '../text/fold-text';
import { rankByScore, sumWeights } from '../scoring';
import { getWords } from '../text/words';
import { hasAddress, isRecipientLine } from './addresses';
import { findIssuerCandidates, type IssuerCandidate } from './issuer-candidates';
import { scoreName } from './name-score';

interface RankedIssuer {
  name: string;
  /** Whether the evidence suffices to prefill the field, and not only to offer a choice. */
  isConfident: boolean;
}

const MIN_CANDIDATE_SCORE = 2.5;
const MIN_CONFIDENT_SCORE = 3;

const FOOTER_TOP = 0.85;
const SIGNATURE_LINE_COUNT = 4;

/** These documents come from an employer and start with its letterhead, not with a course title. */
function isLetterCategory(category: DocumentCategory | null): boolean {
  return category === 'payslip' || category === 'reference' || category === 'other';
}

/** Certificates print the holder's employer directly below the holder's name. */
function isBelowHolder(line: TextLine): boolean {
  const lineAbove = findLineAbove(line);
  if (!lineAbove) return false;
  const introduction =
    lineAbove.relativeSize >= LARGE_TEXT_SIZE ? findLineAbove(lineAbove) : lineAbove;
  return HOLDER_LABELS.hasMatch(introduction?.foldedText ?? '');
}

/** Issuers name themselves in the letterhead, in the footer and above the signature. */
function scorePosition(
  { line, label, textBefore, isInSentence }: IssuerCandidate,
  category: DocumentCategory | null,
): number {
  if (isInSentence) return -1;

  const isAtEnd =
    line.relativeTop > FOOTER_TOP || line.index >= line.pageLines.length - SIGNATURE_LINE_COUNT;
  const startsLine = getWords(textBefore).length === 0;
  const isFirstLine =
    line.pageIndex === 0 && line.pageLines.find(({ text }) => text.length > 3) === line;
  const startsAddress = startsLine && (hasAddress(line) || hasAddress(findLineBelow(line)));
  return sumWeights([
    [isInLetterhead(line) && startsLine, 1.5],
    [isFirstLine && startsLine && category !== null, isLetterCategory(category) ? 1.5 : 0.75],
    [line.relativeSize >= LARGE_TEXT_SIZE, 0.5],
    [!isInLetterhead(line) && isAtEnd, 1.25],
    [startsAddress, 1],
    [isRecipientLine(line), -5],
    [category === 'certificate' && isBelowHolder(line), -3],
    [CLOSING_PHRASES.hasMatch(label), 1],
    [ROLE_WORDS.hasMatch(label) && line.index > line.pageLines.length / 2, 1],
  ]);
}

function scoreLabel(
  { name, label, textBefore, textAfter }: IssuerCandidate,
  category: DocumentCategory | null,
): number {
  const labelParts = label
    .split('/')
    .map((part) => part.replace(/(?: the| der| die| das)?\W*$/, ''));
  if (labelParts.some((part) => ISSUER_LABELS.hasMatchAtEnd(part))) return 5;
  if (CERTIFYING_VERBS.hasMatchAtStart(textAfter.trimStart())) return 3;
  if (THIRD_PARTY_LABELS.hasMatch(label)) return -4;
  if (EMPLOYER_LABELS.hasMatch(label)) return isLetterCategory(category) ? 3.5 : -3;
  if (HOLDER_LABELS.hasMatch(textBefore) && !isLetterCategory(category)) return -3;
  return THIRD_PARTY_LABELS.hasMatch(foldText(name)) ? -2 : 0;
}

/** An issuer's name recurs in its logo, its footer and its web address. */
function createRepetitionScorer(foldedText: string): (name: string) => number {
  const documentLetters = getWords(foldedText).join('');
  const hostName = /www\.([a-z-]{5,})/.exec(foldedText)?.[1]?.replaceAll('-', '');
  return (name) => {
    const letters = getWords(LEGAL_FORMS.removeMatches(foldText(name))).join('');
    return sumWeights([
      [documentLetters.indexOf(letters) !== documentLetters.lastIndexOf(letters), 0.75],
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
  const scoreRepetition = createRepetitionScorer(joinFoldedText(lines));
  const scoredNames = findIssuerCandidates(lines).map((candidate) => ({
    name: candidate.name,
    score:
      scoreName(candidate.name) +
      scorePosition(candidate, category) +
      scoreLabel(candidate, category) +
      scoreRepetition(candidate.name),
  }));
  return rankByScore(scoredNames, ({ score }) => score, MIN_CANDIDATE_SCORE).map(
    ({ name, score }) => ({
      name,
      isConfident: score >= MIN_CONFIDENT_SCORE,
    }),
  );
}
