import { LEGAL_FORMS } from '../keywords/organisations';
import { isInLetterhead, isLargeText, joinFoldedText, type TextLine } from '../layout/text-lines';
import { foldText } from '../text/fold-text';
import { joinAlternatives } from '../text/patterns';
import { getWords } from '../text/words';
import type { IssuerCandidate } from './issuer-candidates';

const MIN_LOGO_LENGTH = 3;
const HOST_NAME_PATTERN = joinAlternatives([
  // `www.hubwerk.de`, `info@hubwerk.de`
  /(?<=www ?\. ?|@)[a-z-]{4,}/,
  // `hubwerk.de/verify`
  /(?<![a-z-])[a-z-]{4,}(?=\.[a-z]{2,}\/)/,
]);

/** What a document shows of its issuer's brand, as folded letters without separators. */
interface Brand {
  logos: { line: TextLine; letters: string }[];
  hostName: string | undefined;
}

function getLetters(foldedText: string): string {
  return getWords(LEGAL_FORMS.removeMatches(foldedText)).join('');
}

export function findBrand(lines: readonly TextLine[]): Brand {
  return {
    logos: lines
      .filter((line) => isInLetterhead(line) && (line.index === 0 || isLargeText(line)))
      .map((line) => ({ line, letters: getLetters(line.foldedText) }))
      .filter(({ letters }) => letters.length >= MIN_LOGO_LENGTH),
    hostName: HOST_NAME_PATTERN.exec(joinFoldedText(lines))?.[0].replaceAll('-', ''),
  };
}

/** An issuer's name recurs in its logo and in its web or e-mail address. */
export function getRepetitionFeatures({ name, line }: IssuerCandidate, { logos, hostName }: Brand) {
  const letters = getLetters(foldText(name));
  return {
    extendsLogo: logos.some(
      (logo) =>
        logo.line !== line && name.length > logo.line.text.length && letters.includes(logo.letters),
    ),
    repeatsHostName: hostName !== undefined && letters.startsWith(hostName),
  };
}
