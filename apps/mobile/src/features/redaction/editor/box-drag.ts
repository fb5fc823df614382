import type { Frame } from '@vault/domain';
import { sizes } from '../../../ui/theme/tokens';
import {
  clampNumber,
  expandFrame,
  getBottomRight,
  getDistance,
  getDistanceToFrame,
  getTopLeft,
  type Point,
} from '../geometry';
import { toCanvasFrame } from './viewport';

const TOUCH_RADIUS = sizes.touchTarget / 2;
/** Handles lie outside the corners, so that they hide nothing of a box one line high. */
const HANDLE_OFFSET = 8;
/** A tap that narrowly misses a box selects it, and does not cover the adjacent line. */
const LINE_DISTANCE_PENALTY = 4;
/** About one line of small print on A4. */
const MIN_BOX_FRACTION = 0.008;

type Corner = 'topLeft' | 'bottomRight';
type BoxPart = Corner | 'body';

export function getHandleCenters(canvasFrame: Frame): Record<Corner, Point> {
  const outerFrame = expandFrame(canvasFrame, HANDLE_OFFSET);
  return { topLeft: getTopLeft(outerFrame), bottomRight: getBottomRight(outerFrame) };
}

/** Returns the part of the selected box that is nearest to `point`, within `TOUCH_RADIUS`. */
export function findBoxPart(canvasFrame: Frame, point: Point): BoxPart | undefined {
  const handleCenters = getHandleCenters(canvasFrame);
  return findNearest<BoxPart>(['body', 'topLeft', 'bottomRight'], (part) =>
    part === 'body'
      ? getDistanceToFrame(point, canvasFrame)
      : Math.max(getDistance(point, handleCenters[part]) - HANDLE_OFFSET, 0),
  );
}

/** Returns the box or line nearest to `point` within `TOUCH_RADIUS`, or the first of several. */
export function findTappedBox<Box extends Frame>(
  boxes: Box[],
  lineBoxes: Box[],
  point: Point,
  pageFrame: Frame,
): Box | undefined {
  return findNearest([...boxes, ...lineBoxes], (box) => {
    const distance = getDistanceToFrame(point, toCanvasFrame(box, pageFrame));
    return boxes.includes(box) ? distance : distance + LINE_DISTANCE_PENALTY;
  });
}

function findNearest<Item>(items: Item[], measureDistance: (item: Item) => number) {
  const distances = items.map(measureDistance);
  const minDistance = Math.min(...distances);
  return minDistance <= TOUCH_RADIUS ? items[distances.indexOf(minDistance)] : undefined;
}

function getInterval(first: number, second: number): [offset: number, length: number] {
  const start = clampNumber(first, 0, 1);
  const end = clampNumber(second, 0, 1);
  const length = Math.max(Math.abs(end - start), MIN_BOX_FRACTION);
  return [clampNumber((start + end - length) / 2, 0, 1 - length), length];
}

/** Returns the box between two opposite corners, clipped to the page. All values are fractions. */
export function createBox(start: Point, end: Point): Frame {
  const [left, width] = getInterval(start.x, end.x);
  const [top, height] = getInterval(start.y, end.y);
  return { left, top, width, height };
}

/** Moves `part` of `box` by the distance from `start` to `end`. All values are fractions. */
export function dragBoxPart(box: Frame, part: BoxPart, start: Point, end: Point): Frame {
  const movePoint = ({ x, y }: Point) => ({ x: x + end.x - start.x, y: y + end.y - start.y });
  if (part === 'topLeft') return createBox(movePoint(getTopLeft(box)), getBottomRight(box));
  if (part === 'bottomRight') return createBox(getTopLeft(box), movePoint(getBottomRight(box)));

  const { width, height } = box;
  const { x, y } = movePoint(getTopLeft(box));
  return { left: clampNumber(x, 0, 1 - width), top: clampNumber(y, 0, 1 - height), width, height };
}
