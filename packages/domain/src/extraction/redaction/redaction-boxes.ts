import type { Redaction } from '../../documents/document';
import { isUpright } from '../layout/orientation';
import type { LineRange } from '../layout/text-lines';
import type { Frame, RecognizedLine, RecognizedPage } from '../recognized-page';
import { estimateSmallEmSize, getMinWidth } from './text-width';
import { findWordsFrame } from './word-frames';

/** The margin around a frame, as a fraction of its shorter side. OCR frames can clip accents. */
const PADDING_RATIO = 0.25;
/** Keeps the box of an empty frame valid. */
const MIN_BOX_FRACTION = 0.001;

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

/** The line's frame less the width that the text before and after the phrase takes at least. */
function estimatePhraseFrame(
  { line, startIndex, endIndex }: LineRange,
  smallEmSize: number,
): Frame {
  const {
    text,
    source: { frame },
  } = line;
  const widthBefore = getMinWidth(
    { part: text.slice(0, startIndex), rest: text.slice(startIndex) },
    line,
    smallEmSize,
  );
  const widthAfter = getMinWidth(
    { part: text.slice(endIndex), rest: text.slice(0, endIndex) },
    line,
    smallEmSize,
  );
  return {
    ...frame,
    left: frame.left + widthBefore,
    width: frame.width - widthBefore - widthAfter,
  };
}

/** Returns a function that gives the box of a phrase on `page`. */
export function createPhraseRedactor(
  page: RecognizedPage,
  pageIndex: number,
): (range: LineRange) => Redaction {
  const isPageUpright = isUpright(page);
  const smallEmSize = estimateSmallEmSize(page);
  return (range) => {
    const lineFrame = range.line.source.frame;
    // In rotated text the line's frame does not show at which end it starts.
    const isRotated = !isPageUpright || lineFrame.height > lineFrame.width;
    const frame =
      findWordsFrame(range) ?? (isRotated ? lineFrame : estimatePhraseFrame(range, smallEmSize));
    return createRedaction(page, pageIndex, frame);
  };
}
