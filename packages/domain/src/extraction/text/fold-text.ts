/** Letters whose diacritic is not a combining mark. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', đ: 'd', ø: 'o', ı: 'i' };

function removeDiacritic(letter: string): string {
  return BASE_LETTERS[letter.toLowerCase()] ?? letter.normalize('NFD').charAt(0);
}

/**
 * Lower-cases `text` and removes the diacritics of Latin letters. The length is preserved, so an
 * index into the result is also an index into `text`.
 */
export function foldText(text: string): string {
  return text.replace(/[À-ɏ]/g, removeDiacritic).toLowerCase();
}
