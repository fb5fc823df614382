import type { Frame } from '../recognized-page';

/** In mean heights of the two frames. */
const MAX_ROW_OFFSET = 0.6;

export function getCentreX(frame: Frame): number {
  return frame.left + frame.width / 2;
}

export function getCentreY(frame: Frame): number {
  return frame.top + frame.height / 2;
}

export function isSameRow(first: Frame, second: Frame): boolean {
  const meanHeight = (first.height + second.height) / 2;
  return Math.abs(getCentreY(first) - getCentreY(second)) < MAX_ROW_OFFSET * meanHeight;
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
