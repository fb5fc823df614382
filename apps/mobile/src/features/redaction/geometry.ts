import type { Frame } from '@vault/domain';

/** Below the padding of a suggested box, so that no printed text lies in the ignored border. */
const COVERAGE_TOLERANCE_RATIO = 0.1;

export interface Point {
  x: number;
  y: number;
}

export type Size = Pick<Frame, 'width' | 'height'>;

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getTopLeft({ left, top }: Frame): Point {
  return { x: left, y: top };
}

export function getBottomRight({ left, top, width, height }: Frame): Point {
  return { x: left + width, y: top + height };
}

/** 0 for a point inside `frame`. */
export function getDistanceToFrame(point: Point, { left, top, width, height }: Frame): number {
  return getDistance(point, {
    x: clampNumber(point.x, left, left + width),
    y: clampNumber(point.y, top, top + height),
  });
}

/** A negative `margin` shrinks the frame. */
export function expandFrame({ left, top, width, height }: Frame, margin: number): Frame {
  return {
    left: left - margin,
    top: top - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

export function hasOverlap(first: Frame, second: Frame): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

export function isFrameCovered(target: Frame, cover: Frame): boolean {
  const tolerance = COVERAGE_TOLERANCE_RATIO * Math.min(target.width, target.height);
  const innerFrame = expandFrame(target, -tolerance);
  return [getTopLeft(innerFrame), getBottomRight(innerFrame)].every(
    (corner) => getDistanceToFrame(corner, cover) === 0,
  );
}
