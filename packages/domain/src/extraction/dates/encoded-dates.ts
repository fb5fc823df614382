import type { CalendarDate } from '../../calendar/calendar';
import { joinAlternatives } from '../text/patterns';
import { getMatchRange } from '../text/ranges';
import { parseDateParts } from './date-parts';
import type { DateMatch } from './find-dates';

interface DateEncoding {
  role: 'birth' | 'expiry';
  pattern: RegExp;
  parse: (digits: string, referenceDate: CalendarDate) => CalendarDate | null;
}

const CHECK_DIGIT_WEIGHTS = [7, 3, 1, 7, 3, 1];

/** `digits` is `yymmdd` and a check digit, as in ICAO 9303. */
function parseCheckedDate(digits: string, referenceDate: CalendarDate): CalendarDate | null {
  const checksum = CHECK_DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    0,
  );
  if (checksum % 10 !== Number(digits.at(-1))) return null;
  const parts = { year: digits.slice(0, 2), month: digits.slice(2, 4), day: digits.slice(4, 6) };
  return parseDateParts(parts, referenceDate);
}

/** `digits` is `ddmmyy`. */
function parseDayFirstDate(digits: string, referenceDate: CalendarDate): CalendarDate | null {
  const parts = { day: digits.slice(0, 2), month: digits.slice(2, 4), year: digits.slice(4, 6) };
  return parseDateParts(parts, referenceDate);
}

const INSURANCE_NUMBER_PATTERN = joinAlternatives([
  // Germany: `12 170487 K 015`
  /(?<=\b\d\d ?)\d{6}(?= ?[a-z] ?\d\d ?\d\b)/,
  // Austria, where only the label tells it from other numbers: `SV-Nr. 4471 140895`
  /(?<=(?:sv|vers\.?|versicherungs)[ -]?(?:nr|nummer)[.:]{0,2} \d{4} ?)\d{6}\b/,
]);

const DATE_ENCODINGS: DateEncoding[] = [
  // A machine-readable zone has the birth date, the sex and the expiry date in a row.
  { role: 'birth', pattern: /\d{7}(?= ?[mfx<] ?\d{7})/, parse: parseCheckedDate },
  { role: 'expiry', pattern: /(?<=\d{7} ?[mfx<] ?)\d{7}/, parse: parseCheckedDate },
  { role: 'birth', pattern: INSURANCE_NUMBER_PATTERN, parse: parseDayFirstDate },
];

/** Reads the dates in the machine-readable zone of an ID and in a social insurance number. */
export function findEncodedDates(
  foldedText: string,
  referenceDate: CalendarDate,
): (DateMatch & Pick<DateEncoding, 'role'>)[] {
  return DATE_ENCODINGS.flatMap(({ role, pattern, parse }) => {
    const match = pattern.exec(foldedText);
    const date = match && parse(match[0], referenceDate);
    return date ? [{ ...getMatchRange(match), date, role }] : [];
  });
}
