import { findLineBelow, findLineRight } from '../layout/neighbours';
import type { LineRange, TextLine } from '../layout/text-lines';
import type { Keywords } from '../text/keywords';

/** `pattern` must have the `g` flag. */
export function findPatternRanges(line: TextLine, pattern: RegExp): LineRange[] {
  return [...line.text.matchAll(pattern)].map((match) => ({
    line,
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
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

/** Returns the value of each of `labels` in `line`: after it, to its right or below it. */
export function findFieldValues(
  line: TextLine,
  labels: Keywords,
  valuePattern: RegExp,
): LineRange[] {
  return labels.findMatches(line.foldedText).flatMap(({ endIndex }) => {
    const inlineValue = findValue(line, endIndex, valuePattern);
    if (inlineValue) return [inlineValue];
    const endsLine = /^[ .:]*(?:am|on|\/[a-z /]+)?(?: ?\(\d\))?:?$/.test(
      line.foldedText.slice(endIndex),
    );
    if (!endsLine) return [];
    return (
      findValue(findLineRight(line), 0, valuePattern) ??
      findValue(findLineBelow(line), 0, valuePattern) ??
      []
    );
  });
}
