import type { Redaction } from '../../documents/document';
import { getMeasurableLines, isUpright } from '../layout/orientation';
import type { LineRange } from '../layout/text-lines';
import type { Frame, RecognizedLine, RecognizedPage } from '../recognized-page';
import { getMedian } from '../text/statistics';

/** The margin around a frame, as a fraction of its shorter side. OCR frames can clip accents. */
const PADDING_RATIO = 0.25;
/** Keeps the box of an empty frame valid. */
const MIN_BOX_FRACTION = 0.001;
/** Text beside a phrase is assumed to be at least this fraction of its estimated width. */
const MIN_WIDTH_RATIO = 0.88;

/** Typical advance widths in em. The first matching entry applies. */
const GLYPH_WIDTHS = [
  { pattern: /[ .,:;'!|ijlI]/, width: 0.27 },
  { pattern: /[-()/ftr]/, width: 0.34 },
  { pattern: /[mwMW]/, width: 0.82 },
  { pattern: /[A-ZÄÖÜ]/, width: 0.68 },
];
const DEFAULT_GLYPH_WIDTH = 0.53;

function estimateEmCount(text: string): number {
  return text
    .split('')
    .reduce(
      (sum, glyph) =>
        sum +
        (GLYPH_WIDTHS.find(({ pattern }) => pattern.test(glyph))?.width ?? DEFAULT_GLYPH_WIDTH),
      0,
    );
}

/** Converts a pixel interval to an offset and a size, in fractions within the page. */
function getFractions(start: number, end: number, pageSize: number): [number, number] {
  const clampFraction = (pixels: number, min: number, max: number) =>
    Math.min(max, Math.max(min, pixels / Math.max(pageSize, 1)));
  const offset = clampFraction(start, 0, 1 - MIN_BOX_FRACTION);
  return [offset, clampFraction(end, offset + MIN_BOX_FRACTION, 1) - offset];
}

function createRedaction(page: RecognizedPage, pageIndex: number, frame: Frame): Redaction {
  const padding = PADDING_RATIO * Math.min(frame.width, frame.height);
  const [left, width] = getFractions(
    frame.left - padding,
    frame.left + frame.width + padding,
    page.width,
  );
  const [top, height] = getFractions(
    frame.top - padding,
    frame.top + frame.height + padding,
    page.height,
  );
  return { pageIndex, left, top, width, height };
}

/** Returns a box that covers all of `line`. */
export function getLineRedaction(
  page: RecognizedPage,
  pageIndex: number,
  line: RecognizedLine,
): Redaction {
  return createRedaction(page, pageIndex, line.frame);
}

/**
 * Returns a lower bound for the width of `part` of a line: the least that a proportional font, a
 * monospaced font and a line with a wide gap (which `maxEmSize` accounts for) would give it.
 */
function getMinWidth(part: string, { text, frame }: RecognizedLine, maxEmSize: number): number {
  const emSize = Math.min(frame.width / estimateEmCount(text), maxEmSize, 1.1 * frame.height);
  const monospacedWidth = (frame.width * part.length) / text.length;
  // Half an em allows for a character that OCR added.
  return Math.max(
    0,
    MIN_WIDTH_RATIO * Math.min(emSize * estimateEmCount(part), monospacedWidth) - emSize / 2,
  );
}

/**
 * Returns a function that gives the box of a phrase on `page`. Frames are per line, so the box is
 * the line's frame less the width that the text before and after the phrase takes at least.
 */
export function createPhraseRedactor(
  page: RecognizedPage,
  pageIndex: number,
): (range: LineRange) => Redaction {
  const isPageUpright = isUpright(page);
  const medianEmSize = getMedian(
    getMeasurableLines(page).map(({ text, frame }) => frame.width / estimateEmCount(text)),
  );
  return ({ line, startIndex, endIndex }) => {
    const { frame } = line.source;
    // In rotated text the frame does not show at which end the line starts.
    if (!isPageUpright || frame.height > frame.width)
      return createRedaction(page, pageIndex, frame);
    const widthBefore = getMinWidth(line.text.slice(0, startIndex), line, medianEmSize);
    const widthAfter = getMinWidth(line.text.slice(endIndex), line, medianEmSize);
    return createRedaction(page, pageIndex, {
      ...frame,
      left: frame.left + widthBefore,
      width: frame.width - widthBefore - widthAfter,
    });
  };
}
