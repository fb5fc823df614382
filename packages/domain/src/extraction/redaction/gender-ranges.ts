import type { LineRange, TextLine } from '../layout/text-lines';
import { GENDER_LABELS, GENDER_WORDS } from '../keywords/gender';
import { findFieldValues, findPatternRanges } from './line-ranges';

/** Abbreviations that have other meanings unless a name follows: `MS Office`, `Fr. 250`. */
const ABBREVIATED_SALUTATION_PATTERN =
  /\b(?:Ms\b\.?|(?:Miss|MISS|[HF]r\.|MS\.?)(?= [A-ZÀ-Þ]|$)(?! (?:Office|OFFICE|Word|WORD|Excel|EXCEL|Power|Outlook|Project|Teams|Access|Windows|SQL|Dynamics)))/g;
const MACHINE_READABLE_SEX_PATTERN = /(?<=\d{7})[MFX](?=\d{7})/g;
const GENDER_VALUE_PATTERN =
  /(?<![a-z\d'])(?:[mwfdx]|divers|diverse|inter|offen|other|mann|man|woman|boy|girl)(?![a-z\d])/;

/** Returns each salutation in `line`, and the value of each gender field that it labels. */
export function findGenderRanges(line: TextLine): LineRange[] {
  return [
    ...GENDER_WORDS.findMatches(line.foldedText).map((range) => ({ ...range, line })),
    ...findPatternRanges(line, ABBREVIATED_SALUTATION_PATTERN),
    ...findPatternRanges(line, MACHINE_READABLE_SEX_PATTERN),
    ...findFieldValues(line, GENDER_LABELS, GENDER_VALUE_PATTERN),
  ];
}
