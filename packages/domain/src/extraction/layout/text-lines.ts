import type { Frame, RecognizedLine, RecognizedPage } from '../recognized-page';
import { foldText } from '../text/fold-text';
import type { TextRange } from '../text/keywords';
import { getMedian } from '../text/statistics';
import { estimateTextSize, rotateUpright } from './orientation';

/** Longer than any printed line. It bounds the cost of every pattern that runs on a line. */
export const MAX_LINE_LENGTH = 400;

export interface TextLine {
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

export function getCentreY(frame: Frame): number {
  return frame.top + frame.height / 2;
}

export function isSameRow(first: Frame, second: Frame): boolean {
  return Math.abs(getCentreY(first) - getCentreY(second)) < 0.3 * (first.height + second.height);
}

function normaliseText(text: string): string {
  const plainText = text
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ');
  return plainText.trim().slice(0, MAX_LINE_LENGTH);
}

function sortInReadingOrder<Line extends RecognizedLine>(lines: Line[]): Line[] {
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
  return rows.flatMap((row) => row.sort(compareLeft));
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

export function joinFoldedText(lines: readonly TextLine[]): string {
  return lines.map(({ foldedText }) => foldedText).join(' ');
}
