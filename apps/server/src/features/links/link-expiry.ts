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
import type { LinkRow } from '../../database/tables/links';
import { ApiError } from '../../http/api-error';
import type { MutationContext } from '../sync/mutation';
import { getLinkRowState } from './link-record';
import { listLinks, updateLink } from './links.repository';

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

/** Call after a change of `user.timeZone`. An expired link stays as it is, so none is revived. */
export async function updateLinkExpiries(
  { transaction, user, now }: MutationContext,
  previousTimeZone: string,
): Promise<void> {
  for (const link of await listLinks(transaction, user.id)) {
    if (getLinkRowState(link, now) !== 'active') continue;
    const requestedExpiry = getRequestedExpiry(link, previousTimeZone);
    await updateLink(transaction, link, parseExpiry(requestedExpiry, user.timeZone));
  }
}

/** Returns the last day of a link that expires at midnight in `timeZone`, or else its timestamp. */
function getRequestedExpiry({ expiresAt, lastDay }: LinkRow, timeZone: string): string {
  return expiresAt === getLinkExpiry(lastDay, timeZone).toISOString() ? lastDay : expiresAt;
}

function parseExpiry(text: string, timeZone: string): LinkExpiry {
  if (calendarDateSchema.safeParse(text).success) {
    return { expiresAt: getLinkExpiry(text, timeZone), lastDay: text };
  }
  const expiresAt = new Date(text);
  const lastInstant = new Date(expiresAt.getTime() - 1);
  return { expiresAt, lastDay: getCalendarDate(lastInstant, timeZone) };
}
