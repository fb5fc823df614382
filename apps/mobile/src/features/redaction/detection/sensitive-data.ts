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

export type SensitiveKind = SensitiveRegion['kind'];
export type HidingOptions = Pick<Link, 'hideAge' | 'hideGender'>;
export type RedactedFile = Pick<VaultDocument, 'fileSha256' | 'redactedFileSha256' | 'redactions'>;

export interface DetectionOptions {
  referenceDate: CalendarDate;
  birthDate: CalendarDate | null;
}

export interface Detection {
  regions: SensitiveRegion[];
  /** A page without recognised text can still show a birth date, for example in handwriting. */
  isEveryPageRecognized: boolean;
}

interface FileCheck {
  uncoveredRegions: SensitiveRegion[];
  isUnchecked: boolean;
}

/** `pages` is `null` for a file whose text has not been recognised. */
export function detectSensitiveData(
  pages: RecognizedPage[] | null,
  options: DetectionOptions,
): Detection {
  return {
    regions: findSensitiveRegions(pages ?? [], options),
    isEveryPageRecognized: pages?.every(({ lines }) => lines.length > 0) ?? false,
  };
}

export function findUncoveredRegions(
  regions: SensitiveRegion[],
  redactions: Redaction[],
): SensitiveRegion[] {
  return regions.filter(({ redaction }) => !isCovered(redaction, redactions));
}

export function coverRegions(redactions: Redaction[], regions: SensitiveRegion[]): Redaction[] {
  const boxes = regions.map(({ redaction }) => redaction);
  return addRedactions(redactions, boxes);
}

export function listKinds(regions: SensitiveRegion[]): SensitiveKind[] {
  return SENSITIVE_KINDS.filter((kind) => regions.some((region) => region.kind === kind));
}

/** Returns what `file` reveals in a link with these options. */
export function checkFile(
  file: RedactedFile,
  { regions, isEveryPageRecognized }: Detection,
  { hideAge, hideGender }: HidingOptions,
): FileCheck {
  // Adding a box would also confirm the previous file's boxes, which only the editor may do.
  if (hasOutdatedRedactions(file)) return { uncoveredRegions: [], isUnchecked: true };

  const hiddenRegions = regions.filter(({ kind }) => (kind === 'birthDate' ? hideAge : hideGender));
  return {
    uncoveredRegions: findUncoveredRegions(hiddenRegions, file.redactions),
    isUnchecked: !isEveryPageRecognized && file.redactedFileSha256 === null,
  };
}
