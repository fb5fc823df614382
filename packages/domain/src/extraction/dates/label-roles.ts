import { DATE_LABELS, FILLER_WORDS, type LabelRole } from '../keywords/date-labels';
import { getVerticalGap } from '../layout/frames';
import { findLineAbove, findLineBelow, findLineRight } from '../layout/neighbours';
import { isLargeText, type LineRange, type TextLine } from '../layout/text-lines';
import { removeOverlaps } from '../text/ranges';
import { findBest } from '../scoring';
import { getWords } from '../text/words';

const MAX_LABEL_WORD_COUNT = 7;
export const MAX_CONTEXT_LENGTH = 80;

/** Labels of the other roles can be part of these, as `date` is part of `date of expiry`. */
const SPECIFIC_ROLES: LabelRole[] = ['birth', 'expiry', 'validFrom', 'unrelated', 'issue'];
const TRAILING_TOWN_PATTERN =
  / (?:in|at|zu) [a-zß ./()-]{2,35}(?:, [a-z ]{2,20},)?,? ?(?:am|on|den)?$/;
const BIRTH_NAME_OR_PLACE_PATTERN = /\bgeb\. (?!dat|tag)[a-z]{3,}|^place of birth:?$/;
/** Matches a line that has a value of its own or ends a sentence. */
const NON_LABEL_PATTERN = /\d{4}|\d[./]\d|: \w{3}|\w (?:jahr|year|monat|month)|[a-z]{4} \S{6,}\.$/;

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
  if (/(?:^|[ (,])\*$/.test(text)) return 'birth';
  const fieldRole = findLabelRole(/[^:\d|·•]+:$/.exec(text)?.[0] ?? '');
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
  return (
    findBest(removeOverlaps(headers), (header) => -getDistance(header))?.role ??
    findCellRole(headerLine)
  );
}

/** Forms print a label above its value. A caption below it applies if it is clearly nearer. */
export function findColumnRole(dateRange: LineRange): LabelRole | undefined {
  const { line } = dateRange;
  const labelLines = [findLineAbove(line), findLineBelow(line)]
    .filter((other) => other !== undefined)
    .filter((other) => findCellRole(other) && !/^\d\d?[./]/.test(findLineRight(other)?.text ?? ''));
  const labelLine = findBest(
    labelLines,
    ({ frame }) =>
      (frame.top < line.frame.top ? line.frame.height / 2 : 0) - getVerticalGap(frame, line.frame),
  );
  return labelLine && findHeaderRole(labelLine, dateRange);
}
