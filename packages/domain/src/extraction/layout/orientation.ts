import type { Frame, RecognizedLine, RecognizedPage } from '../recognized-page';
import { rankByScore } from '../scoring';
import { getMedian } from './quantiles';

/** Shorter lines are often noise, and their frames do not show the direction of the text. */
const MIN_LINE_LENGTH = 6;
const LARGEST_LINE_WEIGHTS = [3, 2, 2];
const MAX_UPSIDE_DOWN_SCORE = -7;

export function getMeasurableLines(page: RecognizedPage): RecognizedLine[] {
  return page.lines.filter(({ text }) => text.length >= MIN_LINE_LENGTH);
}

/** Uses the area per character, because skew inflates a frame's height and a gap its width. */
export function estimateTextSize({ text, frame }: RecognizedLine): number {
  return Math.sqrt(Math.abs(frame.width * frame.height) / text.length);
}

function isSideways(page: RecognizedPage): boolean {
  const lines = getMeasurableLines(page);
  return lines.filter(({ frame }) => frame.height > frame.width).length > lines.length / 2;
}

function rotateClockwise({ width, height, lines }: RecognizedPage): RecognizedPage {
  const rotateFrame = (frame: Frame): Frame => ({
    left: height - frame.top - frame.height,
    top: frame.left,
    width: frame.height,
    height: frame.width,
  });
  return {
    width: height,
    height: width,
    lines: lines.map(({ text, frame }) => ({ text, frame: rotateFrame(frame) })),
  };
}

function countAlignedEdges(edges: number[], tolerance: number): number {
  return edges
    .sort((left, right) => left - right)
    .filter((edge, index) => edge - (edges[index - 1] ?? -Infinity) <= tolerance).length;
}

function scoreLargestLines(page: RecognizedPage): number {
  // Signatures and stamps are large too, but OCR rarely reads a long word in them.
  const wordLines = page.lines.filter(({ text }) => /[A-Za-z]{7}/.test(text));
  const largestLines = rankByScore(wordLines, estimateTextSize, 0);
  return LARGEST_LINE_WEIGHTS.reduce((score, weight, index) => {
    const top = largestLines[index]?.frame.top ?? page.height / 2;
    return score + weight * Math.sign(page.height / 2 - top);
  }, 0);
}

/** Positive when lines share their left edges and the largest text is in the upper half. */
function scoreUprightness(page: RecognizedPage): number {
  const lines = getMeasurableLines(page);
  const tolerance = getMedian(lines.map(({ frame }) => frame.height)) / 4;
  const leftEdges = lines.map(({ frame }) => frame.left);
  const rightEdges = lines.map(({ frame }) => frame.left + frame.width);

  return (
    countAlignedEdges(leftEdges, tolerance) -
    countAlignedEdges(rightEdges, tolerance) +
    scoreLargestLines(page)
  );
}

/** `false` also when the layout leaves the direction of the text in doubt. */
export function isUpright(page: RecognizedPage): boolean {
  return !isSideways(page) && scoreUprightness(page) > 0;
}

/** Rotates the frames of a page that was scanned sideways or upside down. */
export function rotateUpright(page: RecognizedPage): RecognizedPage {
  const needsQuarterTurn = isSideways(page);
  const horizontalPage = needsQuarterTurn ? rotateClockwise(page) : page;
  // Both directions are equally likely for a sideways page, whereas few pages are upside down.
  const isUpsideDown =
    scoreUprightness(horizontalPage) <= (needsQuarterTurn ? 0 : MAX_UPSIDE_DOWN_SCORE);
  return isUpsideDown ? rotateClockwise(rotateClockwise(horizontalPage)) : horizontalPage;
}
