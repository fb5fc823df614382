import { getMeasurableLines } from '../layout/orientation';
import type { RecognizedLine, RecognizedPage } from '../recognized-page';
import { getQuantile } from '../layout/quantiles';

/** Text without descenders is 0.7 em high. A line that is wider still contains a gap. */
const MAX_EM_PER_HEIGHT = 1.5;
const MIN_EM_PER_HEIGHT = 0.85;
/** The height that a skew of two degrees adds to a frame, per pixel of its width. */
const MAX_SKEW = 0.035;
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

/** Returns the font size in pixels of the page's smaller text, which gaps in lines cannot inflate. */
export function estimateSmallEmSize(page: RecognizedPage): number {
  return getQuantile(
    getMeasurableLines(page).map(({ text, frame }) => frame.width / estimateEmCount(text)),
    0.25,
  );
}

/**
 * Returns a lower bound for the width of `part` of a line: the least that it takes in a
 * proportional font, in a monospaced font and in a line with a gap.
 */
export function getMinWidth(
  part: string,
  { text, frame }: RecognizedLine,
  smallEmSize: number,
): number {
  const lineEmSize = frame.width / estimateEmCount(text);
  if (lineEmSize > MAX_EM_PER_HEIGHT * frame.height) return 0;
  const emSizeByHeight = MIN_EM_PER_HEIGHT * (frame.height - MAX_SKEW * frame.width);
  const emSize = Math.min(lineEmSize, Math.max(smallEmSize, emSizeByHeight));
  const monospacedEmCount = (estimateEmCount(text) * part.length) / text.length;
  const emCount = MIN_WIDTH_RATIO * Math.min(estimateEmCount(part), monospacedEmCount);
  // The last term allows for one character that OCR added.
  return emSize * Math.max(0, emCount - DEFAULT_GLYPH_WIDTH);
}
