import {
  BUSINESS_WORDS,
  EMPLOYER_LABELS,
  INSTITUTION_WORDS,
  ISSUER_LABELS,
  LEADING_WORDS,
  LEGAL_FORMS,
  NAME_CONNECTORS,
  PHRASE_START_WORDS,
} from '../keywords/organisations';
import { PAYSLIP } from '../keywords/private-categories';
import { foldText } from '../text/fold-text';
import { cleanFieldText, isCapitalised, isProse } from '../text/words';
import { cutAfterLegalForm, hasInstitutionWord, isKeyword, isLegalForm } from './name-markers';

export interface OrganisationName {
  name: string;
  /** The folded text of the line up to the name. */
  textBefore: string;
  /** The folded text of the line after the name. */
  textAfter: string;
  isInSentence: boolean;
}

const MAX_NAME_WORD_COUNT = 10;
const MAX_NAME_LENGTH = 100;

const SEGMENT_SEPARATORS = [
  // OCR reads a centred dot as any of these.
  / [-+/»«=~.] | ?[|·•*] ?/,
  /[:;] | \(/,
  // A comma, except before a legal form and in `Amt für Soziales, Jugend und Familie`.
  /(?<! (?:f[üui]+r|of|for) \S{1,30}(?=, \S+ (?:und|and|&) )),(?! (?:Inc|LLC|Ltd)) /,
  // A full stop, unless it ends an abbreviation.
  /(?<=[a-z]{5}|[A-Z]{3})\. /,
  // The end of a label that has no colon: `issued by`, `ausgestellt von`.
  /(?<= by| durch|t von| behalf of|\b4c\.?) /,
  // The end of a department: `Zertifizierungsstelle der`.
  /(?<=stelle|bteilung|bereich) de[rs] /,
  // The start of another column that OCR joined to the line.
  / (?=(?:Seite|Page|Blatt|N[oO°]\.?) \d|Tel\b|(?:Nr|Az)\.|Dat(?:um|e):)/,
];
const SEGMENT_SEPARATOR = new RegExp(SEGMENT_SEPARATORS.map(({ source }) => source).join('|'));

function isNameWord(word: string): boolean {
  return (
    isCapitalised(word) ||
    !/^[a-zäöü]{2,}[.,]?$/.test(word) ||
    isKeyword(word, NAME_CONNECTORS) ||
    word === 'plc'
  );
}

function trimName(words: string[]): string {
  // OCR reads a logo beside the name as a single digit.
  const isEdgeWord = (word: string) =>
    word === 'The' || !(isKeyword(word, NAME_CONNECTORS) || /^\d$/.test(word));
  const isLabel = (word: string) =>
    [LEADING_WORDS, EMPLOYER_LABELS, ISSUER_LABELS].some((labels) => isKeyword(word, labels));
  const startIndex = words.findIndex((word) => isEdgeWord(word) && !isLabel(word));
  const endIndex = words.map(isEdgeWord).lastIndexOf(true) + 1;
  return startIndex === -1 ? '' : cutAfterLegalForm(words.slice(startIndex, endIndex).join(' '));
}

/** German capitalises every noun, so a connector extends a name only after a word like `Institut`. */
function extendsName(nameWords: string[], word: string): boolean {
  if (isCapitalised(word)) return !isKeyword(word, EMPLOYER_LABELS);
  if (!isKeyword(word, NAME_CONNECTORS)) return /^(?:&|e\.)$/.test(word) || isLegalForm(word);
  return nameWords.some((other) => other.endsWith('-') || hasInstitutionWord(foldText(other)));
}

/** Returns each run of at least two capitalised words. */
function findNamesInSentence(words: string[]): string[] {
  const runs: string[][] = [[]];
  for (const word of words[0] === 'The' ? words.slice(1) : words) {
    const run = runs.at(-1) ?? [];
    if (extendsName(run, word)) run.push(word);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1).map(trimName);
}

/** Logos often spell a name in lower case. */
function isLowerCaseName(words: string[]): boolean {
  const foldedText = foldText(words.join(' '));
  const hasMarker = [INSTITUTION_WORDS, BUSINESS_WORDS, LEGAL_FORMS].some((keywords) =>
    keywords.hasMatchAtEnd(foldedText),
  );
  const lowerCaseWords = words.slice(0, -1).filter((word) => !isNameWord(word));
  const isShort = words.length <= 3 || words.slice(1).every(isNameWord);
  return hasMarker && isShort && lowerCaseWords.every((word) => word.length > 3);
}

function isNameOnly(words: string[]): boolean {
  const [firstWord = ''] = words;
  const startWords = isCapitalised(firstWord) ? PHRASE_START_WORDS : NAME_CONNECTORS;
  const startsPhrase = startWords.hasMatchAtStart(foldText(firstWord));
  if (words.length > MAX_NAME_WORD_COUNT || startsPhrase) return false;
  return words.every(isNameWord) || isLowerCaseName(words);
}

function isPlausibleName(name: string): boolean {
  const hasOwnWord = /[a-z]{3}/.test(LEGAL_FORMS.removeMatches(foldText(name)));
  return hasOwnWord && name.length <= MAX_NAME_LENGTH;
}

/** OCR joins a letterhead and the heading beside it: `Harland Foods PAYSLIP`. */
function removeHeading(segment: string): string {
  const [heading] = PAYSLIP.headings.findMatches(foldText(segment));
  return heading && heading.startIndex > 0
    ? segment.slice(0, heading.startIndex).replace(/\S*$/, '').trim()
    : segment;
}

/** Splits `text` at punctuation and returns each part that can be the name of an organisation. */
export function findOrganisationNames(text: string): OrganisationName[] {
  return text.split(SEGMENT_SEPARATOR).flatMap((segment, segmentIndex) => {
    const words = cleanFieldText(removeHeading(segment)).split(' ');
    const isWholeSegment = isNameOnly(words);
    const names = isWholeSegment ? [trimName(words)] : findNamesInSentence(words);
    return names
      .filter((name) => isPlausibleName(name) && !text.includes(`${name}:`))
      .map((name) => {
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
