import type { Frame, RecognizedLine } from '../recognized-page';
import { getCentreX, getCentreY } from './frames';

interface Vector {
  x: number;
  y: number;
}

/** Points from the first word of the line to its last. Zero for a line without word frames. */
function getReadingVector({ words = [] }: RecognizedLine): Vector {
  const [first, last] = [words[0]?.frame, words.at(-1)?.frame];
  if (!first || !last) return { x: 0, y: 0 };
  return { x: getCentreX(last) - getCentreX(first), y: getCentreY(last) - getCentreY(first) };
}

function getAngle({ x, y }: Vector): number {
  return Math.atan2(y, x);
}

function sumVectors(vectors: readonly Vector[]): Vector {
  return vectors.reduce((sum, { x, y }) => ({ x: sum.x + x, y: sum.y + y }), { x: 0, y: 0 });
}

/** Returns the clockwise rotation of a page's text in radians, including its skew. */
export function estimateTextAngle(lines: readonly RecognizedLine[]): number {
  const vectors = lines.map(getReadingVector);
  const meanAngle = getAngle(sumVectors(vectors));
  // Text at more than 45 degrees to the rest, such as a note along the margin, is left out.
  const alignedVectors = vectors.filter(
    (vector) => Math.cos(getAngle(vector) - meanAngle) > Math.SQRT1_2,
  );
  return getAngle(sumVectors(alignedVectors));
}

/** Returns the frame that the text in `frame` has after a rotation by `-textAngle`. */
export function rotateUpright(frame: Frame, textAngle: number): Frame {
  const [sin, cos] = [Math.sin(textAngle), Math.cos(textAngle)];
  const centreX = getCentreX(frame) * cos + getCentreY(frame) * sin;
  const centreY = getCentreY(frame) * cos - getCentreX(frame) * sin;

  const isSideways = Math.abs(sin) > Math.abs(cos);
  const width = isSideways ? frame.height : frame.width;
  const skewedHeight = isSideways ? frame.width : frame.height;
  // Frames are axis-aligned, so skew adds to their height in proportion to their width.
  const slope = Math.abs(isSideways ? cos / sin : sin / cos);
  const height = Math.max(0, skewedHeight - slope * width);

  return { left: centreX - width / 2, top: centreY - height / 2, width, height };
}
