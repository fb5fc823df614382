import { joinAlternatives, joinSequence } from '../text/patterns';

const FIRST_TOWN_WORD = /[A-ZÄÖÜ][A-Za-zÀ-ž./()-]+/;
const FURTHER_TOWN_WORD = joinAlternatives([
  // `Main`, `(Saale)`
  /[A-ZÄÖÜ(][A-Za-zÀ-ž./()-]*/,
  /am|an|der|im|ob|bei|upon|on/,
  // `a.`, `a.d.`
  /[a-z]\.(?:[a-z]\.)?/,
]);
const TOWN = new RegExp(`${FIRST_TOWN_WORD.source}(?: (?:${FURTHER_TOWN_WORD.source})){0,4}`);

const BEFORE_TOWN = joinAlternatives([
  // The start of the line, with any stray characters.
  /^[^A-Za-z]{0,6}|^\S{1,2} /,
  // The end of a sentence or of another field.
  /[.:|·•-] /,
  // The label `Ort, Datum` without a colon.
  /[Dd]at(?:e|um) /,
]);
const OPTIONAL_REGION = /(?:, [A-Z][A-Za-z]+)?/;
/** A comma, which OCR can misread, `den`, or both. */
const AFTER_TOWN = / ?[,;./] ?(?:den|am|d\.|the|on)?| den/;

const DATELINE_START_PATTERN = joinAlternatives([
  joinSequence([BEFORE_TOWN, TOWN, OPTIONAL_REGION, AFTER_TOWN, / ?$/]),
  // A handwritten town is illegible, but only a weekday also precedes `, den`.
  /(?<!tag|woch), den $/,
]);
const TOWN_NAME_PATTERN = joinSequence([/^/, TOWN, /$/]);

/** True for the text before the date in `Frankfurt am Main, den 04.07.2022`. */
export function isDatelineStart(text: string): boolean {
  return DATELINE_START_PATTERN.test(text);
}

/** True for up to five capitalised words. */
export function isTownName(text: string): boolean {
  return TOWN_NAME_PATTERN.test(text);
}
