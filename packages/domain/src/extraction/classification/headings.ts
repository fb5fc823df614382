import type { DocumentCategory } from '../../documents/document';
import { CATEGORY_KEYWORDS } from '../keywords/categories';
import {
  ID_CHECK_LABELS,
  MENTION_WORDS,
  NEUTRAL_HEADINGS,
  NUMBER_LABELS,
  TRAINING_CARD_WORDS,
} from '../keywords/headings';
import { findLineLeft, findLineRight } from '../layout/neighbours';
import { isLargeText, type TextLine } from '../layout/text-lines';
import { rankByScore } from '../scoring';
import type { TextRange } from '../text/ranges';
import { cleanFieldText, getWords, joinSpacedLetters } from '../text/words';

export interface Heading {
  line: TextLine;
  category: DocumentCategory;
  /** True for `Bescheinigung`, which does not say whether the document is public. */
  isNeutral: boolean;
}

const HEADER_LINE_COUNT = 5;
const MAX_HEADING_WORD_COUNT = 10;

const LOWER_CASE_START_PATTERN = /^[a-zäöü]{3}/;
const SENTENCE_END_PATTERN = /[a-z]{3}[.,]$| (?:to|that)$/;
/** Matches the text after the label in `Passport: C01X00T47`. */
const NUMBER_VALUE_PATTERN = /^ ?[:#] ?\S*\d/;
const DATE_LABEL_PATTERN = /^date of | (?:expiry|issue) date\b/;

function isPartOfSentence({ text, foldedText }: TextLine): boolean {
  const wordCount = getWords(foldedText).length;
  if (wordCount <= 1 || foldedText.startsWith('to whom')) return false;
  return (
    wordCount > MAX_HEADING_WORD_COUNT ||
    LOWER_CASE_START_PATTERN.test(cleanFieldText(text)) ||
    SENTENCE_END_PATTERN.test(foldedText)
  );
}

/** True for `Passport No.` and `Date of award`. */
function isFieldLabel(foldedText: string, keyword: TextRange): boolean {
  const textAfter = foldedText.slice(keyword.endIndex);
  return (
    NUMBER_LABELS.hasMatchAtStart(textAfter.replace(/^[ -]+/, '')) ||
    NUMBER_VALUE_PATTERN.test(textAfter) ||
    DATE_LABEL_PATTERN.test(foldedText)
  );
}

function parseHeading(line: TextLine): Heading | undefined {
  if (isPartOfSentence(line)) return undefined;
  const text = joinSpacedLetters(line.foldedText);
  const keywords = CATEGORY_KEYWORDS.find(({ headings }) => headings.hasMatch(text));
  const match = keywords?.headings.findMatches(text)[0];
  if (!match || MENTION_WORDS.hasMatch(text.slice(0, match.startIndex))) return undefined;
  if (isFieldLabel(text, match) && !isLargeText(line)) return undefined;

  const isNeutral = NEUTRAL_HEADINGS.hasOnlyMatches(text.slice(match.startIndex, match.endIndex));
  const heading = { line, category: keywords.category, isNeutral };
  if (heading.category !== 'id') return heading;
  if (TRAINING_CARD_WORDS.hasMatch(text)) return { ...heading, category: 'certificate' };
  return ID_CHECK_LABELS.hasMatch(findLineLeft(line)?.foldedText ?? '') ? undefined : heading;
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
  const headings = lines.flatMap((line) => parseHeading(line) ?? []);
  return rankByScore(headings, scoreProminence, -Infinity);
}

export function hasHeadingKeyword(foldedText: string): boolean {
  return CATEGORY_KEYWORDS.some(({ headings }) => headings.hasMatch(foldedText));
}
