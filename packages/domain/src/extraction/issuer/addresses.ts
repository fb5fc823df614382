import { ADDRESSEE_WORDS, GREETINGS } from '../keywords/issuer-labels';
import { findLineAbove, findLineBelow } from '../layout/neighbours';
import type { TextLine } from '../layout/text-lines';

const ADDRESS_PATTERNS = [
  /\b\d{4,5} [a-z]{3}/,
  /(?:stra(?:ß|ss|b)e|str\.|weg|platz|gasse|allee|ring|postfach) \d/,
  /\d [a-z ]{3,25} (?:street|road|lane|avenue|way|drive|row|st|rd|ave|blvd)\b/,
  /\b[a-z]{1,2}\d\d? \d[a-z]{2}\b/,
  /, [a-z]{2} \d{5}/,
  /www\./,
];

/** Where a window envelope shows the recipient, as fractions of the page's height. */
const ADDRESS_WINDOW = { top: 0.11, bottom: 0.35 };
const MAX_ADDRESS_LINE_COUNT = 4;

export function hasAddress(line: TextLine | undefined): boolean {
  return line !== undefined && ADDRESS_PATTERNS.some((pattern) => pattern.test(line.foldedText));
}

function collectBlockLines(
  line: TextLine,
  findNextLine: (line: TextLine) => TextLine | undefined,
): TextLine[] {
  const lines: TextLine[] = [];
  for (
    let next = findNextLine(line);
    next && lines.length < MAX_ADDRESS_LINE_COUNT;
    next = findNextLine(next)
  ) {
    lines.push(next);
  }
  return lines;
}

/** True for a name in the address block that follows the letterhead of a letter. */
export function isRecipientLine(line: TextLine): boolean {
  const isInWindow =
    line.relativeTop > ADDRESS_WINDOW.top && line.relativeTop < ADDRESS_WINDOW.bottom;
  // A name with its address in the same line is the sender's return address.
  if (!isInWindow || hasAddress(line) || !collectBlockLines(line, findLineBelow).some(hasAddress)) {
    return false;
  }
  if (ADDRESSEE_WORDS.hasMatchAtStart(findLineAbove(line)?.foldedText ?? '')) return true;
  const blockStart = collectBlockLines(line, findLineAbove).at(-1) ?? line;
  // A date above the block is not a letterhead.
  const followsLetterhead = line.pageLines
    .slice(0, blockStart.index)
    .some(({ text }) => /^\D{8}/.test(text) && !/(?:19|20)\d\d$/.test(text));
  return (
    followsLetterhead &&
    line.pageLines.some(({ foldedText }) => GREETINGS.hasMatchAtStart(foldedText))
  );
}
