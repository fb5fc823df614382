import { getMeasurableLines } from '../layout/orientation';
import type { RecognizedLine, RecognizedPage } from '../recognized-page';
import { getQuantile } from '../layout/quantiles';

/** Text without descenders is 0.7 em high. A line that is wider still contains a gap. */
const MAX_EM_PER_HEIGHT = 1.5;
const MIN_EM_PER_HEIGHT = 0.85;
/** The height that a skew of two degrees adds to a frame, per pixel of its width. */
const MAX_SKEW = 0.035;
/** The factor by which font sizes can differ within a line, as between a label and its value. */
const MAX_SIZE_RATIO = 1.4;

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

/** Returns the width of `part` of `text` in a proportional and in a monospaced font. */
function estimateEmCounts(part: string, text: string): number[] {
  return [estimateEmCount(part), (estimateEmCount(text) * part.length) / text.length];
}

/**
 * Returns a lower bound for the width of `part`, where `line` consists of `part` and `rest`: the
 * least that `part` takes, or what remains when `rest` takes the most that it can.
 */
export function getMinWidth(
  { part, rest }: { part: string; rest: string },
  { text, frame }: RecognizedLine,
  smallEmSize: number,
): number {
  const emSizeByWidth = frame.width / estimateEmCount(text);
  const maxEmSize = Math.min(emSizeByWidth, MAX_EM_PER_HEIGHT * frame.height);
  const hasGap = emSizeByWidth > maxEmSize;
  const emSizeByHeight = MIN_EM_PER_HEIGHT * (frame.height - MAX_SKEW * frame.width);
  const minEmSize = hasGap ? 0 : Math.min(maxEmSize, Math.max(smallEmSize, emSizeByHeight));
  const maxGapWidth = rest.includes(' ') ? frame.width - minEmSize * estimateEmCount(text) : 0;

  const minPartWidth = (minEmSize * Math.min(...estimateEmCounts(part, text))) / MAX_SIZE_RATIO;
  const maxRestWidth =
    maxEmSize * Math.max(...estimateEmCounts(rest, text)) * MAX_SIZE_RATIO + maxGapWidth;
  // Allows for one character that OCR added or dropped.
  const glyphWidth = maxEmSize * DEFAULT_GLYPH_WIDTH;
  return Math.max(0, minPartWidth - glyphWidth, frame.width - maxRestWidth - glyphWidth);
}
