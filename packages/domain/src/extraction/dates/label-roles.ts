import { DATE_LABELS, FILLER_WORDS, type LabelRole } from '../keywords/date-labels';
import { getVerticalGap } from '../layout/frames';
import { findLineAbove, findLineBelow, findLineRight } from '../layout/neighbours';
import { isLargeText, type LineRange, type TextLine } from '../layout/text-lines';
import { findNearest } from '../scoring';
import { joinAlternatives, joinSequence } from '../text/patterns';
import { removeOverlaps } from '../text/ranges';
import { getWords } from '../text/words';

const MAX_LABEL_WORD_COUNT = 7;
export const MAX_CONTEXT_LENGTH = 80;

/** Labels of the other roles can be part of these, as `date` is part of `date of expiry`. */
const SPECIFIC_ROLES: LabelRole[] = ['birth', 'expiry', 'validFrom', 'unrelated', 'issue'];
/** Matches the end of `born in Leeds, England, on`. */
const TRAILING_TOWN_PATTERN = joinSequence([
  / (?:in|at|zu) [a-zß ./()-]{2,35}/,
  /(?:, [a-z ]{2,20},)?/,
  /,? ?(?:am|on|den)?$/,
]);
/** `geb. Maas` and `Place of birth` have a birth keyword, but label no date. */
const BIRTH_NAME_OR_PLACE_PATTERN =
  /\bgeb\. (?!dat|tag)[a-z]{3,}|^(?:geburtsort\W*)?place of birth:?$/;
const TRAILING_BIRTH_SYMBOL_PATTERN = /(?:^|[ (,])\*$/;
/** Matches the last label of a line that has several fields. */
const TRAILING_FIELD_LABEL_PATTERN = /[^:\d|·•]+:$/;
const DATE_START_PATTERN = /^\d\d?[./]/;
const NON_LABEL_PATTERN = joinAlternatives([
  // A value of its own: a year, a date, text after a colon or a period.
  /\d{4}|\d[./]\d|: \w{3}|\w (?:jahr|year|monat|month)/,
  // The end of a sentence.
  /[a-z]{4} \S{6,}\.$/,
]);

/** Removes what can stand between a label and its date from the end of `foldedText`. */
export function trimFiller(foldedText: string): string {
  const text = foldedText.slice(-MAX_CONTEXT_LENGTH).replace(/[^a-zß\d]+$/, '');
  const filler = FILLER_WORDS.findMatches(text).at(-1);
  return filler?.endIndex === text.length ? trimFiller(text.slice(0, filler.startIndex)) : text;
}

/** Reads `foldedText` as a field label, which can be repeated in other languages after a slash. */
export function findLabelRole(foldedText: string): LabelRole | undefined {
  const isShort = foldedText
    .split('/')
    .every((part) => getWords(part).length <= MAX_LABEL_WORD_COUNT);
  if (!isShort) return undefined;
  const text = foldedText.replace(BIRTH_NAME_OR_PLACE_PATTERN, '');
  return DATE_LABELS.find(({ labels }) => labels.hasMatch(text))?.role;
}

/** Finds a label at the end of `textBefore`, as in `geboren am` or `born in Leeds on`. */
export function findPrecedingRole(textBefore: string): LabelRole | undefined {
  const text = textBefore.slice(-MAX_CONTEXT_LENGTH).trimEnd();
  if (TRAILING_BIRTH_SYMBOL_PATTERN.test(text)) return 'birth';
  const fieldRole = findLabelRole(TRAILING_FIELD_LABEL_PATTERN.exec(text)?.[0] ?? '');
  if (fieldRole) return fieldRole;
  const endings = [text, text.replace(TRAILING_TOWN_PATTERN, '')].map(trimFiller);
  return DATE_LABELS.find(({ labels }) => endings.some((ending) => labels.hasMatchAtEnd(ending)))
    ?.role;
}

export function findCellRole(line: TextLine | undefined): LabelRole | undefined {
  if (!line || NON_LABEL_PATTERN.test(line.text)) return undefined;
  const role = findLabelRole(line.foldedText);
  // A letterhead such as `Kingsway Training Centre` does not label the date below it.
  return role === 'completion' && isLargeText(line) ? undefined : role;
}

function estimateCentreX({ line: { frame, text }, startIndex, endIndex }: LineRange): number {
  return frame.left + (frame.width * (startIndex + endIndex)) / 2 / text.length;
}

/** OCR can join the headers of several columns into one line. The nearest header applies. */
function findHeaderRole(headerLine: TextLine, dateRange: LineRange): LabelRole | undefined {
  const headers = DATE_LABELS.filter(({ role }) => SPECIFIC_ROLES.includes(role)).flatMap(
    ({ role, labels }) =>
      labels
        .findMatches(headerLine.foldedText)
        .map((range) => ({ ...range, line: headerLine, role })),
  );
  const getDistance = (header: LineRange) =>
    Math.abs(estimateCentreX(header) - estimateCentreX(dateRange));
  return findNearest(removeOverlaps(headers), getDistance)?.role ?? findCellRole(headerLine);
}

/** A label with a date to its right belongs to that date. */
export function hasDateToRight(line: TextLine): boolean {
  return DATE_START_PATTERN.test(findLineRight(line)?.text ?? '');
}

function isColumnLabel(line: TextLine | undefined): line is TextLine {
  return line !== undefined && findCellRole(line) !== undefined && !hasDateToRight(line);
}

/** Forms print a label above its value. A caption below it applies if it is clearly nearer. */
export function findColumnRole(dateRange: LineRange): LabelRole | undefined {
  const { line } = dateRange;
  const getDistance = ({ frame }: TextLine) =>
    getVerticalGap(frame, line.frame) + (frame.top > line.frame.top ? line.frame.height / 2 : 0);
  const labelLines = [findLineAbove(line), findLineBelow(line)].filter(isColumnLabel);
  const labelLine = findNearest(labelLines, getDistance);
  return labelLine && findHeaderRole(labelLine, dateRange);
}
