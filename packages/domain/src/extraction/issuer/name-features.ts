import { hasCertTypeKeyword } from '../classification/cert-type';
import { hasHeadingKeyword } from '../classification/headings';
import { ISSUER_LABELS, TRAINING_CENTRE_LABELS } from '../keywords/issuer-labels';
import {
  BUSINESS_WORDS,
  INSTITUTION_WORDS,
  NAME_CONNECTORS,
  NAMED_INSTITUTIONS,
  ROLE_WORDS,
  SECONDARY_BODY_WORDS,
  STATE_NAMES,
  STREET_WORDS,
} from '../keywords/organisations';
import { foldText } from '../text/fold-text';
import { getWords, joinSpacedLetters } from '../text/words';
import { hasInstitutionWord, hasLegalForm, hasOnlyGenericWords } from './name-markers';

/** A house number, a postcode or a date, unlike the digit in `B2B` or `3M`. */
const NUMBER_PATTERN = /\d\d| \d/;

/** `Certification Agency` is a name, although `Certification` is a heading. */
function isHeading(foldedName: string): boolean {
  const isInstitutionName =
    INSTITUTION_WORDS.hasMatchAtEnd(foldedName) && !NAME_CONNECTORS.hasMatch(foldedName);
  return hasHeadingKeyword(foldedName) && !isInstitutionName;
}

/** True for `Centre Manager`, but not for `Office of the Registrar General`. */
function isRole(foldedName: string): boolean {
  return INSTITUTION_WORDS.hasMatchAtStart(foldedName)
    ? ROLE_WORDS.hasMatchAtEnd(foldedName)
    : ROLE_WORDS.hasMatch(foldedName);
}

/** Describes how much `name` reads like an organisation. */
export function getNameFeatures(name: string) {
  const foldedName = joinSpacedLetters(foldText(name));
  if (hasLegalForm(name)) {
    return { hasLegalForm: true, isRole: ROLE_WORDS.hasMatchAtStart(foldedName) };
  }

  const isInstitution = hasInstitutionWord(foldedName);
  const isBusiness = !isInstitution && BUSINESS_WORDS.hasMatch(foldedName);
  const isGeneric = hasOnlyGenericWords(foldedName) && !NAMED_INSTITUTIONS.hasMatch(foldedName);
  const isLabel = (text: string) =>
    ISSUER_LABELS.hasOnlyMatches(text) || TRAINING_CENTRE_LABELS.hasOnlyMatches(text);
  return {
    isInstitution,
    isBusiness,
    isGeneric,
    isGenericWord: isGeneric && getWords(foldedName).length === 1,
    isSecondaryBody: SECONDARY_BODY_WORDS.hasMatchAtStart(foldedName),
    isCourse: !isInstitution && hasCertTypeKeyword(foldedName),
    isState: !isInstitution && !isBusiness && STATE_NAMES.hasMatch(foldedName),
    isAddress: NUMBER_PATTERN.test(name) || STREET_WORDS.hasMatchAtEnd(foldedName),
    isRole: isRole(foldedName),
    isHeading: isHeading(foldedName),
    // A label can be repeated in other languages after a slash.
    isLabel: foldedName.split('/').some(isLabel),
  };
}
