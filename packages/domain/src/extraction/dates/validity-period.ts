import { ENGLISH_CARDINALS, GERMAN_CARDINALS } from '../keywords/calendar-words';
import { VALIDITY_WORDS } from '../keywords/date-labels';
import { joinSequence } from '../text/patterns';
import { getLastSentence } from '../text/words';
import { createNumberWordSource, parseNumber } from './date-parts';

const CONTEXT_LENGTH_BEFORE = 50;
const CONTEXT_LENGTH_AFTER = 40;
const NUMBER_WORDS = createNumberWordSource([...ENGLISH_CARDINALS, ...GERMAN_CARDINALS]);

/** Matches `ab Prüfungsdatum` and `from the date of assessment`. */
const COMPLETION_START_PATTERN = joinSequence([
  /\b(?:ab|nach|from|after) [a-z ]*/,
  /pr[a-z]{1,2}fung|kurs|lehrgang|schulung|assessment|course|completion|exam|test|training/,
]);

const COUNT = new RegExp(`\\b([1-9]\\d?|${NUMBER_WORDS})`);
const INFLECTION = /(?:e[mns]?|s)?/;
const REPEATED_COUNT = /(?: \(\w+\))?/;
const UNIT = /(jahr|year)|monat|month/;
/** Matches `24 Monate`, `einem Jahr` and `three (3) years`. */
const PERIOD_PATTERN = joinSequence(
  [COUNT, INFLECTION, REPEATED_COUNT, /[ -]?/, UNIT, INFLECTION, /\b/],
  'g',
);

interface ValidityPeriod {
  monthCount: number;
  /** Whether the period runs from the course or the examination instead of the date of issue. */
  startsAtCompletion: boolean;
}

/** Returns the first period that shares its sentence with a validity word. */
export function findValidityPeriod(foldedText: string): ValidityPeriod | null {
  for (const match of foldedText.matchAll(PERIOD_PATTERN)) {
    const [period, count = '', yearUnit] = match;
    const endIndex = match.index + period.length;
    const textBefore = foldedText.slice(
      Math.max(0, match.index - CONTEXT_LENGTH_BEFORE),
      match.index,
    );
    const textAfter = foldedText.slice(endIndex, endIndex + CONTEXT_LENGTH_AFTER);
    const sentence = `${getLastSentence(textBefore)} ${textAfter.replace(/[.:].*$/, '')}`;
    if (!VALIDITY_WORDS.hasMatch(sentence)) continue;
    return {
      monthCount: parseNumber(count) * (yearUnit ? 12 : 1),
      startsAtCompletion: COMPLETION_START_PATTERN.test(textAfter),
    };
  }
  return null;
}
