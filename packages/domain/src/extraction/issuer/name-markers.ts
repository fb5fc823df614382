import {
  BUSINESS_WORDS,
  FALSE_INSTITUTION_WORDS,
  INSTITUTION_WORDS,
  LEGAL_FORMS,
  NAME_CONNECTORS,
  NAMED_INSTITUTIONS,
} from '../keywords/organisations';
import { foldText } from '../text/fold-text';
import type { TextRange } from '../text/ranges';
import { getWords } from '../text/words';

/** Other legal forms need a capital letter, because `limited` and `ab` are also words. */
const LOWER_CASE_LEGAL_FORM_PATTERN = /plc|gmbh|\w\. ?\w/;
/** A passport's country code and a disability mark. */
const FALSE_LEGAL_FORMS = ['GBR', 'aG'];
/** Matches a name whose full stop belongs to it: `e.V`, `Inc`. */
const ABBREVIATION_END_PATTERN = /(?:\. ?\w|Inc|Co|Corp)$/;
const SENTENCE_FULL_STOP_PATTERN = /(?<=[a-z]{4})\.$/;
/** Matches `Industrie- ` in `Industrie- und Handelskammer`. */
const SHORTENED_COMPOUND_PATTERN = /\S+- /;

const GENERIC_KEYWORDS = [INSTITUTION_WORDS, BUSINESS_WORDS, LEGAL_FORMS, NAME_CONNECTORS];

function isSpeltAsLegalForm(text: string): boolean {
  const hasLegalFormCase = /[A-Z]/.test(text) || LOWER_CASE_LEGAL_FORM_PATTERN.test(text);
  return hasLegalFormCase && !FALSE_LEGAL_FORMS.includes(text);
}

/** A legal form follows a word. A digit after it makes it a postcode, as in `Aberdeen AB21`. */
function findLegalForms(text: string): TextRange[] {
  return LEGAL_FORMS.findMatches(foldText(text)).filter(
    ({ startIndex, endIndex }) =>
      /.. $/.test(text.slice(0, startIndex)) &&
      isSpeltAsLegalForm(text.slice(startIndex, endIndex)) &&
      !/^\d/.test(text.slice(endIndex)),
  );
}

export function hasLegalForm(text: string): boolean {
  return findLegalForms(text).length > 0;
}

export function isLegalForm(word: string): boolean {
  return isSpeltAsLegalForm(word) && LEGAL_FORMS.hasOnlyMatches(foldText(word));
}

/** Removes what follows the name in `text`: words after its legal form, or a full stop. */
export function trimNameEnd(text: string): string {
  const legalForm = findLegalForms(text).at(-1);
  if (!legalForm) return text.replace(SENTENCE_FULL_STOP_PATTERN, '');
  const name = text.slice(0, legalForm.endIndex);
  return text[name.length] === '.' && ABBREVIATION_END_PATTERN.test(name) ? `${name}.` : name;
}

export function hasInstitutionWord(foldedText: string): boolean {
  return (
    NAMED_INSTITUTIONS.hasMatch(foldedText) ||
    INSTITUTION_WORDS.hasMatch(FALSE_INSTITUTION_WORDS.removeMatches(foldedText))
  );
}

/** True for text such as `Akademie GmbH`, which is not a complete name. */
export function hasOnlyGenericWords(foldedText: string): boolean {
  return getWords(foldedText.replace(SHORTENED_COMPOUND_PATTERN, '')).every((word) =>
    GENERIC_KEYWORDS.some((keywords) => keywords.hasMatch(word)),
  );
}
