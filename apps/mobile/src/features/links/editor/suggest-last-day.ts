import {
  addDays,
  countDaysBetween,
  DEFAULT_LINK_DURATION_DAYS,
  MAX_LINK_DURATION_DAYS,
  type CalendarDate,
} from '@vault/domain';

/** Adds the default duration to the link's remaining days, within the maximum duration. */
export function suggestExtendedLastDay(lastDay: CalendarDate, today: CalendarDate): CalendarDate {
  const dayCount = Math.max(countDaysBetween(today, lastDay), 0) + DEFAULT_LINK_DURATION_DAYS;
  return addDays(today, Math.min(dayCount, MAX_LINK_DURATION_DAYS));
}
