import { AGE_LABELS } from '../keywords/date-labels';
import type { LineRange, TextLine } from '../layout/text-lines';
import { joinAlternatives } from '../text/patterns';
import { findFieldValues, findPatternRanges } from './line-ranges';

const AGE_PHRASE_PATTERN = joinAlternatives(
  [
    /\b\d\d[ -](?:Jahre|years?)(?=[ -](?:alt|old|of age)\b)/,
    // `1988 in Köln geboren`
    /\b(?:19|20)\d\d(?=(?: in [^,.]{2,30})? geboren)/,
    // `* 1988`
    /(?<=\* ?)(?:19|20)\d\d(?![\d./]| ?-)/,
  ],
  'gi',
);
const AGE_VALUE_PATTERN = /^\d\d(?![\d./-]\d|\d)(?: (?:jahre|years))?/;

/** Returns each age and each year of birth that `line` states without a full date. */
export function findAgeRanges(line: TextLine): LineRange[] {
  return [
    ...findPatternRanges(line, AGE_PHRASE_PATTERN),
    ...findFieldValues(line, AGE_LABELS, AGE_VALUE_PATTERN),
  ];
}
