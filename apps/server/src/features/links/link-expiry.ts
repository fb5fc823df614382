import {
  addDays,
  calendarDateSchema,
  DEFAULT_LINK_DURATION_DAYS,
  getCalendarDate,
  getLinkExpiry,
  isAllowedLastDay,
  MAX_LINK_DURATION_DAYS,
} from '@vault/domain';
import type { LinkRow } from '../../database/tables/links';
import { ApiError } from '../../http/api-error';
import type { MutationContext } from '../sync/mutation';
import { getLinkRowState } from './link-record';
import { listLinks, setLinkExpiries, type LinkExpiry } from './links.repository';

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
  const expiries = (await listLinks(transaction, user.id))
    .filter((link) => getLinkRowState(link, now) === 'active')
    .map((link) => ({
      id: link.id,
      ...parseExpiry(getRequestedExpiry(link, previousTimeZone), user.timeZone),
    }));
  await setLinkExpiries(transaction, expiries);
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
