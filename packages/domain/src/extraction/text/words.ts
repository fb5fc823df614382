import { joinAlternatives } from './patterns';

/** A token that OCR makes of a logo or a border. */
const NOISE_TOKEN = joinAlternatives([
  // Any single character.
  /\S/,
  // Two characters that are no acronym, no abbreviation and no capitalised word.
  /[^\sA-Z]\S|[A-Z][^\sA-Za-z\d.]/,
  // A circle.
  /O[oO]|\(\S{2,3}/,
  // Only symbols.
  /[^\sA-Za-z\d]+/,
]);
/** Up to three such tokens, except the `A` of `A & B`. */
const LEADING_NOISE_PATTERN = new RegExp(`^(?:(?:${NOISE_TOKEN.source}) (?!& )){0,3}`);
const LEADING_SYMBOLS_PATTERN = /^[^A-Za-zÀ-ž\d]+/;
/** A capital letter or a digit at the end is kept, because it can be a class or a level. */
const TRAILING_NOISE_PATTERN = /(?: [a-z]| O[oO]| [^\sA-Za-z\d]{1,3}|[,:;]){1,3}$/;
/** `ii` between a consonant and a letter, except in `skiing`. */
const MISREAD_U_UMLAUT_PATTERN = /(?<=[A-Zb-df-hj-np-tz])ii(?!ng)(?=[a-z])/g;
const MISREAD_A_UMLAUT_PATTERN = /(?<=it)i(?=t(?:s|er|\b))/g;

const SPACED_LETTERS_PATTERN = /^(?:\S{1,2} ){4,}\S{1,2}$/;
const INNER_LOWER_CASE_WORD_PATTERN = / [a-zäöü]{2,}(?= )/g;
/** A full stop after a shorter word can end an abbreviation. */
const PREVIOUS_SENTENCES_PATTERN = /^.*[a-z]{4}\. /;

/** A line with this many lower-case words is part of a sentence. */
const MIN_PROSE_WORD_COUNT = 3;

/** Returns the runs of at least two letters in `foldedText`. */
export function getWords(foldedText: string): string[] {
  return foldedText.match(/[a-zß]{2,}/g) ?? [];
}

export function getLastSentence(foldedText: string): string {
  return foldedText.replace(PREVIOUS_SENTENCES_PATTERN, '');
}

/** Turns a letter-spaced heading such as `Z E U G N I S` into a word. */
export function joinSpacedLetters(text: string): string {
  return SPACED_LETTERS_PATTERN.test(text) ? text.replaceAll(' ', '') : text;
}

export function isCapitalised(text: string): boolean {
  return !text.startsWith(text.charAt(0).toLowerCase());
}

export function isProse(text: string): boolean {
  return (text.match(INNER_LOWER_CASE_WORD_PATTERN)?.length ?? 0) >= MIN_PROSE_WORD_COUNT;
}

/** `false` for the full stop of a short abbreviation such as `e.V.`. */
export function endsSentence(text: string): boolean {
  return /[^. ]{2}\.$/.test(text);
}

/**
 * Prepares recognised text for a form field. Removes the stray characters that OCR makes of a logo
 * or a border, and restores the umlauts that it misreads most: `fiir`, `Universitit`.
 */
export function cleanFieldText(text: string): string {
  return text
    .replace(LEADING_NOISE_PATTERN, '')
    .replace(LEADING_SYMBOLS_PATTERN, '')
    .replace(TRAILING_NOISE_PATTERN, '')
    .replace(MISREAD_U_UMLAUT_PATTERN, 'ü')
    .replace(MISREAD_A_UMLAUT_PATTERN, 'ä');
}
