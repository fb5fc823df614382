import {
  findSensitiveRegions,
  hasOutdatedRedactions,
  type CalendarDate,
  type Link,
  type RecognizedPage,
  type Redaction,
  type SensitiveRegion,
  type VaultDocument,
} from '@vault/domain';
import { addRedactions, isCovered } from '../redactions';

const SENSITIVE_KINDS = ['birthDate', 'gender'] as const;
/** A page number or a stamp is recognised even on a page whose text is not. */
const MIN_RECOGNIZED_CHARACTER_COUNT = 40;

export type SensitiveKind = SensitiveRegion['kind'];
export type HidingOptions = Pick<Link, 'hideAge' | 'hideGender'>;
export type RedactedFile = Pick<VaultDocument, 'fileSha256' | 'redactedFileSha256' | 'redactions'>;

export interface DetectionOptions {
  referenceDate: CalendarDate;
  birthDate: CalendarDate | null;
}

export interface Detection {
  regions: SensitiveRegion[];
  /** Any other page can still show a birth date, for example in handwriting. */
  recognizedPageIndexes: number[];
}

function isPageRecognized({ lines }: RecognizedPage): boolean {
  return lines.map(({ text }) => text).join('').length >= MIN_RECOGNIZED_CHARACTER_COUNT;
}

/** `pages` is empty for a file whose text has not been recognised yet. */
export function detectSensitiveData(pages: RecognizedPage[], options: DetectionOptions): Detection {
  return {
    regions: findSensitiveRegions(pages, options),
    recognizedPageIndexes: pages.flatMap((page, index) => (isPageRecognized(page) ? [index] : [])),
  };
}

/** Returns the indexes of the pages that neither text recognition nor the owner has read. */
export function listUncheckedPages(
  pageCount: number,
  { recognizedPageIndexes }: Detection,
  checkedPageIndexes: number[],
): number[] {
  const readPageIndexes = new Set([...recognizedPageIndexes, ...checkedPageIndexes]);
  return [...Array(pageCount).keys()].filter((pageIndex) => !readPageIndexes.has(pageIndex));
}

export function findUncoveredRegions(
  regions: SensitiveRegion[],
  redactions: Redaction[],
): SensitiveRegion[] {
  return regions.filter(({ redaction }) => !isCovered(redaction, redactions));
}

export function redactRegions(redactions: Redaction[], regions: SensitiveRegion[]): Redaction[] {
  const boxes = regions.map(({ redaction }) => redaction);
  return addRedactions(redactions, boxes);
}

/** Omits the kinds without a region. */
export function groupByKind(allRegions: SensitiveRegion[]) {
  return SENSITIVE_KINDS.map((kind) => ({
    kind,
    regions: allRegions.filter((region) => region.kind === kind),
  })).filter(({ regions }) => regions.length > 0);
}

/** Returns what `file` reveals in a link with these options. */
export function findExposedRegions(
  file: RedactedFile,
  { regions }: Detection,
  { hideAge, hideGender }: HidingOptions,
): SensitiveRegion[] {
  // Links withhold such a file, and adding a box would also confirm the previous file's boxes.
  if (hasOutdatedRedactions(file)) return [];

  const hiddenRegions = regions.filter(({ kind }) => (kind === 'birthDate' ? hideAge : hideGender));
  return findUncoveredRegions(hiddenRegions, file.redactions);
}
