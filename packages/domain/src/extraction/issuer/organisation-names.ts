import {
  BUSINESS_WORDS,
  EMPLOYER_LABELS,
  FALSE_INSTITUTION_WORDS,
  INSTITUTION_WORDS,
  ISSUER_LABELS,
  LEADING_WORDS,
  LEGAL_FORMS,
  NAME_CONNECTORS,
  NAMED_INSTITUTIONS,
  PHRASE_START_WORDS,
} from '../keywords/organisations';
import { foldText } from '../text/fold-text';
import type { Keywords } from '../text/keywords';
import { cleanFieldText, isCapitalised } from '../text/words';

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
/** A line with this many lower-case words is part of a sentence. */
const MIN_PROSE_WORD_COUNT = 3;

/** Rejects the word `limited` and the country code `GBR`. */
const LEGAL_FORM_CASE_PATTERN = /^(?!GBR$).*(?:[A-Z]|plc|gmbh)/;
const SEGMENT_SEPARATOR =
  / [-+*/»«=~.] | ?[|·•*] ?|(?<= by| durch|t von| behalf of|\b4c\.?) |[:;] | (?=(?:Seite|Page|Blatt) \d|Tel\b|Dat(?:um|e):)|,(?! (?:Inc|LLC|Ltd)) | \(|(?<=[a-z]{5}|[A-Z]{3})\. /;

function isKeyword(word: string, keywords: Keywords): boolean {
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
    ({ endIndex }, index) => (matches[index + 1]?.startIndex ?? Infinity) > endIndex + 25,
  );
  return lastAdjacentMatch?.endIndex ?? -1;
}

function cutAfterLegalForm(text: string): string {
  const endIndex = findLegalFormEnd(text);
  if (endIndex === -1) return text.replace(/(?<=[a-z]{4})\.$/, '');
  const name = text.slice(0, endIndex);
  return text[endIndex] === '.' && /(?:\. ?\w|Inc|Co|Corp)$/.test(name) ? `${name}.` : name;
}

function isNameWord(word: string): boolean {
  return (
    isCapitalised(word) ||
    !/^[a-zäöü]{2,}[.,]?$/.test(word) ||
    isKeyword(word, NAME_CONNECTORS) ||
    word === 'plc'
  );
}

function trimName(words: string[]): string {
  const isEdgeWord = (word: string) => word === 'The' || !isKeyword(word, NAME_CONNECTORS);
  const isLabel = (word: string) =>
    [LEADING_WORDS, EMPLOYER_LABELS, ISSUER_LABELS].some((labels) => isKeyword(word, labels));
  const startIndex = words.findIndex((word) => isEdgeWord(word) && !isLabel(word));
  const endIndex = words.map(isEdgeWord).lastIndexOf(true) + 1;
  return startIndex === -1 ? '' : cutAfterLegalForm(words.slice(startIndex, endIndex).join(' '));
}

/** Returns the capitalised words around the first word that marks an organisation. */
function findNameInSentence(words: string[]): string {
  const anchorIndex = words.findIndex(
    (word) =>
      (isCapitalised(word) && hasInstitutionWord(foldText(word))) ||
      findLegalFormEnd(`Name ${word}`) !== -1,
  );
  if (anchorIndex === -1) return '';
  const extendsName = (word: string, index: number) =>
    (isCapitalised(word) && !isKeyword(word, EMPLOYER_LABELS)) ||
    word === '&' ||
    (word === 'und' && words[index - 1]?.endsWith('-') === true);
  const startIndex = words.slice(0, anchorIndex).map(extendsName).lastIndexOf(false) + 1;
  const endIndex = words.findIndex(
    (word, index) => index > anchorIndex && (!isNameWord(word) || /^\d/.test(word)),
  );
  return trimName(words.slice(startIndex, endIndex === -1 ? undefined : endIndex));
}

/** Logos often spell a name in lower case. */
function isLowerCaseName(words: string[]): boolean {
  const foldedText = foldText(words.join(' '));
  const hasMarker = [INSTITUTION_WORDS, BUSINESS_WORDS, LEGAL_FORMS].some((keywords) =>
    keywords.hasMatchAtEnd(foldedText),
  );
  return words.length <= 3 && hasMarker && words.slice(0, -1).every((word) => word.length > 3);
}

function isNameOnly(words: string[]): boolean {
  const [firstWord = ''] = words;
  const startsPhrase = isKeyword(
    firstWord,
    isCapitalised(firstWord) ? PHRASE_START_WORDS : NAME_CONNECTORS,
  );
  if (words.length > MAX_NAME_WORD_COUNT || startsPhrase) return false;
  return words.every(isNameWord) || isLowerCaseName(words);
}

/** Splits `text` at punctuation and returns each part that can be the name of an organisation. */
export function findOrganisationNames(text: string): OrganisationName[] {
  const isProse = (text.match(/ [a-zäöü]{2,}(?= )/g)?.length ?? 0) >= MIN_PROSE_WORD_COUNT;
  return text.split(SEGMENT_SEPARATOR).flatMap((segment, segmentIndex) => {
    const words = cleanFieldText(segment).split(' ');
    const isWholeSegment = isNameOnly(words);
    const name = isWholeSegment ? trimName(words) : findNameInSentence(words);
    const hasOwnWord = /[a-z]{3}/.test(LEGAL_FORMS.removeMatches(foldText(name)));
    if (!hasOwnWord || name.length > MAX_NAME_LENGTH || text.includes(`${name}:`)) return [];
    const nameIndex = text.indexOf(text.includes(name) ? name : segment, text.indexOf(segment));
    return {
      name,
      textBefore: foldText(text.slice(0, nameIndex)),
      textAfter: foldText(text.slice(nameIndex + name.length)),
      isInSentence: !isWholeSegment || (isProse && segmentIndex > 0),
    };
  });
}
