import type { RecognizedPage } from '../recognized-page';
import { foldText } from '../text/fold-text';
import type { TextRange } from '../text/ranges';
import { findCells, joinWords, type Cell } from './cells';
import { estimateTextAngle, rotateUpright } from './orientation';

/** Longer than any printed line. It bounds the cost of every pattern that runs on a line. */
const MAX_LINE_LENGTH = 400;
/** Shorter lines are often noise, so they do not count towards the size of the body text. */
const MIN_BODY_LINE_LENGTH = 4;
/** The `relativeSize` from which a line stands out from the body text. */
const LARGE_TEXT_SIZE = 1.2;
const LETTERHEAD_BOTTOM = 0.2;

export interface TextLine extends Cell {
  /** The texts of `words`, joined by spaces. */
  text: string;
  foldedText: string;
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

/** Uses the area per character, because a frame's height depends on ascenders and descenders. */
function estimateTextSize({ words, frame }: Cell): number {
  return Math.sqrt(Math.abs(frame.width * frame.height) / joinWords(words).length);
}

function getMedianTextSize(cells: readonly Cell[]): number {
  const sizes = cells
    .filter(({ words }) => joinWords(words).length >= MIN_BODY_LINE_LENGTH)
    .map(estimateTextSize)
    .sort((left, right) => left - right);
  return sizes[Math.floor(sizes.length / 2)] ?? 0;
}

/** Returns the lines of the upright page in reading order. */
export function getTextLines(page: RecognizedPage, pageIndex: number): TextLine[] {
  const textAngle = estimateTextAngle(page.lines);
  const { width, height } = page;
  const pageFrame = rotateUpright({ left: 0, top: 0, width, height }, textAngle);
  const cells = findCells(page.lines, textAngle);
  const medianSize = getMedianTextSize(cells);

  const pageLines: TextLine[] = [];
  for (const cell of cells) {
    const text = joinWords(cell.words).slice(0, MAX_LINE_LENGTH);
    pageLines.push({
      ...cell,
      text,
      foldedText: foldText(text),
      pageIndex,
      pageLines,
      index: pageLines.length,
      relativeTop: (cell.frame.top - pageFrame.top) / pageFrame.height,
      relativeSize: medianSize > 0 ? estimateTextSize(cell) / medianSize : 1,
    });
  }
  return pageLines;
}

export function isLargeText(line: TextLine): boolean {
  return line.relativeSize >= LARGE_TEXT_SIZE;
}

export function isInLetterhead(line: TextLine): boolean {
  return line.pageIndex === 0 && line.relativeTop < LETTERHEAD_BOTTOM;
}

export function joinFoldedText(lines: readonly TextLine[]): string {
  return lines.map(({ foldedText }) => foldedText).join(' ');
}
