import { GENDER_LABELS, GENDER_WORDS, MICROSOFT_PRODUCTS } from '../keywords/gender';
import type { LineRange, TextLine } from '../layout/text-lines';
import { joinAlternatives, joinSequence } from '../text/patterns';
import { findFieldValues, findPatternRanges } from './line-ranges';

const ABBREVIATION_PATTERN = joinAlternatives(
  [
    /\bMs\b\.?/,
    // These have other meanings unless a name follows: `Fr. 250`.
    /\b(?:Miss|MISS|[HF]r\.|MS\.?)(?= [A-ZÀ-Þ]|$)/,
    // "Son of", "daughter of" and "wife of" in South Asian documents.
    /\b[SDW]\/[oO]\b/,
    // The sex between the dates of a machine-readable zone.
    /(?<=\d{7} ?)[MFX](?= ?\d{7})/,
  ],
  'g',
);

const GENDER_VALUE_PATTERN = joinSequence([
  /(?<![a-z\d'])/,
  /[mwfdx]|divers|diverse|inter|offen|other|mann|man|woman|boy|girl/,
  /(?![a-z\d])/,
]);

/** Returns each salutation in `line`, and the value of each gender field that it labels. */
export function findGenderRanges(line: TextLine): LineRange[] {
  const abbreviations = findPatternRanges(line, ABBREVIATION_PATTERN).filter(
    ({ endIndex }) => !MICROSOFT_PRODUCTS.hasMatchAtStart(line.foldedText.slice(endIndex + 1)),
  );
  return [
    ...GENDER_WORDS.findMatches(line.foldedText).map((range) => ({ ...range, line })),
    ...abbreviations,
    ...findFieldValues(line, GENDER_LABELS, GENDER_VALUE_PATTERN),
  ];
}
