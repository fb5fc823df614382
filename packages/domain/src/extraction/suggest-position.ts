import { getCalendarMonth, getMonthIndex, type CalendarDate } from '../calendar/calendar';
import type { Position } from '../timeline/position';
import { hasOnlyGenericWords } from './issuer/name-markers';
import { LEGAL_FORMS, NAME_CONNECTORS } from './keywords/organisations';
import { foldText } from './text/fold-text';

/** References and diplomas are often issued some weeks after the position ended. */
const MAX_ISSUE_DELAY_MONTHS = 2;

/** Returns the words that identify an organisation, the same for `Müller` and `Mueller GmbH`. */
function getNameWords(name: string): string[] {
  const foldedName = NAME_CONNECTORS.removeMatches(
    LEGAL_FORMS.removeMatches(foldText(name.normalize('NFC'))),
  );
  return foldedName
    .replaceAll('ß', 'ss')
    .replace(/([aou])e/g, '$1')
    .split(/[\s.,&+/()'’-]+/)
    .filter(Boolean);
}

function isSameOrganisation(firstWords: string[], secondWords: string[]): boolean {
  const [shorter, longer] =
    firstWords.length <= secondWords.length ? [firstWords, secondWords] : [secondWords, firstWords];
  if (shorter.length === 0 || !shorter.every((word) => longer.includes(word))) return false;
  return shorter.length === longer.length || !hasOnlyGenericWords(shorter.join(' '));
}

function coversDate({ startMonth, endMonth }: Position, date: CalendarDate): boolean {
  const month = getCalendarMonth(date);
  if (month < startMonth) return false;
  return (
    endMonth === null || getMonthIndex(month) - getMonthIndex(endMonth) <= MAX_ISSUE_DELAY_MONTHS
  );
}

/**
 * Returns the only position at the organisation `issuer`. Where there are several or none,
 * `issueDate` decides. Returns `null` when that leaves more than one.
 */
export function suggestPosition(
  { issuer, issueDate }: { issuer: string | null; issueDate: CalendarDate | null },
  positions: readonly Position[],
): Position | null {
  const issuerWords = getNameWords(issuer ?? '');
  const issuerPositions = positions.filter(({ organisation }) =>
    isSameOrganisation(issuerWords, getNameWords(organisation ?? '')),
  );
  if (issuerPositions.length === 1) return issuerPositions[0] ?? null;
  if (issueDate === null) return null;
  const candidates = (issuerPositions.length > 0 ? issuerPositions : positions).filter((position) =>
    coversDate(position, issueDate),
  );
  return candidates.length === 1 ? (candidates[0] ?? null) : null;
}
