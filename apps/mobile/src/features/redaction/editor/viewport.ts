import type { Frame } from '@vault/domain';
import { clampNumber, getDistance, type Point, type Size } from '../geometry';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;
/** The horizontal margin keeps the page clear of the system's back gesture at the screen edges. */
const PAGE_MARGIN = { horizontal: 24, vertical: 8 };

export interface Viewport {
  /** At 1 the whole page fits the canvas. */
  zoom: number;
  /** The point in the middle of the canvas, in fractions of the page. */
  center: Point;
}

export interface CanvasLayout {
  canvas: Size;
  image: Size;
}

/** Zooming in from here shows the top of the page, where personal details are usually printed. */
export const INITIAL_VIEWPORT: Viewport = { zoom: MIN_ZOOM, center: { x: 0.5, y: 0.25 } };

/** Centres a page that fits the canvas, and stops a larger one at `margin`. */
function getPageOffset(canvasLength: number, pageLength: number, center: number, margin: number) {
  const minOffset = canvasLength - pageLength - margin;
  if (minOffset >= margin) return (canvasLength - pageLength) / 2;
  return clampNumber(canvasLength / 2 - center * pageLength, minOffset, margin);
}

/** Returns the page's frame in canvas points. */
export function getPageFrame({ canvas, image }: CanvasLayout, { zoom, center }: Viewport): Frame {
  const fitScale = Math.min(
    (canvas.width - 2 * PAGE_MARGIN.horizontal) / image.width,
    (canvas.height - 2 * PAGE_MARGIN.vertical) / image.height,
  );
  const width = image.width * fitScale * zoom;
  const height = image.height * fitScale * zoom;
  return {
    left: getPageOffset(canvas.width, width, center.x, PAGE_MARGIN.horizontal),
    top: getPageOffset(canvas.height, height, center.y, PAGE_MARGIN.vertical),
    width,
    height,
  };
}

/** Converts canvas points to fractions of the page. */
export function toPagePoint({ x, y }: Point, pageFrame: Frame): Point {
  return { x: (x - pageFrame.left) / pageFrame.width, y: (y - pageFrame.top) / pageFrame.height };
}

/** Converts fractions of the page to canvas points. */
export function toCanvasFrame(box: Frame, pageFrame: Frame): Frame {
  return {
    left: pageFrame.left + box.left * pageFrame.width,
    top: pageFrame.top + box.top * pageFrame.height,
    width: box.width * pageFrame.width,
    height: box.height * pageFrame.height,
  };
}

export function scaleViewport(viewport: Viewport, factor: number): Viewport {
  return { ...viewport, zoom: clampNumber(viewport.zoom * factor, MIN_ZOOM, MAX_ZOOM) };
}

function getCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

function getSpan([first, second]: Point[]): number {
  return first && second ? Math.max(getDistance(first, second), 1) : 1;
}

/** Pans with one touch and also zooms with two, so that the page follows the touches. */
export function transformViewport(
  layout: CanvasLayout,
  startViewport: Viewport,
  startTouches: Point[],
  touches: Point[],
): Viewport {
  const anchor = toPagePoint(getCentroid(startTouches), getPageFrame(layout, startViewport));
  const scaledViewport = scaleViewport(startViewport, getSpan(touches) / getSpan(startTouches));
  const { width, height } = getPageFrame(layout, scaledViewport);
  const centroid = getCentroid(touches);
  const center = {
    x: anchor.x + (layout.canvas.width / 2 - centroid.x) / width,
    y: anchor.y + (layout.canvas.height / 2 - centroid.y) / height,
  };
  return { zoom: scaledViewport.zoom, center };
}
