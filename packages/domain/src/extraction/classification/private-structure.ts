import type { DocumentCategory } from '../../documents/document';
import { INVOICE_TERMS, PAYSLIP } from '../keywords/payslips';
import { joinFoldedText, type TextLine } from '../layout/text-lines';
import type { Keywords } from '../text/keywords';
import { joinAlternatives } from '../text/patterns';
import { isProse } from '../text/words';

const MACHINE_READABLE_ZONE_PATTERN = joinAlternatives([
  // The fillers around the given names, `roth<<anna<<<`. OCR also reads `<<` as `«`.
  /[a-z\d](?:<<|«)[a-z\d<« ]{0,40}[<«]{2}/,
  // The birth date, the sex and the expiry date.
  /\d{7}[mfx<]\d{7}/,
]);

const AMOUNT_PATTERN = joinAlternatives([
  // At least 100 with cents, which no grade is: `1.204,50`, `840.-`.
  /\d{3}[.,](?: ?\d\d|-)(?![.,/]?\d)/,
  // Whole thousands: `48.900`, `78'650`, or `420 000` on its own.
  /\d[.,']\d{3}$|^\d{1,3} \d{3}$/,
  // A number beside a currency: `£393`, `812 Euro`.
  /(?:[$£€]|\b(?:eur|chf|gbp|usd|aed|inr)) ?\d|\d ?(?:€|(?:euro?|chf|pln|zl)\b)/,
]);

/** A contract or a reference can state one amount on a line of its own. */
const MIN_AMOUNT_COUNT = 2;
const MIN_PAY_TABLE_AMOUNT_COUNT = 3;

/** Returns the lines with an amount of money, and none for an invoice. */
function findAmountLines(lines: readonly TextLine[]): TextLine[] {
  if (INVOICE_TERMS.hasMatch(joinFoldedText(lines))) return [];
  return lines.filter(({ foldedText }) => AMOUNT_PATTERN.test(foldedText));
}

export function hasAmountAndTerm(lines: readonly TextLine[], terms: Keywords): boolean {
  return terms.hasMatch(joinFoldedText(lines)) && findAmountLines(lines).length > 0;
}

/** Counts the amounts of money outside sentences. Returns 0 for a single one and for an invoice. */
export function countPayAmounts(lines: readonly TextLine[]): number {
  const { length } = findAmountLines(lines).filter(({ text }) => !isProse(text));
  return length < MIN_AMOUNT_COUNT ? 0 : length;
}

/** Finds what makes a document private whatever its heading and its other wording say. */
export function findPrivateStructure(lines: readonly TextLine[]): DocumentCategory | undefined {
  const foldedText = joinFoldedText(lines);
  if (MACHINE_READABLE_ZONE_PATTERN.test(foldedText)) return 'id';
  const hasPayTable =
    countPayAmounts(lines) >= MIN_PAY_TABLE_AMOUNT_COUNT &&
    PAYSLIP.strongTerms.hasMatch(foldedText);
  return hasPayTable ? 'payslip' : undefined;
}
