import type { Redaction } from '../../documents/document';
import { getEnclosingFrame } from '../layout/frames';
import type { LineRange } from '../layout/text-lines';
import type { Frame, RecognizedLine, RecognizedPage } from '../recognized-page';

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

/** Returns a box that covers each word that overlaps the range, which must not be empty. */
export function getRangeRedaction(
  page: RecognizedPage,
  { line, startIndex, endIndex }: LineRange,
): Redaction {
  const frames: Frame[] = [];
  let wordStartIndex = 0;
  for (const { text, imageFrame } of line.words) {
    const wordEndIndex = wordStartIndex + text.length;
    if (wordStartIndex < endIndex && startIndex < wordEndIndex) frames.push(imageFrame);
    wordStartIndex = wordEndIndex + ' '.length;
  }
  return createRedaction(page, line.pageIndex, frames.reduce(getEnclosingFrame));
}
