/** Up to three tokens of one or two characters that are not a word, and any symbols after them. */
const LEADING_NOISE_PATTERN =
  /^(?:(?:\S|O[oO]|\(\S{2,3}|[^\sA-Z]\S|[A-Z][^\sA-Za-z\d.]|[^\sA-Za-z\d]+) (?!& )){0,3}[^A-Za-zÀ-ž\d]*/;
const TRAILING_NOISE_PATTERN = /(?: [^\sA-Z\d]| O[oO]| [^\sA-Za-z\d]{1,3}|[,:;]){1,3}$/;

/** A line with this many lower-case words is part of a sentence. */
const MIN_PROSE_WORD_COUNT = 3;

/** Returns the runs of at least two letters in `foldedText`. */
export function getWords(foldedText: string): string[] {
  return foldedText.match(/[a-zß]{2,}/g) ?? [];
}

export function isCapitalised(text: string): boolean {
  return !text.startsWith(text.charAt(0).toLowerCase());
}

export function isProse(text: string): boolean {
  return (text.match(/ [a-zäöü]{2,}(?= )/g)?.length ?? 0) >= MIN_PROSE_WORD_COUNT;
}

/**
 * Prepares recognised text for a form field. Removes the stray characters that OCR makes of a logo
 * or a border, and restores the umlauts that it misreads most: `fiir`, `Universitit`.
 */
export function cleanFieldText(text: string): string {
  return text
    .replace(LEADING_NOISE_PATTERN, '')
    .replace(TRAILING_NOISE_PATTERN, '')
    .replace(/(?<=[A-Zb-df-hj-np-tz])ii(?!ng)(?=[a-z])/g, 'ü')
    .replace(/itit(?=s|er|\b)/g, 'ität');
}
