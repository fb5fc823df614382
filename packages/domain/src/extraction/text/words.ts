/** Returns the runs of at least two letters in `foldedText`. */
export function getWords(foldedText: string): string[] {
  return foldedText.match(/[a-zß]{2,}/g) ?? [];
}

export function isCapitalised(text: string): boolean {
  return !text.startsWith(text.charAt(0).toLowerCase());
}

/**
 * Prepares recognised text for a form field. Removes the stray characters that OCR makes of a logo
 * or a border, and restores `ü` where OCR read `ii`.
 */
export function cleanFieldText(text: string): string {
  return text
    .replace(/^(?:(?:\S|[^\sA-Z]\S|[A-Z][^\sA-Za-z\d.]|[^\sA-Za-z\d]+) (?!& )){1,3}/, '')
    .replace(/^[^A-Za-zÀ-ž\d]+/, '')
    .replace(/(?: [^\sA-Z\d]| [^\sA-Za-z\d]{1,3}|[,:;]){1,3}$/, '')
    .replace(/(?<=[b-df-hj-np-tz])ii(?!ng)(?=[a-z])/gi, (letters) =>
      letters === 'ii' ? 'ü' : letters,
    );
}
