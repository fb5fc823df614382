import { CLOSING_PHRASES, HOLDER_LABELS, HOLDER_VERBS } from '../keywords/organisations';
import { findLineAbove, findLineBelow } from '../layout/neighbours';
import { isInLetterhead, isLargeText, type TextLine } from '../layout/text-lines';
import { sumWeights } from '../scoring';
import { getWords } from '../text/words';
import { hasAddress, isRecipientLine } from './addresses';
import type { IssuerCandidate } from './issuer-candidates';
import type { IssuerContext } from './issuer-context';
import { scoreName } from './name-score';

const FOOTER_TOP = 0.85;
const SIGNATURE_LINE_COUNT = 4;
const PERSON_NAME_PATTERN = /^(?:[A-ZÀ-Ž][a-zß-ž'.-]+ ?){2,4}$/;

function isFirstLine(line: TextLine): boolean {
  return line.pageIndex === 0 && line.pageLines.find(({ text }) => text.length > 3) === line;
}

function isHolderLine(line: TextLine): boolean {
  if (!isLargeText(line)) return HOLDER_LABELS.hasMatch(line.foldedText);
  const isPersonName = PERSON_NAME_PATTERN.test(line.text) && scoreName(line.text) === 0;
  return (
    (isPersonName && !isFirstLine(line)) ||
    HOLDER_LABELS.hasMatch(findLineAbove(line)?.foldedText ?? '')
  );
}

/** Certificates print the holder's employer between the holder's name and what the holder did. */
function isHolderAffiliation(line: TextLine): boolean {
  const lineAbove = findLineAbove(line);
  if (!lineAbove || /[a-z]{4}\.$/.test(lineAbove.text)) return false;
  return (
    isHolderLine(lineAbove) || HOLDER_VERBS.hasMatchAtStart(findLineBelow(line)?.foldedText ?? '')
  );
}

function followsClosingPhrase({ pageLines, index, relativeTop }: TextLine): boolean {
  const linesBefore = pageLines.slice(Math.max(0, index - SIGNATURE_LINE_COUNT), index);
  return (
    relativeTop < FOOTER_TOP &&
    linesBefore.some(({ foldedText }) => CLOSING_PHRASES.hasMatch(foldedText))
  );
}

/** Issuers name themselves in the letterhead, in the footer and at the signature. */
export function scorePosition(
  { line, textBefore, isInSentence }: IssuerCandidate,
  { category, isLetter, headingLine }: IssuerContext,
): number {
  if (isInSentence) return -1;

  const isAtEnd =
    line.relativeTop > FOOTER_TOP || line.index >= line.pageLines.length - SIGNATURE_LINE_COUNT;
  const startsLine = getWords(textBefore).length === 0;
  const isLetterhead = isInLetterhead(line) && startsLine;
  const isLarge = isLargeText(line);
  const precedesHeading = headingLine?.pageIndex === 0 && line.index < headingLine.index;
  return sumWeights([
    [isLetterhead, 1.5],
    [
      isFirstLine(line) && startsLine && category !== null,
      isLetter || precedesHeading ? 1.5 : 0.75,
    ],
    [isLarge, isLetterhead && precedesHeading ? 1.25 : 0.5],
    [!isInLetterhead(line) && isAtEnd, 1.25],
    [startsLine && (hasAddress(line) || hasAddress(findLineBelow(line))), 1],
    [isRecipientLine(line), -5],
    [category === 'certificate' && isHolderAffiliation(line), -3],
    [followsClosingPhrase(line), 1.5],
  ]);
}
