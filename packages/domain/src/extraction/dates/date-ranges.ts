import { RANGE_END_WORDS } from '../keywords/date-labels';
import type { LineRange } from '../layout/text-lines';
import { joinSequence } from '../text/patterns';
import type { DateRole } from './date-role';
import { trimFiller } from './label-roles';

/** Matches the text before the last date of `11.06. - 12.06.2025` or `3 to 5 May 2025`. */
const SHORT_RANGE_START_PATTERN = joinSequence([
  /(?:^| )\d\d?(?:\.\d\d?)?/,
  /(?:\.|st|nd|rd|th)?/,
  / ?(?:-|\/|bis|bis zum|und|to|and) ?$/,
]);

/** A range that starts with one of these roles is the document's validity. */
const VALIDITY_START_ROLES: DateRole[] = ['validFrom', 'expiry', 'issue'];

/** True for a date that ends a range whose start is not a complete date. */
export function endsShortRange({ line, startIndex }: LineRange): boolean {
  return SHORT_RANGE_START_PATTERN.test(line.foldedText.slice(0, startIndex));
}

function isRange(start: LineRange, end: LineRange): boolean {
  const separator = start.line.foldedText.slice(start.endIndex, end.startIndex).trim();
  return separator === '-' || RANGE_END_WORDS.hasOnlyMatches(trimFiller(separator));
}

function getRangeEndRole(startRole: DateRole, endRole: DateRole): DateRole {
  if (startRole === 'unrelated') return 'unrelated';
  return VALIDITY_START_ROLES.includes(startRole) || endRole === 'expiry' ? 'expiry' : 'completion';
}

/**
 * A range has one label, which describes its end: `Gültig: 01.03.2024 - 28.02.2026`. `dates` are
 * those of one line, from left to right.
 */
export function applyRangeRoles<Mention extends LineRange & { role: DateRole }>(
  dates: readonly Mention[],
): Mention[] {
  return dates.map((date, index) => {
    const [previous, next] = [dates[index - 1], dates[index + 1]];
    if (previous && isRange(previous, date)) {
      return { ...date, role: getRangeEndRole(previous.role, date.role) };
    }
    if (next && isRange(date, next)) {
      return { ...date, role: VALIDITY_START_ROLES.includes(date.role) ? 'validFrom' : 'prose' };
    }
    return date;
  });
}
