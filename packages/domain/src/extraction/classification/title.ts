import type { DefaultCertTypeCode } from '../../documents/default-cert-types';
import { MAX_DOCUMENT_TEXT_LENGTH, type DocumentCategory } from '../../documents/document';
import { CERT_TYPE_KEYWORDS } from '../keywords/cert-types';
import { GENDER_WORDS } from '../keywords/gender';
import {
  GENERIC_HEADING_WORDS,
  HEADING_CONNECTORS,
  HOLDER_DETAIL_WORDS,
} from '../keywords/headings';
import { LEGAL_FORMS } from '../keywords/organisations';
import { findLineBelow } from '../layout/neighbours';
import type { TextLine } from '../layout/text-lines';
import { foldText } from '../text/fold-text';
import { rankByScore } from '../scoring';
import { cleanFieldText, getWords, isCapitalised, joinSpacedLetters } from '../text/words';
import { findHeadings } from './headings';

const MAX_SUBJECT_WORD_COUNT = 9;
const MIN_SUBJECT_SIZE = 1.1;
/** Matches a line that a sentence continues or ends. */
const SENTENCE_PART_PATTERN = /(?:[.,:-]| am| an| de[mr]| the)$/;

function isShortPhrase({ foldedText }: TextLine): boolean {
  return (
    getWords(foldedText).length <= MAX_SUBJECT_WORD_COUNT && !SENTENCE_PART_PATTERN.test(foldedText)
  );
}

function findSubject(lines: readonly TextLine[], certType: DefaultCertTypeCode): string | null {
  const { schemes, subjects } = CERT_TYPE_KEYWORDS[certType];
  const subjectLines = lines
    .filter(({ pageIndex }) => pageIndex === 0)
    .filter(({ foldedText }) => schemes.hasMatch(foldedText) || subjects.hasMatch(foldedText))
    .filter(
      (line) =>
        isShortPhrase(line) && isCapitalised(line.text) && !LEGAL_FORMS.hasMatch(line.foldedText),
    );
  const [line] = rankByScore(subjectLines, ({ relativeSize }) => relativeSize, MIN_SUBJECT_SIZE);
  return line ? cleanFieldText(line.text) : null;
}

function isContinuation(line: TextLine, nextLine: TextLine): boolean {
  const hasConnector =
    HEADING_CONNECTORS.hasMatchAtEnd(line.foldedText) ||
    HEADING_CONNECTORS.hasMatchAtStart(nextLine.foldedText);
  return hasConnector && isShortPhrase(nextLine);
}

/** Extends a heading by its second line, or a bare "Certificate" by its subject. */
function completeHeading(line: TextLine, subject: string | null): string {
  const heading = cleanFieldText(joinSpacedLetters(line.text));
  const nextLine = findLineBelow(line);
  if (nextLine && isContinuation(line, nextLine)) {
    return cleanFieldText(`${heading} ${nextLine.text}`);
  }
  const isGeneric = getWords(GENERIC_HEADING_WORDS.removeMatches(foldText(heading))).length === 0;
  return isGeneric && subject ? `${heading}: ${subject}` : heading;
}

/** Recipients see the title unredacted: `Zeugnis für Frau Roth, geb. 03.05.1988` becomes `Zeugnis`. */
function removeHolderDetails(title: string): string {
  const foldedTitle = foldText(title);
  const startIndexes = [GENDER_WORDS, HOLDER_DETAIL_WORDS]
    .flatMap((keywords) => keywords.findMatches(foldedTitle))
    .map(({ startIndex }) => startIndex);
  if (startIndexes.length === 0) return title;
  const words = cleanFieldText(title.slice(0, Math.min(...startIndexes)).trim()).split(' ');
  if (HEADING_CONNECTORS.hasOnlyMatches(foldText(words.at(-1) ?? ''))) words.pop();
  return words.join(' ');
}

export function findTitle(
  lines: readonly TextLine[],
  category: DocumentCategory | null,
  certType: DefaultCertTypeCode | null,
): string | null {
  const heading = findHeadings(lines).find(
    (candidate) =>
      candidate.category === category ||
      (candidate.category === 'certificate' && category !== 'cv'),
  );
  const subject = certType && findSubject(lines, certType);
  const title = heading ? completeHeading(heading.line, subject) : subject;
  return removeHolderDetails(title ?? '').slice(0, MAX_DOCUMENT_TEXT_LENGTH) || null;
}
