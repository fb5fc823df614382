import {
  CERTIFYING_VERBS,
  DESCRIBING_VERBS,
  EMPLOYER_LABELS,
  HOLDER_LABELS,
  ISSUER_LABELS,
  THIRD_PARTY_LABELS,
  TRAINING_CENTRE_LABELS,
} from '../keywords/issuer-labels';
import { foldText } from '../text/fold-text';
import type { Keywords } from '../text/keywords';
import type { IssuerCandidate } from './issuer-candidates';

/** Matches the text before the holder's employer in `of Calder plc` and `(Calder plc)`. */
const AFFILIATION_PATTERN = /(?:^of |^from |^at |\()$/;
/** Matches the text after the name of a bank in a footer. */
const BANK_ACCOUNT_PATTERN = /^\W*(?:iban|bic|blz|konto|sort code)/;
const TRAILING_ARTICLE_PATTERN = /(?: the| der| die| das)?\W*$/;

/** A label can be repeated in other languages after a slash, and followed by an article. */
function endsWithKeyword(label: string, keywords: Keywords): boolean {
  return label
    .split('/')
    .some((part) => keywords.hasMatchAtEnd(part.replace(TRAILING_ARTICLE_PATTERN, '')));
}

function isHolderEmployer({ label, textBefore }: IssuerCandidate): boolean {
  return (
    EMPLOYER_LABELS.hasMatch(label) ||
    HOLDER_LABELS.hasMatch(textBefore) ||
    AFFILIATION_PATTERN.test(textBefore)
  );
}

/** Returns the first feature that the words around a name show. */
export function getLabelFeatures(candidate: IssuerCandidate, isLetter: boolean) {
  const { name, label, textAfter } = candidate;
  if (endsWithKeyword(label, ISSUER_LABELS)) return { followsIssuerLabel: true };
  if (CERTIFYING_VERBS.hasMatchAtStart(textAfter.trimStart())) return { certifies: true };
  if (DESCRIBING_VERBS.hasMatchAtStart(textAfter.trimStart())) return { isDescribed: true };
  if (TRAINING_CENTRE_LABELS.hasMatchAtStart(label)) return { followsTrainingCentreLabel: true };
  if (THIRD_PARTY_LABELS.hasMatch(label) || BANK_ACCOUNT_PATTERN.test(textAfter)) {
    return { isThirdParty: true };
  }
  if (isLetter && endsWithKeyword(label, EMPLOYER_LABELS)) return { isIssuingEmployer: true };
  if (!isLetter && isHolderEmployer(candidate)) return { isHolderEmployer: true };
  return { hasThirdPartyWord: THIRD_PARTY_LABELS.hasMatch(foldText(name)) };
}
