import { compareIsoStrings, type CalendarDate } from '../../calendar/calendar';
import type { DateMention } from './date-mentions';
import { getYear } from './date-parts';

/** Exceeds the 15 years between the issue and the expiry of a driving licence. */
const MIN_HOLDER_AGE = 16;

// A parenthesis, or a centred dot and what OCR reads it as.
const OPENING_DELIMITER_PATTERN = /(?:\(| [·•|-] )$/;
const CLOSING_DELIMITER_PATTERN = /^(?:\)| [·•|-] (?!\d\d?[./]))/;

/** True for `Anna Roth (03.05.1988)` and `Köln · 03.05.1988 · ledig`. */
function isEnclosed({ line, startIndex, endIndex }: DateMention): boolean {
  return (
    OPENING_DELIMITER_PATTERN.test(line.text.slice(0, startIndex)) &&
    CLOSING_DELIMITER_PATTERN.test(line.text.slice(endIndex))
  );
}

function isInUpperHalf({ line }: DateMention): boolean {
  return line.index < line.pageLines.length / 2;
}

function canBeBirthDate(mention: DateMention): boolean {
  const { role, line } = mention;
  // A card prints the date beside other values in capitals: `F SRB 12 09 1994`.
  if (role === 'prose') return isEnclosed(mention) || /^[A-Z ]+[\d ./]+$/.test(line.text);
  // `Nina Frei, 29.09.2001` only resembles a dateline.
  if (role === 'dateline') return isInUpperHalf(mention);
  return role === 'standalone';
}

/** Returns the labelled birth date, or else an unlabelled date that is much older than the rest. */
export function selectBirthDate(
  mentions: readonly DateMention[],
  referenceDate: CalendarDate,
): CalendarDate | null {
  const pastMentions = mentions.filter(({ date }) => date <= referenceDate);
  const labelled = pastMentions.find(({ role }) => role === 'birth');
  if (labelled) return labelled.date;

  const [earliest] = pastMentions
    .filter(canBeBirthDate)
    .sort((left, right) => compareIsoStrings(left.date, right.date));
  if (!earliest) return null;
  // The header of a CV can hold its only full date.
  const latestYear =
    isEnclosed(earliest) && isInUpperHalf(earliest)
      ? getYear(referenceDate)
      : Math.max(...mentions.map(({ date }) => getYear(date)));
  return latestYear - getYear(earliest.date) >= MIN_HOLDER_AGE ? earliest.date : null;
}
