/**
 * Lower-cases `text` and removes the diacritics of Latin letters. The length is preserved, so an
 * index into the result is also an index into `text`.
 */
export function foldText(text: string): string {
  return text.replace(/[À-ž]/g, (letter) => letter.normalize('NFD').charAt(0)).toLowerCase();
}
