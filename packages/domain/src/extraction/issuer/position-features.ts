import type { DocumentCategory } from '../../documents/document';
import { CLOSING_PHRASES, HOLDER_LABELS, HOLDER_VERBS } from '../keywords/issuer-labels';
import { findLineAbove, findLineBelow } from '../layout/neighbours';
import { isInLetterhead, isLargeText, type TextLine } from '../layout/text-lines';
import { endsSentence, getWords } from '../text/words';
import { hasAddress, isRecipientLine } from './addresses';
import type { IssuerCandidate } from './issuer-candidates';
import { getNameFeatures } from './name-features';

const FOOTER_TOP = 0.85;
const SIGNATURE_LINE_COUNT = 4;
/** Two to four capitalised words. */
const PERSON_NAME_PATTERN = /^(?:[A-ZÀ-Ž][a-zß-ž'.-]+(?: |$)){2,4}$/;
/** An acronym or a longer line, unlike the stray characters that OCR makes of a logo. */
const WORD_PATTERN = /[A-Z]{3}|.{4}/;

function isFirstLine(line: TextLine): boolean {
  return (
    line.pageIndex === 0 && line.pageLines.find(({ text }) => WORD_PATTERN.test(text)) === line
  );
}

function isPersonName({ text }: TextLine): boolean {
  return PERSON_NAME_PATTERN.test(text) && !Object.values(getNameFeatures(text)).includes(true);
}

function isHolderLine(line: TextLine): boolean {
  if (!isLargeText(line)) return HOLDER_LABELS.hasMatch(line.foldedText);
  return (
    (isPersonName(line) && !isFirstLine(line)) ||
    HOLDER_LABELS.hasMatch(findLineAbove(line)?.foldedText ?? '')
  );
}

/** Certificates print the holder's employer between the holder's name and what the holder did. */
function isInHolderBlock(line: TextLine): boolean {
  const lineAbove = findLineAbove(line);
  if (!lineAbove || endsSentence(lineAbove.text)) return false;
  return (
    isHolderLine(lineAbove) || HOLDER_VERBS.hasMatchAtStart(findLineBelow(line)?.foldedText ?? '')
  );
}

function isAtPageEnd({ pageLines, index, relativeTop }: TextLine): boolean {
  return relativeTop > FOOTER_TOP || index >= pageLines.length - SIGNATURE_LINE_COUNT;
}

function followsClosingPhrase({ pageLines, index, relativeTop }: TextLine): boolean {
  const linesBefore = pageLines.slice(Math.max(0, index - SIGNATURE_LINE_COUNT), index);
  return (
    relativeTop < FOOTER_TOP &&
    linesBefore.some(({ foldedText }) => CLOSING_PHRASES.hasMatch(foldedText))
  );
}

/** Describes where a name stands. The position of a sentence says nothing about its names. */
export function getPositionFeatures(
  { line, textBefore, isInSentence }: IssuerCandidate,
  category: DocumentCategory | null,
  headingLine: TextLine | undefined,
) {
  if (isInSentence) return { isInSentence };

  const startsLine = getWords(textBefore).length === 0;
  const isLetterhead = startsLine && isInLetterhead(line);
  return {
    isLetterhead,
    // An ID starts with its state, and text of unknown category with anything.
    isFirstLine: startsLine && isFirstLine(line) && category !== 'id' && category !== null,
    // Large text elsewhere is the holder or the subject.
    isLogo: isLargeText(line) && (isInLetterhead(line) || isAtPageEnd(line)),
    precedesHeading: isLetterhead && headingLine?.pageIndex === 0 && line.index < headingLine.index,
    isAtPageEnd: !isInLetterhead(line) && isAtPageEnd(line),
    precedesAddress: startsLine && (hasAddress(line) || hasAddress(findLineBelow(line))),
    followsClosingPhrase: followsClosingPhrase(line),
    isRecipient: isRecipientLine(line),
    isInHolderBlock: category === 'certificate' && isInHolderBlock(line),
  };
}
