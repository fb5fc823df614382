interface VerticalRange {
  top: number;
  height: number;
}

/** Returns the nearest offset that shows all of `target`, or its top if it exceeds `viewport`. */
export function getScrollOffsetToShow(target: VerticalRange, viewport: VerticalRange): number {
  const bottomAlignedOffset = target.top + target.height - viewport.height;
  return Math.max(0, Math.min(target.top, Math.max(viewport.top, bottomAlignedOffset)));
}
