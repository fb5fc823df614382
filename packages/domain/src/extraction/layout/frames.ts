import type { Frame } from '../recognized-page';

export function getCentreY(frame: Frame): number {
  return frame.top + frame.height / 2;
}

export function isSameRow(first: Frame, second: Frame): boolean {
  return Math.abs(getCentreY(first) - getCentreY(second)) < 0.3 * (first.height + second.height);
}

/** Negative when the frames overlap horizontally. */
export function getHorizontalGap(first: Frame, second: Frame): number {
  return (
    Math.max(first.left, second.left) -
    Math.min(first.left + first.width, second.left + second.width)
  );
}

/** Negative when the frames overlap vertically. */
export function getVerticalGap(first: Frame, second: Frame): number {
  return (
    Math.max(first.top, second.top) - Math.min(first.top + first.height, second.top + second.height)
  );
}

export function getEnclosingFrame(first: Frame, second: Frame): Frame {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.left + first.width, second.left + second.width);
  const bottom = Math.max(first.top + first.height, second.top + second.height);
  return { left, top, width: right - left, height: bottom - top };
}
