import {
  BUSINESS_WORDS,
  FALSE_INSTITUTION_WORDS,
  INSTITUTION_WORDS,
  LEGAL_FORMS,
  NAME_CONNECTORS,
  NAMED_INSTITUTIONS,
} from '../keywords/organisations';
import { foldText } from '../text/fold-text';
import type { Keywords } from '../text/keywords';
import { getWords } from '../text/words';

/** The characters between the parts of one legal form, as in `GmbH & Co. Betriebs KG`. */
const MAX_LEGAL_FORM_GAP = 25;
/** Rejects the word `limited`, the country code `GBR` and the disability mark `aG`. */
const LEGAL_FORM_CASE_PATTERN = /^(?!GBR$|aG$).*(?:[A-Z]|plc|gmbh|e\.v)/;

export function isKeyword(word: string, keywords: Keywords): boolean {
  return keywords.removeMatches(foldText(word)).replace('.', '') === '';
}

export function hasInstitutionWord(foldedText: string): boolean {
  return (
    NAMED_INSTITUTIONS.hasMatch(foldedText) ||
    INSTITUTION_WORDS.hasMatch(FALSE_INSTITUTION_WORDS.removeMatches(foldedText))
  );
}

/** Returns the index after a legal form such as `GmbH & Co. KG`, or -1. It must follow a word. */
export function findLegalFormEnd(text: string): number {
  const matches = LEGAL_FORMS.findMatches(foldText(text)).filter(
    ({ startIndex, endIndex }) =>
      startIndex > 2 &&
      text[startIndex - 1] === ' ' &&
      LEGAL_FORM_CASE_PATTERN.test(text.slice(startIndex, endIndex)),
  );
  const lastAdjacentMatch = matches.find(
    ({ endIndex }, index) =>
      (matches[index + 1]?.startIndex ?? Infinity) > endIndex + MAX_LEGAL_FORM_GAP,
  );
  return lastAdjacentMatch?.endIndex ?? -1;
}

export function cutAfterLegalForm(text: string): string {
  const endIndex = findLegalFormEnd(text);
  if (endIndex === -1) return text.replace(/(?<=[a-z]{4})\.$/, '');
  const name = text.slice(0, endIndex);
  return text[endIndex] === '.' && /(?:\. ?\w|Inc|Co|Corp)$/.test(name) ? `${name}.` : name;
}

export function isLegalForm(word: string): boolean {
  return LEGAL_FORM_CASE_PATTERN.test(word) && isKeyword(word, LEGAL_FORMS);
}

/** True for text such as `Akademie GmbH`, which is not a complete name. */
export function hasOnlyGenericWords(foldedText: string): boolean {
  const genericKeywords = [INSTITUTION_WORDS, BUSINESS_WORDS, LEGAL_FORMS, NAME_CONNECTORS];
  return getWords(foldedText.replace(/\S+- /, '')).every((word) =>
    genericKeywords.some((keywords) => keywords.hasMatch(word)),
  );
}
