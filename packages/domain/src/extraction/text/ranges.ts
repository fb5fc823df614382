export interface TextRange {
  startIndex: number;
  endIndex: number;
}

export function getMatchRange(match: RegExpExecArray): TextRange {
  return { startIndex: match.index, endIndex: match.index + match[0].length };
}

export function hasOverlap(range: TextRange, others: readonly TextRange[]): boolean {
  return others.some(
    (other) => other.startIndex < range.endIndex && range.startIndex < other.endIndex,
  );
}

/** Of ranges that overlap, keeps the one that comes first in `ranges`. */
export function removeOverlaps<Range extends TextRange>(ranges: readonly Range[]): Range[] {
  const keptRanges: Range[] = [];
  for (const range of ranges) {
    if (!hasOverlap(range, keptRanges)) keptRanges.push(range);
  }
  return keptRanges;
}
