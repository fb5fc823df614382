import { compareIsoStrings, getMonthIndex } from '../calendar/calendar';
import type { Position } from './position';

const MAX_BREAK_MONTH_COUNT = 3;
const OPEN_END_MONTH = '9999-12';

type PositionPeriod = Pick<Position, 'id' | 'startMonth' | 'endMonth'>;

export interface TimelineGap {
  /** The position that ends the gap: of those after it, the last in `sortPositionsNewestFirst`. */
  nextPositionId: string;
  monthCount: number;
}

export function sortPositionsNewestFirst<Item extends PositionPeriod>(
  positions: readonly Item[],
): Item[] {
  return [...positions].sort(
    (left, right) =>
      compareIsoStrings(right.startMonth, left.startMonth) ||
      compareIsoStrings(right.endMonth ?? OPEN_END_MONTH, left.endMonth ?? OPEN_END_MONTH) ||
      (left.id < right.id ? -1 : 1),
  );
}

/** Returns each run of more than 3 whole months that no position covers, oldest first. */
export function findTimelineGaps(positions: readonly PositionPeriod[]): TimelineGap[] {
  const gaps: TimelineGap[] = [];
  let lastCoveredIndex: number | null = null;

  for (const position of sortPositionsNewestFirst(positions).reverse()) {
    const startIndex = getMonthIndex(position.startMonth);
    lastCoveredIndex ??= startIndex;
    const monthCount = startIndex - lastCoveredIndex - 1;
    if (monthCount > MAX_BREAK_MONTH_COUNT) gaps.push({ nextPositionId: position.id, monthCount });
    lastCoveredIndex = Math.max(
      lastCoveredIndex,
      getMonthIndex(position.endMonth ?? OPEN_END_MONTH),
    );
  }
  return gaps;
}
