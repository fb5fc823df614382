import type { Frame, RecognizedLine } from '../recognized-page';
import { getCentreY, getEnclosingFrame, getHorizontalGap, isSameRow } from './frames';
import { rotateUpright } from './orientation';

/** In line heights. A recognised line is split at a wider gap between two of its words. */
const MAX_WORD_GAP = 3;
/** In line heights. Two recognised lines in one row are joined across a narrower gap. */
const MAX_FRAGMENT_GAP = 1;

interface Word {
  /** NFKC-normalised, with single spaces and plain hyphens. */
  text: string;
  /** The frame on the upright page. */
  frame: Frame;
  /** The frame on the page image, which can be rotated. */
  imageFrame: Frame;
}

/** Words in one row without a wide gap: a line of a paragraph, a label or a table cell. */
export interface Cell {
  words: Word[];
  frame: Frame;
}

function normaliseText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

export function joinWords(words: readonly { text: string }[]): string {
  return words.map(({ text }) => text).join(' ');
}

/** A line counts as one word unless its words spell its text and all have an area. */
function getLineWords(line: RecognizedLine, textAngle: number): Word[] {
  const words = (line.words ?? []).filter(
    ({ text, frame }) => text.trim() !== '' && frame.width * frame.height > 0,
  );
  const isComplete = normaliseText(joinWords(words)) === normaliseText(line.text);
  return (isComplete ? words : [line]).map(({ text, frame }) => ({
    text: normaliseText(text),
    frame: rotateUpright(frame, textAngle),
    imageFrame: frame,
  }));
}

function joinAdjacentCells(
  cells: readonly Cell[],
  isAdjacent: (first: Frame, second: Frame) => boolean,
): Cell[] {
  const joinedCells: Cell[] = [];
  for (const { words, frame } of cells) {
    const previous = joinedCells.at(-1);
    if (previous && isAdjacent(previous.frame, frame)) {
      previous.words.push(...words);
      previous.frame = getEnclosingFrame(previous.frame, frame);
    } else {
      joinedCells.push({ words: [...words], frame });
    }
  }
  return joinedCells;
}

function splitAtGaps(words: readonly Word[]): Cell[] {
  return joinAdjacentCells(
    words.map((word) => ({ words: [word], frame: word.frame })),
    (first, second) =>
      getHorizontalGap(first, second) < MAX_WORD_GAP * Math.max(first.height, second.height),
  );
}

function joinFragments(row: readonly Cell[]): Cell[] {
  return joinAdjacentCells(
    row,
    (first, second) =>
      Math.abs(getHorizontalGap(first, second)) <
      MAX_FRAGMENT_GAP * Math.min(first.height, second.height),
  );
}

/** Returns the rows from top to bottom, each from left to right. */
function groupByRow(cells: readonly Cell[]): Cell[][] {
  const compareLeft = (first: Cell, second: Cell) => first.frame.left - second.frame.left;
  const compareTop = (first: Cell, second: Cell) =>
    getCentreY(first.frame) - getCentreY(second.frame) || compareLeft(first, second);
  const rows: Cell[][] = [];
  for (const cell of [...cells].sort(compareTop)) {
    const row = rows.at(-1);
    if (row?.[0] && isSameRow(row[0].frame, cell.frame)) row.push(cell);
    else rows.push([cell]);
  }
  return rows.map((row) => row.sort(compareLeft));
}

/**
 * Returns the cells that contain a letter or a digit, in reading order. Recognisers differ in how
 * they order `lines`, and in whether they split a row at a gap or join its columns.
 */
export function findCells(lines: readonly RecognizedLine[], textAngle: number): Cell[] {
  const cells = lines
    .flatMap((line) => splitAtGaps(getLineWords(line, textAngle)))
    .filter(({ words }) => /[A-Za-z\d]/.test(joinWords(words)));
  return groupByRow(cells).flatMap(joinFragments);
}
