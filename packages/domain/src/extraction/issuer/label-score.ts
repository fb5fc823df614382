import {
  CERTIFYING_VERBS,
  EMPLOYER_LABELS,
  HOLDER_LABELS,
  ISSUER_LABELS,
  THIRD_PARTY_LABELS,
  TRAINING_CENTRE_LABELS,
} from '../keywords/organisations';
import { foldText } from '../text/fold-text';
import type { Keywords } from '../text/keywords';
import type { IssuerCandidate } from './issuer-candidates';
import type { IssuerContext } from './issuer-context';

/** Matches the text before the holder's employer in `of Calder Packaging plc`. */
const AFFILIATION_PATTERN = /(?:^of |^from |\()$/;

/** A label can be repeated in other languages after a slash, and followed by an article. */
function endsWithKeyword(label: string, keywords: Keywords): boolean {
  return label
    .split('/')
    .some((part) => keywords.hasMatchAtEnd(part.replace(/(?: the| der| die| das)?\W*$/, '')));
}

function isHolderEmployer({ label, textBefore }: IssuerCandidate): boolean {
  return (
    EMPLOYER_LABELS.hasMatch(label) ||
    HOLDER_LABELS.hasMatch(textBefore) ||
    AFFILIATION_PATTERN.test(textBefore)
  );
}

/** Scores what the words around a name say about its role. */
export function scoreLabel(candidate: IssuerCandidate, { isLetter }: IssuerContext): number {
  const { name, label, textAfter } = candidate;
  if (endsWithKeyword(label, ISSUER_LABELS)) return 5;
  if (CERTIFYING_VERBS.hasMatchAtStart(textAfter.trimStart())) return 3;
  if (TRAINING_CENTRE_LABELS.hasMatchAtStart(label)) return 3;
  if (THIRD_PARTY_LABELS.hasMatch(label)) return -4;
  if (isLetter && endsWithKeyword(label, EMPLOYER_LABELS)) return 3.5;
  if (!isLetter && isHolderEmployer(candidate)) return -3;
  return THIRD_PARTY_LABELS.hasMatch(foldText(name)) ? -2 : 0;
}
