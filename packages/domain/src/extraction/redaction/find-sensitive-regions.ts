import type { CalendarDate } from '../../calendar/calendar';
import type { Redaction } from '../../documents/document';
import { selectBirthDate } from '../dates/birth-date';
import { findDateMentions } from '../dates/date-mentions';
import { getTextLines, type LineRange } from '../layout/text-lines';
import type { RecognizedPage } from '../recognized-page';
import { findBirthDateRanges } from './birth-date-ranges';
import { findGenderRanges } from './gender-ranges';
import { getRangeRedaction } from './redaction-boxes';

export interface SensitiveRegion {
  kind: 'birthDate' | 'gender';
  /** The phrase as recognised. */
  text: string;
  redaction: Redaction;
}

/** Sorts the ranges of one page in reading order and merges those that overlap. */
function mergeRanges(ranges: LineRange[]): LineRange[] {
  const mergedRanges: LineRange[] = [];
  for (const range of ranges.sort(
    (left, right) => left.line.index - right.line.index || left.startIndex - right.startIndex,
  )) {
    const previous = mergedRanges.at(-1);
    if (previous?.line === range.line && range.startIndex <= previous.endIndex) {
      previous.endIndex = Math.max(previous.endIndex, range.endIndex);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/**
 * Suggests a box for each printed birth date, salutation and gender field. `birthDate` is the
 * profile's: it is found in any spelling, with or without a label.
 */
export function findSensitiveRegions(
  pages: readonly RecognizedPage[],
  { referenceDate, birthDate }: { referenceDate: CalendarDate; birthDate: CalendarDate | null },
): SensitiveRegion[] {
  const analysedPages = pages.map((page, pageIndex) => {
    const lines = getTextLines(page, pageIndex);
    return { page, lines, mentions: findDateMentions(lines, referenceDate) };
  });
  const printedBirthDate = selectBirthDate(
    analysedPages.flatMap(({ mentions }) => mentions),
    referenceDate,
  );
  const birthDates = [...new Set([birthDate, printedBirthDate])].filter((date) => date !== null);

  return analysedPages.flatMap(({ page, lines, mentions }) => {
    const createRegions = (kind: SensitiveRegion['kind'], ranges: LineRange[]) =>
      mergeRanges(ranges).map((range) => ({
        kind,
        text: range.line.text.slice(range.startIndex, range.endIndex),
        redaction: getRangeRedaction(page, range),
      }));
    return [
      ...createRegions('birthDate', findBirthDateRanges(lines, mentions, birthDates)),
      ...createRegions('gender', lines.flatMap(findGenderRanges)),
    ];
  });
}
