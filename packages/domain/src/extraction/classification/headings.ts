import type { DocumentCategory } from '../../documents/document';
import { CATEGORY_KEYWORDS } from '../keywords/categories';
import { ID_CHECK_LABELS, MENTION_WORDS, NUMBER_LABELS } from '../keywords/headings';
import { findLineLeft, findLineRight } from '../layout/neighbours';
import { isLargeText, type TextLine } from '../layout/text-lines';
import { rankByScore } from '../scoring';
import { cleanFieldText, getWords } from '../text/words';

export interface Heading {
  line: TextLine;
  category: DocumentCategory;
}

const HEADER_LINE_COUNT = 5;
const MAX_HEADING_WORD_COUNT = 10;
const MAX_WORD_COUNT_BEFORE_KEYWORD = 5;

/** Turns a letter-spaced heading such as `Z E U G N I S` into a word. */
export function joinSpacedLetters(text: string): string {
  return /^(?:\S{1,2} ){4,}\S{1,2}$/.test(text) ? text.replaceAll(' ', '') : text;
}

function findHeadingCategory(line: TextLine): DocumentCategory | undefined {
  const text = joinSpacedLetters(line.foldedText);
  const wordCount = getWords(text).length;
  const isSentence =
    wordCount > 1 && /[a-z]{3}[.,]$| (?:to|that)$/.test(text) && !text.startsWith('to whom');
  const startsInLowerCase = wordCount > 1 && /^[a-zäöü]{3}/.test(cleanFieldText(line.text));
  if (wordCount > MAX_HEADING_WORD_COUNT || isSentence || startsInLowerCase) return undefined;
  for (const { category, headings } of CATEGORY_KEYWORDS) {
    const [match] = headings.findMatches(text);
    if (!match) continue;
    const isMention =
      (category === 'id' && ID_CHECK_LABELS.hasMatch(findLineLeft(line)?.foldedText ?? '')) ||
      MENTION_WORDS.hasMatch(text.slice(0, match.endIndex)) ||
      getWords(text.slice(0, match.startIndex)).length > MAX_WORD_COUNT_BEFORE_KEYWORD;
    const textAfter = text.slice(match.endIndex);
    const isLabel =
      NUMBER_LABELS.hasMatchAtStart(textAfter.replace(/^[ -]+/, '')) ||
      /^ ?[:#] ?\S*\d/.test(textAfter);
    return isMention || (isLabel && !isLargeText(line)) ? undefined : category;
  }
  return undefined;
}

/** A document's own name is large or near its start, unlike a list entry or a field label. */
export function isProminent({ line }: Heading): boolean {
  if (isLargeText(line) || line.index < HEADER_LINE_COUNT) return true;
  return line.index <= line.pageLines.length / 2 && !findLineRight(line);
}

function scoreProminence({ line }: Heading): number {
  return line.relativeSize - line.relativeTop - Math.min(line.pageIndex, 1);
}

/** Returns the lines that name a kind of document, the most prominent first. */
export function findHeadings(lines: readonly TextLine[]): Heading[] {
  const headings = lines.flatMap((line) => {
    const category = findHeadingCategory(line);
    return category ? [{ line, category }] : [];
  });
  return rankByScore(headings, scoreProminence, -Infinity);
}
