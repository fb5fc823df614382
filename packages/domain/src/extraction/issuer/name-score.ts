import { joinSpacedLetters } from '../classification/headings';
import { CATEGORY_KEYWORDS } from '../keywords/categories';
import { CERT_TYPE_KEYWORDS } from '../keywords/cert-types';
import {
  BUSINESS_WORDS,
  INSTITUTION_WORDS,
  ISSUER_LABELS,
  NAME_CONNECTORS,
  NAMED_INSTITUTIONS,
  ROLE_WORDS,
  STATE_NAMES,
  STREET_WORDS,
  SECONDARY_BODY_WORDS,
  TRAINING_CENTRE_LABELS,
} from '../keywords/organisations';
import { sumWeights } from '../scoring';
import { foldText } from '../text/fold-text';
import { getWords } from '../text/words';
import { findLegalFormEnd, hasInstitutionWord, hasOnlyGenericWords } from './name-markers';

/** `Certification Agency` is a name, although `Certification` is a heading. */
function isHeading(foldedName: string): boolean {
  return (
    CATEGORY_KEYWORDS.some(({ headings }) => headings.hasMatch(foldedName)) &&
    !(INSTITUTION_WORDS.hasMatchAtEnd(foldedName) && !NAME_CONNECTORS.hasMatch(foldedName))
  );
}

/** True for `Centre Manager`, but not for `Office of the Registrar General`. */
function isRole(foldedName: string): boolean {
  return INSTITUTION_WORDS.hasMatchAtStart(foldedName)
    ? ROLE_WORDS.hasMatchAtEnd(foldedName)
    : ROLE_WORDS.hasMatch(foldedName);
}

function isLabel(foldedName: string): boolean {
  return [ISSUER_LABELS, TRAINING_CENTRE_LABELS].some(
    (labels) => getWords(labels.removeMatches(foldedName)).length === 0,
  );
}

/** Scores how much `name` reads like an organisation. */
export function scoreName(name: string): number {
  const foldedName = joinSpacedLetters(foldText(name));
  const isGeneric = hasOnlyGenericWords(foldedName) && !NAMED_INSTITUTIONS.hasMatch(foldedName);
  if (findLegalFormEnd(name) !== -1) return ROLE_WORDS.hasMatchAtStart(foldedName) ? 3 : 5;
  const isInstitution = hasInstitutionWord(foldedName);
  const isBusiness = !isInstitution && BUSINESS_WORDS.hasMatch(foldedName);
  const isCourse = () =>
    Object.values(CERT_TYPE_KEYWORDS).some(
      ({ schemes, subjects }) => schemes.hasMatch(foldedName) || subjects.hasMatch(foldedName),
    );
  return sumWeights([
    [isInstitution, 4.5],
    [isBusiness, 1.75],
    [!isInstitution && isCourse(), -2],
    [isGeneric, getWords(foldedName).length === 1 ? -6 : -1],
    [/\d\d| \d/.test(name) || STREET_WORDS.hasMatchAtEnd(foldedName), -4],
    [isRole(foldedName), -4],
    [SECONDARY_BODY_WORDS.hasMatchAtStart(foldedName), -2],
    [!isInstitution && !isBusiness && STATE_NAMES.hasMatch(foldedName), -4],
    [isLabel(foldedName), -8],
    [isHeading(foldedName), -7],
  ]);
}
