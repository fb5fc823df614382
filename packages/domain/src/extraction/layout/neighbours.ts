import { findNearest } from '../scoring';
import { getCentreY, getHorizontalGap, getVerticalGap, isSameRow } from './frames';
import type { TextLine } from './text-lines';

/** How many lines before and after a line are searched. It keeps a page's cost linear. */
const SEARCH_RADIUS = 24;
const MAX_VERTICAL_GAP_IN_LINES = 2.5;
const MAX_ROW_OFFSET_IN_LINES = 0.8;
/** Within a row, a pixel of vertical offset counts as this many pixels of horizontal distance. */
const ROW_OFFSET_WEIGHT = 10;
/** The vertical offset per horizontal pixel on a page that is skewed by about one degree. */
const MAX_SKEW = 0.02;
/** A frame below this fraction of a line's height is a printed rule that OCR read as text. */
const MIN_HEIGHT_RATIO = 0.35;

function getNearbyLines({ pageLines, index, frame }: TextLine): TextLine[] {
  return pageLines
    .slice(Math.max(0, index - SEARCH_RADIUS), index + SEARCH_RADIUS + 1)
    .filter(
      (other) => other.index !== index && other.frame.height > MIN_HEIGHT_RATIO * frame.height,
    );
}

function findInRow(line: TextLine, direction: 1 | -1): TextLine | undefined {
  const getOffset = ({ frame }: TextLine) => Math.abs(getCentreY(frame) - getCentreY(line.frame));
  const getGap = ({ frame }: TextLine) => getHorizontalGap(frame, line.frame);
  const getMaxOffset = (other: TextLine) =>
    (MAX_ROW_OFFSET_IN_LINES * (other.frame.height + line.frame.height)) / 2 +
    MAX_SKEW * getGap(other);
  const candidates = getNearbyLines(line).filter(
    (other) =>
      (other.frame.left - line.frame.left) * direction > 0 &&
      getGap(other) > -line.frame.height &&
      getOffset(other) < getMaxOffset(other),
  );
  return findNearest(candidates, (other) => getGap(other) + ROW_OFFSET_WEIGHT * getOffset(other));
}

function findInColumn(line: TextLine, direction: 1 | -1): TextLine | undefined {
  const candidates = getNearbyLines(line).filter(
    ({ frame }) =>
      (getCentreY(frame) - getCentreY(line.frame)) * direction > 0 &&
      !isSameRow(frame, line.frame) &&
      getHorizontalGap(frame, line.frame) < 0 &&
      getVerticalGap(frame, line.frame) <
        MAX_VERTICAL_GAP_IN_LINES * Math.max(frame.height, line.frame.height),
  );
  return findNearest(candidates, ({ frame }) => getVerticalGap(frame, line.frame));
}

export function findLineLeft(line: TextLine): TextLine | undefined {
  return findInRow(line, -1);
}

export function findLineRight(line: TextLine): TextLine | undefined {
  return findInRow(line, 1);
}

export function findLineAbove(line: TextLine): TextLine | undefined {
  return findInColumn(line, -1);
}

export function findLineBelow(line: TextLine): TextLine | undefined {
  return findInColumn(line, 1);
}
