import {
  addDays,
  calendarDateSchema,
  DEFAULT_LINK_DURATION_DAYS,
  getCalendarDate,
  getLinkExpiry,
  isAllowedLastDay,
  MAX_LINK_DURATION_DAYS,
  type CalendarDate,
} from '@vault/domain';
import { ApiError } from '../../http/api-error';

interface LinkExpiry {
  expiresAt: Date;
  lastDay: CalendarDate;
}

/** `requestedExpiry` is a calendar date, a timestamp, or absent for the default duration. */
export function resolveLinkExpiry(
  requestedExpiry: string | undefined,
  timeZone: string,
  now: Date,
): LinkExpiry {
  const today = getCalendarDate(now, timeZone);
  const expiry = parseExpiry(
    requestedExpiry ?? addDays(today, DEFAULT_LINK_DURATION_DAYS),
    timeZone,
  );
  if (expiry.expiresAt > now && isAllowedLastDay(expiry.lastDay, today)) return expiry;

  throw new ApiError(
    'expiry_out_of_range',
    `expiresAt ${String(requestedExpiry)} is in the past or more than ${MAX_LINK_DURATION_DAYS} days after ${today}`,
  );
}

function parseExpiry(text: string, timeZone: string): LinkExpiry {
  if (calendarDateSchema.safeParse(text).success) {
    return { expiresAt: getLinkExpiry(text, timeZone), lastDay: text };
  }
  const expiresAt = new Date(text);
  const lastInstant = new Date(expiresAt.getTime() - 1);
  return { expiresAt, lastDay: getCalendarDate(lastInstant, timeZone) };
}
