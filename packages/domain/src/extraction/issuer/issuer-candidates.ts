import {
  EMPLOYER_LABELS,
  ISSUER_LABELS,
  THIRD_PARTY_LABELS,
  TRAINING_CENTRE_LABELS,
} from '../keywords/issuer-labels';
import { findLineAbove, findLineLeft } from '../layout/neighbours';
import type { TextLine } from '../layout/text-lines';
import type { Keywords } from '../text/keywords';
import { endsSentence, isProse } from '../text/words';
import { findNameContinuation } from './name-continuation';
import { hasLegalForm } from './name-markers';
import { findOrganisationNames, type OrganisationName } from './organisation-names';

export interface IssuerCandidate extends OrganisationName {
  line: TextLine;
  /** The last words before the name: in its line, or else in the line to its left or above it. */
  label: string;
}

/** Only this many lines at the start and at the end of a page are searched. */
const EDGE_LINE_COUNT = 40;
const MAX_LABEL_WORD_COUNT = 5;
/** A word, the issuer's field number on a driving licence, or `c/o`. */
const INLINE_LABEL_PATTERN = /[a-z]{4}|4c|c[/l]o /;
/** Punctuation or a preposition. */
const LABEL_END_PATTERN = /(?:[:,)]| [a-zü]{2,5})$/;
const LABEL_KEYWORDS = [TRAINING_CENTRE_LABELS, ISSUER_LABELS, EMPLOYER_LABELS, THIRD_PARTY_LABELS];

function getLastWords(foldedText: string): string {
  return foldedText.trim().split(' ').slice(-MAX_LABEL_WORD_COUNT).join(' ');
}

function isLabelLine(line: TextLine): boolean {
  if (hasLegalForm(line.text) || /: \w/.test(line.text)) return false;
  return LABEL_KEYWORDS.some((keywords) => keywords.hasMatch(getLastWords(line.foldedText)));
}

/** The line above is often a sentence or a subtitle, so its end must lead to the name. */
function isLabelAbove(line: TextLine): boolean {
  const endsWithLabel = (keywords: Keywords) => keywords.hasMatchAtEnd(line.foldedText);
  return (
    isLabelLine(line) && (LABEL_END_PATTERN.test(line.text) || LABEL_KEYWORDS.some(endsWithLabel))
  );
}

function findLabel(line: TextLine, textBefore: string): string {
  if (INLINE_LABEL_PATTERN.test(textBefore)) return getLastWords(textBefore);
  const [lineLeft, lineAbove] = [findLineLeft(line), findLineAbove(line)];
  if (lineLeft && isLabelLine(lineLeft)) return getLastWords(lineLeft.foldedText);
  return lineAbove && isLabelAbove(lineAbove) ? getLastWords(lineAbove.foldedText) : '';
}

function continuesSentence(line: TextLine): boolean {
  const textAbove = findLineAbove(line)?.text ?? '';
  const isSentenceOpen = isProse(textAbove) && /\w$/.test(textAbove);
  return isSentenceOpen && (isProse(line.text) || endsSentence(line.text));
}

function isNearPageEdge({ index, pageLines }: TextLine): boolean {
  return index < EDGE_LINE_COUNT || index >= pageLines.length - EDGE_LINE_COUNT;
}

export function findIssuerCandidates(lines: readonly TextLine[]): IssuerCandidate[] {
  const continuations = new Set<TextLine>();
  return lines.filter(isNearPageEdge).flatMap((line) => {
    if (continuations.has(line)) return [];
    const continuation = findNameContinuation(line);
    if (continuation) continuations.add(continuation);
    const text = continuation ? `${line.text.replace(':', '')} ${continuation.text}` : line.text;
    return findOrganisationNames(text).map((name) => ({
      ...name,
      line,
      isInSentence: name.isInSentence || continuesSentence(line),
      label: findLabel(line, name.textBefore),
    }));
  });
}
