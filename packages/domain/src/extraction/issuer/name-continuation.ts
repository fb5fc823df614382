import { CATEGORY_KEYWORDS } from '../keywords/categories';
import { BIRTH_LABELS } from '../keywords/date-labels';
import {
  BUSINESS_WORDS,
  EMPLOYER_LABELS,
  INSTITUTION_WORDS,
  ISSUER_LABELS,
  LEGAL_FORMS,
  REGISTRY_LABELS,
  ROLE_WORDS,
} from '../keywords/organisations';
import { getVerticalGap } from '../layout/frames';
import { findLineBelow, findLineRight } from '../layout/neighbours';
import { isInLetterhead, isLargeText, type TextLine } from '../layout/text-lines';
import { getWords } from '../text/words';
import {
  findLegalFormEnd,
  hasInstitutionWord,
  hasOnlyGenericWords,
  isKeyword,
} from './name-markers';

const MAX_FRAGMENT_WORD_COUNT = 5;
const MAX_GAP_IN_LINES = 1.5;

function isNameFragment({ foldedText }: TextLine): boolean {
  const wordCount = getWords(foldedText).length;
  return (
    wordCount > 0 &&
    wordCount <= MAX_FRAGMENT_WORD_COUNT &&
    !/[\d:]/.test(foldedText) &&
    !ROLE_WORDS.hasMatchAtStart(foldedText) &&
    ![ISSUER_LABELS, EMPLOYER_LABELS, BIRTH_LABELS].some((labels) => isKeyword(foldedText, labels))
  );
}

function isWrappedName(line: TextLine, nextLine: TextLine): boolean {
  const isClose =
    (isInLetterhead(line) && isLargeText(line)) ||
    getVerticalGap(line.frame, nextLine.frame) <=
      MAX_GAP_IN_LINES * Math.min(line.frame.height, nextLine.frame.height);
  const hasConnector =
    /(?: of| for| and| und| fur|[&-])$/.test(line.foldedText) ||
    /^(?:of|for|and|und|fur|fiir|zu|&) /.test(nextLine.foldedText) ||
    LEGAL_FORMS.hasMatchAtStart(nextLine.foldedText);
  const hasGenericPart = hasOnlyGenericWords(nextLine.foldedText)
    ? !hasInstitutionWord(line.foldedText)
    : hasOnlyGenericWords(line.foldedText);
  return isClose ? hasConnector || hasGenericPart : hasConnector && hasGenericPart;
}

/** A logo prints a brand above its trade: `EMBERGUARD`, `Fire Consultants`. */
function isStackedLogo(line: TextLine, nextLine: TextLine): boolean {
  const [brand = '', ...otherWords] = getWords(line.foldedText);
  return (
    isInLetterhead(line) &&
    isLargeText(line) &&
    otherWords.length === 0 &&
    !hasInstitutionWord(brand) &&
    !nextLine.foldedText.includes(brand) &&
    [BUSINESS_WORDS, INSTITUTION_WORDS].some((words) => words.hasMatchAtEnd(nextLine.foldedText))
  );
}

/** Returns the line that holds the rest of the name that starts on `line`. */
export function findNameContinuation(line: TextLine): TextLine | undefined {
  // Registry forms print `Standesamt` as a label and the town as its value.
  if (isKeyword(line.text.replace(':', ''), REGISTRY_LABELS)) {
    return findLineRight(line) ?? findLineBelow(line);
  }
  if (!isNameFragment(line) || findLegalFormEnd(line.text) !== -1) return undefined;
  const nextLine = findLineBelow(line);
  if (!nextLine || !isNameFragment(nextLine)) return undefined;
  if (!isWrappedName(line, nextLine) && !isStackedLogo(line, nextLine)) return undefined;
  const foldedText = `${line.foldedText} ${nextLine.foldedText}`;
  return CATEGORY_KEYWORDS.some(({ headings }) => headings.hasMatch(foldedText))
    ? undefined
    : nextLine;
}
