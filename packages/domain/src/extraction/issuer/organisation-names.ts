import { EMPLOYER_LABELS, ISSUER_LABELS } from '../keywords/issuer-labels';
import {
  BUSINESS_WORDS,
  INSTITUTION_WORDS,
  LEADING_WORDS,
  LEGAL_FORMS,
  NAME_CONNECTORS,
  PHRASE_START_WORDS,
} from '../keywords/organisations';
import { PAYSLIP } from '../keywords/payslips';
import { foldText } from '../text/fold-text';
import type { Keywords } from '../text/keywords';
import { joinAlternatives } from '../text/patterns';
import { cleanFieldText, isCapitalised, isProse } from '../text/words';
import { hasInstitutionWord, isLegalForm, trimNameEnd } from './name-markers';

export interface OrganisationName {
  name: string;
  /** The folded text of the line up to the name. */
  textBefore: string;
  /** The folded text of the line after the name. */
  textAfter: string;
  isInSentence: boolean;
}

const MAX_LOWER_CASE_NAME_WORD_COUNT = 3;
const MAX_NAME_LENGTH = 100;

const LOWER_CASE_WORD_PATTERN = /^[a-zäöü]{2,}[.,]?$/;

const SEGMENT_SEPARATOR_PATTERN = joinAlternatives([
  // A centred dot, and what OCR reads it as.
  / ?[|·•*] ?| [-+/»«=~.] /,
  /[:;] | \(/,
  // A comma, except in `Amt für Soziales, Jugend und Familie` and `Redwood, Inc.`.
  /(?<! (?:f[üui]+r|of|for) \S{1,30}(?=, \S+ (?:und|and|&) )),(?! (?:Inc|LLC|Ltd)) /,
  // A full stop, unless it ends an abbreviation.
  /(?<=[a-z]{5}|[A-Z]{3})\. /,
  // The end of a label that has no colon: `issued by`, `ausgestellt von`, `4c.`.
  /(?<= by| durch|t von| behalf of| property of|\b4c\.?) /,
  // The end of a department: `Zertifizierungsstelle der`, `Board of Regents of`.
  /(?<=stelle|abteilung|bereich|ausschuss) de[rs] |(?<=Regents|Trustees|Senate) of /,
  // The start of another column that OCR joined to the line.
  / (?=(?:Seite|Page|Blatt|N[oO°]\.?) \d|Tel\b|(?:Nr|Az)\.|Dat(?:um|e):)/,
]);

function isKeyword(word: string, keywords: Keywords): boolean {
  return keywords.hasOnlyMatches(foldText(word));
}

function isNameWord(word: string): boolean {
  return (
    !LOWER_CASE_WORD_PATTERN.test(word) || isKeyword(word, NAME_CONNECTORS) || isLegalForm(word)
  );
}

/** OCR reads a logo beside the name as a single digit. */
function canEndName(word: string): boolean {
  return !isKeyword(word, NAME_CONNECTORS) && !/^\d$/.test(word);
}

function canStartName(word: string): boolean {
  const precedesName = [LEADING_WORDS, EMPLOYER_LABELS, ISSUER_LABELS].some((keywords) =>
    isKeyword(word, keywords),
  );
  return word === 'The' || (canEndName(word) && !precedesName);
}

function trimName(words: string[]): string {
  const startIndex = words.findIndex(canStartName);
  const endIndex = words.map(canEndName).lastIndexOf(true) + 1;
  return startIndex === -1 ? '' : trimNameEnd(words.slice(startIndex, endIndex).join(' '));
}

function extendsName(nameWords: string[], word: string): boolean {
  if (isCapitalised(word)) return !isKeyword(word, EMPLOYER_LABELS);
  if (word === '&' || word === 'e.' || isLegalForm(word)) return true;
  // German capitalises every noun, so `für` extends a name only after a word like `Institut`.
  return (
    isKeyword(word, NAME_CONNECTORS) &&
    nameWords.some((other) => other.endsWith('-') || hasInstitutionWord(foldText(other)))
  );
}

/** Returns each run of capitalised words. A single word counts only as the sentence's subject. */
function findNamesInSentence(words: string[]): string[] {
  const runs: string[][] = [[]];
  for (const word of words[0] === 'The' ? words.slice(1) : words) {
    const run = runs.at(-1) ?? [];
    if (extendsName(run, word)) run.push(word);
    else runs.push([]);
  }
  return runs.filter((run, index) => run.length > 1 || index === 0).map(trimName);
}

/** Logos often spell a name in lower case: `voltaris akademie`, `windkraft Rostock GmbH`. */
function isLowerCaseName(words: string[]): boolean {
  const foldedText = foldText(words.join(' '));
  const endsLikeName = [INSTITUTION_WORDS, BUSINESS_WORDS, LEGAL_FORMS].some((keywords) =>
    keywords.hasMatchAtEnd(foldedText),
  );
  const isShort = words.length <= MAX_LOWER_CASE_NAME_WORD_COUNT;
  return endsLikeName && (isShort || words.slice(1).every(isNameWord));
}

function isNameOnly(words: string[]): boolean {
  const [firstWord = ''] = words;
  const startWords = isCapitalised(firstWord) ? PHRASE_START_WORDS : NAME_CONNECTORS;
  if (startWords.hasMatchAtStart(foldText(firstWord))) return false;
  return words.length === 1 || words.every(isNameWord) || isLowerCaseName(words);
}

function isPlausibleName(name: string): boolean {
  const hasOwnWord = /[a-z]{3}/.test(LEGAL_FORMS.removeMatches(foldText(name)));
  return hasOwnWord && name.length <= MAX_NAME_LENGTH;
}

/** OCR joins a letterhead and the heading beside it: `Harland Foods PAYSLIP`. */
function removeHeading(segment: string): string {
  const [heading] = PAYSLIP.headings.findMatches(foldText(segment));
  if (!heading || heading.startIndex === 0) return segment;
  return segment.slice(0, heading.startIndex).replace(/ ?\S*$/, '');
}

/** Splits `text` at punctuation and returns each part that can be the name of an organisation. */
export function findOrganisationNames(text: string): OrganisationName[] {
  return text.split(SEGMENT_SEPARATOR_PATTERN).flatMap((segment, segmentIndex) => {
    const words = cleanFieldText(removeHeading(segment)).split(' ');
    const isWholeSegment = isNameOnly(words);
    const names = isWholeSegment ? [trimName(words)] : findNamesInSentence(words);
    return names
      .filter((name) => isPlausibleName(name) && !text.includes(`${name}:`))
      .map((name) => {
        // `cleanFieldText` can change the spelling, so that `text` does not contain `name`.
        const nameIndex = text.indexOf(text.includes(name) ? name : segment, text.indexOf(segment));
        return {
          name,
          textBefore: foldText(text.slice(0, nameIndex)),
          textAfter: foldText(text.slice(nameIndex + name.length)),
          isInSentence: !isWholeSegment || (isProse(text) && segmentIndex > 0),
        };
      });
  });
}
