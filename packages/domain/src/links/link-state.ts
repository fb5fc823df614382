import { addDays, getInstantAtHour, type CalendarDate } from '../calendar/calendar';
import { MAX_LINK_DURATION_DAYS, type Link, type LinkState } from './link';

export function getLinkState(link: Pick<Link, 'state' | 'expiresAt'>, now: Date): LinkState {
  if (link.state === 'withdrawn') return 'withdrawn';
  return now.getTime() < Date.parse(link.expiresAt) ? 'active' : 'expired';
}

/** Returns the first instant after `lastDay` in `timeZone`. */
export function getLinkExpiry(lastDay: CalendarDate, timeZone: string): Date {
  return getInstantAtHour(addDays(lastDay, 1), 0, timeZone);
}

export function isAllowedLastDay(lastDay: CalendarDate, today: CalendarDate): boolean {
  return lastDay >= today && lastDay <= addDays(today, MAX_LINK_DURATION_DAYS);
}
