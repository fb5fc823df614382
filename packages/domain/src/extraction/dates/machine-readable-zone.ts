import type { CalendarDate } from '../../calendar/calendar';
import { parseDateParts } from './date-parts';
import type { DateMatch } from './find-dates';

/** ICAO 9303: birth date, check digit, sex, expiry date, check digit. Dates are `yymmdd`. */
const DATE_FIELDS_PATTERN = /\d{7}[mfx<]\d{7}/;
const DATE_FIELD_LENGTH = 7;
const DATE_FIELDS = [
  { role: 'birth', offset: 0 },
  { role: 'expiry', offset: DATE_FIELD_LENGTH + 1 },
] as const;
const CHECK_DIGIT_WEIGHTS = [7, 3, 1, 7, 3, 1];

function parseDateField(field: string, referenceDate: CalendarDate): CalendarDate | null {
  const checksum = CHECK_DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(field[index]),
    0,
  );
  if (checksum % 10 !== Number(field.at(-1))) return null;
  return parseDateParts(
    { year: field.slice(0, 2), month: field.slice(2, 4), day: field.slice(4, 6) },
    referenceDate,
  );
}

/** Reads the dates in the machine-readable zone of a passport or an identity card. */
export function findMachineReadableDates(
  foldedText: string,
  referenceDate: CalendarDate,
): (DateMatch & { role: 'birth' | 'expiry' })[] {
  const fieldsIndex = foldedText.search(DATE_FIELDS_PATTERN);
  if (fieldsIndex === -1) return [];
  return DATE_FIELDS.flatMap(({ role, offset }) => {
    const startIndex = fieldsIndex + offset;
    const endIndex = startIndex + DATE_FIELD_LENGTH;
    const date = parseDateField(foldedText.slice(startIndex, endIndex), referenceDate);
    return date ? [{ date, role, startIndex, endIndex }] : [];
  });
}
