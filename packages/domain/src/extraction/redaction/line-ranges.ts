import { findLineAbove, findLineBelow, findLineRight } from '../layout/neighbours';
import type { LineRange, TextLine } from '../layout/text-lines';
import type { Keywords } from '../text/keywords';
import { joinSequence } from '../text/patterns';
import { getMatchRange } from '../text/ranges';

/** Matches what can follow a label's keyword and still belongs to the label. */
const LABEL_SUFFIX_PATTERN = joinSequence([
  /^[ .:]*/,
  // A preposition, or translations: `Sex / Sexe`.
  /(?:(?:am|on|in)\b|[/·][a-z /·-]*[a-z]{2}\b)?/,
  // A field number or a hint: `(5)`, `(m/w/d)`, `(tt.mm.jjjj)`.
  /(?: ?\((?:\d|[a-z]+[./][a-z./]+)\))?/,
  /[ :]*/,
]);

/** `pattern` must have the `g` flag. */
export function findPatternRanges(line: TextLine, pattern: RegExp): LineRange[] {
  return [...line.text.matchAll(pattern)].map((match) => ({ line, ...getMatchRange(match) }));
}

function findValue(
  line: TextLine | undefined,
  offset: number,
  valuePattern: RegExp,
): LineRange | undefined {
  const match = line && valuePattern.exec(line.foldedText.slice(offset));
  if (!match) return undefined;
  const startIndex = offset + match.index;
  return { line, startIndex, endIndex: startIndex + match[0].length };
}

function findFieldValue(
  line: TextLine,
  keywordEndIndex: number,
  valuePattern: RegExp,
): LineRange | undefined {
  const textAfter = line.foldedText.slice(keywordEndIndex).replace(LABEL_SUFFIX_PATTERN, '');
  if (textAfter !== '') return findValue(line, line.text.length - textAfter.length, valuePattern);
  return (
    findValue(findLineRight(line), 0, valuePattern) ??
    findValue(findLineBelow(line), 0, valuePattern) ??
    findValue(findLineAbove(line), 0, valuePattern)
  );
}

/** Returns the value of each of `labels` in `line`: after it, or else in a neighbouring line. */
export function findFieldValues(
  line: TextLine,
  labels: Keywords,
  valuePattern: RegExp,
): LineRange[] {
  return labels
    .findMatches(line.foldedText)
    .flatMap(({ endIndex }) => findFieldValue(line, endIndex, valuePattern) ?? []);
}
