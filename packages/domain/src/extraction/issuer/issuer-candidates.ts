import { CATEGORY_KEYWORDS } from '../keywords/categories';
import {
  CLOSING_PHRASES,
  EMPLOYER_LABELS,
  ISSUER_LABELS,
  REGISTRY_LABELS,
  ROLE_WORDS,
  THIRD_PARTY_LABELS,
} from '../keywords/organisations';
import { getVerticalGap } from '../layout/frames';
import { findLineAbove, findLineBelow, findLineLeft, findLineRight } from '../layout/neighbours';
import type { TextLine } from '../layout/text-lines';
import { getWords } from '../text/words';
import { findLegalFormEnd, hasInstitutionWord, hasOnlyGenericWords } from './name-markers';
import { findOrganisationNames, isProse, type OrganisationName } from './organisation-names';

export interface IssuerCandidate extends OrganisationName {
  line: TextLine;
  /** The last words before the name: in its line, or else in the line to its left or above it. */
  label: string;
}

/** Only this many lines at the start and at the end of a page are searched. */
const EDGE_LINE_COUNT = 40;
const MAX_LABEL_WORD_COUNT = 5;
const MAX_WRAPPED_LINE_WORD_COUNT = 5;
const MAX_WRAP_GAP_IN_LINES = 1.5;
const LABEL_KEYWORDS = [
  ISSUER_LABELS,
  EMPLOYER_LABELS,
  THIRD_PARTY_LABELS,
  CLOSING_PHRASES,
  ROLE_WORDS,
];

function isNameFragment({ foldedText }: TextLine): boolean {
  const wordCount = getWords(foldedText).length;
  return wordCount > 0 && wordCount <= MAX_WRAPPED_LINE_WORD_COUNT && !/[\d:]/.test(foldedText);
}

/** Returns the second line of a name that a letterhead or a logo wraps. */
function findNameContinuation(line: TextLine): TextLine | undefined {
  const nextLine =
    isNameFragment(line) && findLegalFormEnd(line.text) === -1 ? findLineBelow(line) : undefined;
  if (!nextLine || !isNameFragment(nextLine)) return undefined;
  const isClose =
    getVerticalGap(line.frame, nextLine.frame) <=
    MAX_WRAP_GAP_IN_LINES * Math.min(line.frame.height, nextLine.frame.height);
  const hasConnector =
    /(?: of| for| and| und| fur|[&-])$/.test(line.foldedText) ||
    /^(?:of|for|and|und|fur|fiir|zu|&) /.test(nextLine.foldedText);
  const hasGenericPart = hasOnlyGenericWords(nextLine.foldedText)
    ? !hasInstitutionWord(line.foldedText)
    : hasOnlyGenericWords(line.foldedText);
  const isIncomplete = isClose ? hasConnector || hasGenericPart : hasConnector && hasGenericPart;
  const isLabel = ISSUER_LABELS.removeMatches(line.foldedText).replace(/\W/g, '') === '';
  const hasHeading = () =>
    CATEGORY_KEYWORDS.some(({ headings }) =>
      headings.hasMatch(`${line.foldedText} ${nextLine.foldedText}`),
    );
  return isIncomplete && !isLabel && !hasHeading() ? nextLine : undefined;
}

/** Registry forms print `Standesamt` as a label and the town as its value. */
function findOfficeTown(line: TextLine): TextLine | undefined {
  return REGISTRY_LABELS.removeMatches(line.foldedText) === '' ? findLineRight(line) : undefined;
}

function getLastWords(foldedText: string): string {
  return foldedText.trim().split(' ').slice(-MAX_LABEL_WORD_COUNT).join(' ');
}

function isLabelLine(line: TextLine | undefined): boolean {
  if (!line || findLegalFormEnd(line.text) !== -1 || /: \w/.test(line.text)) return false;
  return LABEL_KEYWORDS.some((keywords) => keywords.hasMatch(getLastWords(line.foldedText)));
}

function findLabel(line: TextLine, textBefore: string): string {
  if (/[a-z]{4}|4c|c[/l]o /.test(textBefore)) return getLastWords(textBefore);
  return getLastWords(
    [findLineLeft(line), findLineAbove(line)].find(isLabelLine)?.foldedText ?? '',
  );
}

function continuesSentence(line: TextLine): boolean {
  const textAbove = findLineAbove(line)?.text ?? '';
  return isProse(textAbove) && / [a-zäöü]+$/.test(textAbove);
}

function isNearPageEdge({ index, pageLines }: TextLine): boolean {
  return index < EDGE_LINE_COUNT || index >= pageLines.length - EDGE_LINE_COUNT;
}

export function findIssuerCandidates(lines: readonly TextLine[]): IssuerCandidate[] {
  const continuations = new Set<TextLine>();
  return lines.filter(isNearPageEdge).flatMap((line) => {
    if (continuations.has(line)) return [];
    const continuation = findOfficeTown(line) ?? findNameContinuation(line);
    if (continuation) continuations.add(continuation);
    const text = continuation ? `${line.text} ${continuation.text}` : line.text;
    return findOrganisationNames(text).map((name) => ({
      ...name,
      line,
      isInSentence: name.isInSentence || (isProse(line.text) && continuesSentence(line)),
      label: findLabel(line, name.textBefore),
    }));
  });
}
