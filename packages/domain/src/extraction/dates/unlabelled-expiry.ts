import { addDays, type CalendarDate } from '../../calendar/calendar';
import type { DateMention } from './date-mentions';
import type { DateRole } from './date-role';

const UNLABELLED_ROLES: DateRole[] = ['standalone', 'completion', 'prose'];

/** True when `end` is a whole number of years after `start`, or one day less. */
function isValiditySpan(start: DateMention | undefined, end: DateMention | undefined): boolean {
  if (!start || !end || start.date >= end.date) return false;
  const monthAndDay = start.date.slice('yyyy'.length);
  return end.date.endsWith(monthAndDay) || addDays(end.date, 1).endsWith(monthAndDay);
}

/** On a kind of document that expires, finds the expiry date whose label is missing or unknown. */
export function inferExpiryRoles(
  mentions: readonly DateMention[],
  referenceDate: CalendarDate,
): DateMention[] {
  if (mentions.some(({ role }) => role === 'expiry')) return [...mentions];
  return mentions.map((mention, index) => {
    if (!UNLABELLED_ROLES.includes(mention.role)) return mention;
    if (isValiditySpan(mention, mentions[index + 1]) && mention.role === 'prose') {
      return { ...mention, role: 'validFrom' };
    }
    const isExpiry = mention.date > referenceDate || isValiditySpan(mentions[index - 1], mention);
    return isExpiry ? { ...mention, role: 'expiry' } : mention;
  });
}
