import { foldText } from '@vault/domain';

/** Maps "Müller", "Mueller" and "muller" to one string. Apply it to the query and to the text. */
export function normalizeSearchText(text: string): string {
  const foldedText = foldText(text.normalize('NFKC')).replaceAll('ß', 'ss').replace(/\s+/g, ' ');
  // Dropping the "e" of "oe" also shortens "Autoelektriker", so a word's leading "e" is dropped
  // too. Otherwise the query "elektriker" would not be a substring of it.
  return foldedText.replace(/(^|[ aou])e+/g, '$1').trim();
}
