import { ENGLISH_CARDINALS, ENGLISH_ORDINALS, MONTH_NAMES } from '../keywords/calendar-words';
import { joinSequence } from '../text/patterns';
import { createNumberWordSource } from './date-parts';

export interface DateFormat {
  pattern: RegExp;
  /** The order of the day, month and year groups in `pattern`. `regional` depends on the country. */
  order: 'ymd' | 'dmy' | 'mdy' | 'my' | 'regional';
}

// Each of these captures one part of a date.
const NUMBER = /(\d\d?)/;
const TWO_DIGITS = /(\d\d)/;
const YEAR = /((?:19|20|21)?\d\d)/;
const FULL_YEAR = /((?:19|20|21)\d\d)/;
/** OCR reads a superscript suffix as a quotation mark or a degree sign. */
const ORDINAL = /(\d\d?)(?: ?(?:st|nd|rd|th)|tm|["'”°*]{1,2})?/;
const MONTH_NAME = new RegExp(`(${MONTH_NAMES.flat().join('|')})(?![a-z])\\.?`);
const SPELT_DAY = new RegExp(
  `(${createNumberWordSource(ENGLISH_ORDINALS)}|\\d\\d?)(?:st|nd|rd|th)?`,
);
const SPELT_YEAR = new RegExp(
  `two thousand (?:and )?(${createNumberWordSource(ENGLISH_CARDINALS)})`,
);

const DOT = / ?\. ?/;
const SLASH = / ?\/ ?/;
const HYPHEN = / ?- ?/;
const ANY_SEPARATOR = / ?[./-] ?/;
const DAY_OF = /[ .,/-]{0,3}(?:day )?(?:of )?/;
const WORD_START = /(?<![a-z])/;
/** Passports print the month in two languages: `12 APR / AVR 24`, `24 СЕР / AUG 93`. */
const TRANSLATION_AFTER = /(?: ?\/ ?[a-z]{3,4})?/;
const TRANSLATION_BEFORE = /(?: [^\s\d]{3,4}(?= ?\/))?/;

/** Rejects a part of a serial number or an amount, but accepts a field number: `3.11.03.1976`. */
const NUMBER_START = /(?<!\d|.\d[./]|\d\/)/;
const NUMBER_END = /(?!\d|[./]\d)/;

function defineFormat(order: DateFormat['order'], parts: RegExp[]): DateFormat {
  return { order, pattern: joinSequence([NUMBER_START, ...parts, NUMBER_END], 'g') };
}

/** Where two matches overlap, the earlier format takes precedence. */
export const DATE_FORMATS = [
  // 12.04.2024, also with a dot misread as a comma or lost
  defineFormat('dmy', [NUMBER, / ?[.,] ?/, NUMBER, / ?[., ] ?/, FULL_YEAR]),
  // 12/04/24
  defineFormat('regional', [NUMBER, SLASH, NUMBER, SLASH, YEAR]),
  // 2024-04-12
  defineFormat('ymd', [FULL_YEAR, ANY_SEPARATOR, NUMBER, ANY_SEPARATOR, NUMBER]),
  // 12-04-24, unless further hyphens make it a serial number
  defineFormat('regional', [/(?<!\w-)/, NUMBER, HYPHEN, NUMBER, HYPHEN, YEAR, /(?!-\d)/]),
  // 12.4.24
  defineFormat('dmy', [NUMBER, DOT, NUMBER, DOT, YEAR]),
  // April 12th 2024
  defineFormat('mdy', [WORD_START, MONTH_NAME, /[ -]{0,3}/, ORDINAL, / ?[,. -] ?/, FULL_YEAR]),
  // 12. April '24, 12-Apr-2024, 12th day of April 2024
  defineFormat('dmy', [
    ORDINAL,
    TRANSLATION_BEFORE,
    DAY_OF,
    MONTH_NAME,
    TRANSLATION_AFTER,
    /[ ,/'’‘-]{0,3}/,
    YEAR,
  ]),
  // April 12, 24
  defineFormat('mdy', [WORD_START, MONTH_NAME, / ?/, ORDINAL, / ?, ?/, YEAR]),
  // 12 04 2024
  defineFormat('dmy', [/(?<!\d )/, TWO_DIGITS, /[ .]/, TWO_DIGITS, / /, FULL_YEAR]),
  // twelfth day of April, 2024
  defineFormat('dmy', [SPELT_DAY, DAY_OF, MONTH_NAME, /,? /, FULL_YEAR]),
  // twelfth day of April in the year two thousand and twenty-four
  defineFormat('dmy', [SPELT_DAY, DAY_OF, MONTH_NAME, /[a-z ,]{1,30}/, SPELT_YEAR]),
];

export const MONTH_FORMATS = [
  // April 2024
  defineFormat('my', [WORD_START, MONTH_NAME, /[ ,/-]{0,3}/, FULL_YEAR]),
  // 4/2024
  defineFormat('my', [NUMBER, ANY_SEPARATOR, FULL_YEAR]),
  // 04/24
  defineFormat('my', [TWO_DIGITS, SLASH, TWO_DIGITS]),
];

export const COMPACT_FORMATS = [
  // 120424, 12 04 24
  defineFormat('dmy', [TWO_DIGITS, /[ .]?/, TWO_DIGITS, /[ .]?/, YEAR]),
];
