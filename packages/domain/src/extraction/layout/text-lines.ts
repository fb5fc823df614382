import type { Frame, RecognizedLine, RecognizedPage } from '../recognized-page';
import { foldText } from '../text/fold-text';
import type { TextRange } from '../text/ranges';
import { getMedian } from './quantiles';
import { getCentreY, getEnclosingFrame, getHorizontalGap, isSameRow } from './frames';
import { estimateTextSize, rotateUpright } from './orientation';

/** Longer than any printed line. It bounds the cost of every pattern that runs on a line. */
const MAX_LINE_LENGTH = 400;
const LETTERHEAD_HEIGHT = 0.2;

/** The `relativeSize` from which a line stands out from the body text. */
export const LARGE_TEXT_SIZE = 1.2;

export interface TextLine {
  /** The line as recognised, with its frame on the page as displayed. */
  source: RecognizedLine;
  /** NFKC-normalised, with single spaces and plain hyphens. */
  text: string;
  foldedText: string;
  /** The frame on the upright page. */
  frame: Frame;
  pageIndex: number;
  /** The lines of the same page in reading order; `pageLines[index]` is this line. */
  pageLines: readonly TextLine[];
  index: number;
  /** 0 at the top edge of the page, 1 at the bottom edge. */
  relativeTop: number;
  /** 1 for the page's median text size. */
  relativeSize: number;
}

export interface LineRange extends TextRange {
  line: TextLine;
}

type Line = Pick<TextLine, 'source' | 'text' | 'frame'>;

export function normaliseText(text: string): string {
  const plainText = text
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ');
  return plainText.trim().slice(0, MAX_LINE_LENGTH);
}

function joinLines(first: RecognizedLine, second: RecognizedLine): RecognizedLine {
  return {
    text: `${first.text} ${second.text}`,
    frame: getEnclosingFrame(first.frame, second.frame),
  };
}

/** OCR splits a line at a wide space, even inside a date. `row` is sorted from left to right. */
function joinFragments(row: Line[]): Line[] {
  const lines: Line[] = [];
  for (const line of row) {
    const previous = lines.at(-1);
    const isFragment =
      previous !== undefined &&
      previous.text.length + line.text.length < MAX_LINE_LENGTH &&
      Math.abs(getHorizontalGap(previous.frame, line.frame)) <
        Math.min(previous.frame.height, line.frame.height);
    if (!isFragment) lines.push(line);
    else {
      lines[lines.length - 1] = {
        ...joinLines(previous, line),
        source: {
          ...joinLines(previous.source, line.source),
          words: [previous, line].flatMap(({ source }) => source.words ?? []),
        },
      };
    }
  }
  return lines;
}

function sortInReadingOrder(lines: Line[]): Line[] {
  const compareLeft = (first: Line, second: Line) => first.frame.left - second.frame.left;
  const compareTop = (first: Line, second: Line) =>
    getCentreY(first.frame) - getCentreY(second.frame);
  const rows: Line[][] = [];
  for (const line of [...lines].sort(
    (first, second) => compareTop(first, second) || compareLeft(first, second),
  )) {
    const row = rows.at(-1);
    if (row?.[0] && isSameRow(row[0].frame, line.frame)) row.push(line);
    else rows.push([line]);
  }
  return rows.flatMap((row) => joinFragments(row.sort(compareLeft)));
}

/** Returns the lines that contain a letter or a digit, in reading order. */
export function getTextLines(page: RecognizedPage, pageIndex: number): TextLine[] {
  const uprightPage = rotateUpright(page);
  const lines = uprightPage.lines
    .map((line, index) => ({
      source: page.lines[index] ?? line,
      text: normaliseText(line.text),
      frame: line.frame,
    }))
    .filter(({ text }) => /[A-Za-z\d]/.test(text));
  const medianSize = getMedian(lines.filter(({ text }) => text.length > 3).map(estimateTextSize));
  const pageLines: TextLine[] = [];
  for (const line of sortInReadingOrder(lines)) {
    pageLines.push({
      ...line,
      foldedText: foldText(line.text),
      pageIndex,
      pageLines,
      index: pageLines.length,
      relativeTop: line.frame.top / uprightPage.height,
      relativeSize: medianSize > 0 ? estimateTextSize(line) / medianSize : 1,
    });
  }
  return pageLines;
}

export function isInLetterhead(line: TextLine): boolean {
  return line.pageIndex === 0 && line.relativeTop < LETTERHEAD_HEIGHT;
}

export function joinFoldedText(lines: readonly TextLine[]): string {
  return lines.map(({ foldedText }) => foldedText).join(' ');
}
