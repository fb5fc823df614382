import {
  MAX_REDACTION_COUNT,
  type DocumentPatch,
  type Redaction,
  type VaultDocument,
} from './document';

type RedactionFields = Pick<VaultDocument, 'redactions' | 'redactedFileSha256'>;

function subtractBoxes(boxes: Redaction[], excludedBoxes: Redaction[]): Redaction[] {
  const names = ['pageIndex', 'left', 'top', 'width', 'height'] as const;
  return boxes.filter(
    (box) => !excludedBoxes.some((other) => names.every((name) => box[name] === other[name])),
  );
}

/** Dropping a box would uncover its text, so beyond the limit whole pages are covered instead. */
function limitBoxCount(boxes: Redaction[]): Redaction[] {
  if (boxes.length <= MAX_REDACTION_COUNT) return boxes;
  const pageIndexes = new Set(boxes.map(({ pageIndex }) => pageIndex));
  return [...pageIndexes].map((pageIndex) => ({ pageIndex, left: 0, top: 0, width: 1, height: 1 }));
}

/** Returns the redaction fields of `previous` after `patch`, or `null` if it has no `redactions`. */
export function resolveRedactions(
  previous: RedactionFields & Pick<VaultDocument, 'fileSha256'>,
  patch: DocumentPatch,
): RedactionFields | null {
  const { redactions, removedRedactions } = patch;
  if (!redactions) return null;
  const redactedFileSha256 = patch.redactedFileSha256 ?? previous.fileSha256;
  if (!removedRedactions || redactedFileSha256 !== previous.redactedFileSha256) {
    return { redactions, redactedFileSha256 };
  }

  const keptBoxes = subtractBoxes(previous.redactions, removedRedactions);
  const addedBoxes = subtractBoxes(redactions, keptBoxes);
  return { redactions: limitBoxCount([...keptBoxes, ...addedBoxes]), redactedFileSha256 };
}

/** Returns `redactedFileSha256` after the upload of `newFileSha256`. */
export function getRedactedFileSha256(
  { redactions, redactedFileSha256 }: RedactionFields,
  newFileSha256: string,
): string | null {
  // Boxes that were sent before any file belong to the first one.
  if (redactions.length > 0) return redactedFileSha256 ?? newFileSha256;
  // "No boxes on another file" must not withhold the new file.
  return redactedFileSha256 === newFileSha256 ? newFileSha256 : null;
}
