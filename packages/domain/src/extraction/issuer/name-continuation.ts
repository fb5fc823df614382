import { hasHeadingKeyword } from '../classification/headings';
import { BIRTH_LABELS } from '../keywords/date-labels';
import { EMPLOYER_LABELS, ISSUER_LABELS, REGISTRY_LABELS } from '../keywords/issuer-labels';
import {
  BUSINESS_WORDS,
  INSTITUTION_WORDS,
  LEGAL_FORMS,
  PHRASE_START_WORDS,
  ROLE_WORDS,
} from '../keywords/organisations';
import { getVerticalGap } from '../layout/frames';
import { findLineBelow, findLineRight } from '../layout/neighbours';
import { isInLetterhead, isLargeText, type TextLine } from '../layout/text-lines';
import { getWords } from '../text/words';
import { hasInstitutionWord, hasLegalForm, hasOnlyGenericWords } from './name-markers';

const MAX_FRAGMENT_WORD_COUNT = 5;
const MAX_GAP_IN_LINES = 1.5;

const FIELD_LABELS = [ISSUER_LABELS, EMPLOYER_LABELS, BIRTH_LABELS];
const OPEN_END_PATTERN = /(?: of| for| and| und| fur|[&-])$/;
const OPEN_START_PATTERN = /^(?:of|for|and|und|fur|fiir|zu|&) /;

function isNameFragment({ foldedText }: TextLine): boolean {
  const wordCount = getWords(foldedText).length;
  return (
    wordCount > 0 &&
    wordCount <= MAX_FRAGMENT_WORD_COUNT &&
    !/[\d:]/.test(foldedText) &&
    !ROLE_WORDS.hasMatchAtStart(foldedText) &&
    !PHRASE_START_WORDS.hasMatchAtStart(foldedText) &&
    !FIELD_LABELS.some((labels) => labels.hasOnlyMatches(foldedText))
  );
}

function isLogo(line: TextLine): boolean {
  return isInLetterhead(line) && isLargeText(line);
}

/** True for `Institute of` above `Physics`, and for `Nordsee` above `Akademie GmbH`. */
function isWrappedName(line: TextLine, nextLine: TextLine): boolean {
  const lineHeight = Math.min(line.frame.height, nextLine.frame.height);
  const isClose =
    isLogo(line) || getVerticalGap(line.frame, nextLine.frame) <= MAX_GAP_IN_LINES * lineHeight;
  const hasConnector =
    OPEN_END_PATTERN.test(line.foldedText) ||
    OPEN_START_PATTERN.test(nextLine.foldedText) ||
    LEGAL_FORMS.hasMatchAtStart(nextLine.foldedText);
  const hasIncompletePart = hasOnlyGenericWords(nextLine.foldedText)
    ? !hasInstitutionWord(line.foldedText)
    : hasOnlyGenericWords(line.foldedText);
  return isClose ? hasConnector || hasIncompletePart : hasConnector && hasIncompletePart;
}

/** A logo prints a brand above its trade: `EMBERGUARD`, `Fire Consultants`. */
function isStackedLogo(line: TextLine, nextLine: TextLine): boolean {
  const [brand = '', ...otherWords] = getWords(line.foldedText);
  return (
    isLogo(line) &&
    otherWords.length === 0 &&
    !hasInstitutionWord(brand) &&
    !nextLine.foldedText.includes(brand) &&
    [BUSINESS_WORDS, INSTITUTION_WORDS].some((words) => words.hasMatchAtEnd(nextLine.foldedText))
  );
}

/** Returns the line that holds the rest of the name that starts on `line`. */
export function findNameContinuation(line: TextLine): TextLine | undefined {
  // Registry forms print `Standesamt` as a label and the town as its value.
  if (REGISTRY_LABELS.hasOnlyMatches(line.foldedText)) {
    return findLineRight(line) ?? findLineBelow(line);
  }
  if (!isNameFragment(line) || hasLegalForm(line.text)) return undefined;
  const nextLine = findLineBelow(line);
  if (!nextLine || !isNameFragment(nextLine)) return undefined;
  if (!isWrappedName(line, nextLine) && !isStackedLogo(line, nextLine)) return undefined;
  return hasHeadingKeyword(`${line.foldedText} ${nextLine.foldedText}`) ? undefined : nextLine;
}
