import type { Frame } from '@vault/domain';
import { getDistance, type Point } from '../geometry';
import { createBox, dragBoxPart, findBoxPart } from './box-drag';
import { toCanvasFrame, toPagePoint, type Viewport } from './viewport';

const TAP_SLOP = 8;

/** Points are in canvas coordinates. */
export type Gesture =
  | { type: 'tap'; start: Point }
  | { type: 'drag'; start: Point; end: Point }
  | { type: 'transform'; startTouches: Point[]; startViewport: Viewport };

export interface DraggedBox {
  frame: Frame;
  /** Otherwise `frame` replaces the selected box. */
  isNew: boolean;
}

/**
 * Returns the gesture after a touch began, moved or ended. A second touch discards a drag, and the
 * gesture then stays a transform until all touches end, so a pinch never edits a box.
 */
export function advanceGesture(
  gesture: Gesture | null,
  touches: Point[],
  { viewport, isPanMode }: { viewport: Viewport; isPanMode: boolean },
): Gesture | null {
  const [touch] = touches;
  if (!touch) return gesture;

  const isTransform = gesture?.type === 'transform';
  if (isTransform && gesture.startTouches.length === touches.length) return gesture;
  if (isTransform || isPanMode || touches.length > 1) {
    return { type: 'transform', startTouches: touches, startViewport: viewport };
  }

  if (!gesture) return { type: 'tap', start: touch };
  if (gesture.type === 'tap' && getDistance(gesture.start, touch) < TAP_SLOP) return gesture;
  return { type: 'drag', start: gesture.start, end: touch };
}

/** Only the selected box can be dragged, so drawing beside another box never uncovers its text. */
export function getDraggedBox(
  drag: { start: Point; end: Point },
  selectedBox: Frame | null,
  pageFrame: Frame,
): DraggedBox {
  const start = toPagePoint(drag.start, pageFrame);
  const end = toPagePoint(drag.end, pageFrame);
  const part = selectedBox && findBoxPart(toCanvasFrame(selectedBox, pageFrame), drag.start);
  return part
    ? { frame: dragBoxPart(selectedBox, part, start, end), isNew: false }
    : { frame: createBox(start, end), isNew: true };
}
