import {
  addDays,
  countDaysBetween,
  MAX_LINK_DURATION_DAYS,
  type CalendarDate,
} from '@vault/domain';

/** Adds `dayCount` to the days that remain until `lastDay`, within the maximum duration. */
export function extendLastDay(
  lastDay: CalendarDate,
  dayCount: number,
  today: CalendarDate,
): CalendarDate {
  const remainingDayCount = Math.max(countDaysBetween(today, lastDay), 0);
  return addDays(today, Math.min(remainingDayCount + dayCount, MAX_LINK_DURATION_DAYS));
}
