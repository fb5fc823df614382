import {
  MAX_REDACTION_COUNT,
  type Mutation,
  type Redaction,
  type VaultDocument,
} from '@vault/domain';
import { shallowEqual } from 'react-redux';
import type { AccountServices } from '../../store/local-store';
import { enqueueMutation } from '../../store/record-edits';
import { isFrameCovered } from './geometry';

export function isCovered(target: Redaction, redactions: Redaction[]): boolean {
  return redactions.some(
    (box) => box.pageIndex === target.pageIndex && isFrameCovered(target, box),
  );
}

export function hasRedaction(redactions: Redaction[], box: Redaction): boolean {
  return redactions.some((other) => shallowEqual(other, box));
}

/** Skips boxes that are covered already, and those beyond `MAX_REDACTION_COUNT`. */
export function addRedactions(redactions: Redaction[], boxes: Redaction[]): Redaction[] {
  const uncoveredBoxes = boxes.filter((box) => !isCovered(box, redactions));
  return [...redactions, ...uncoveredBoxes].slice(0, MAX_REDACTION_COUNT);
}

export function removeRedaction(redactions: Redaction[], box: Redaction): Redaction[] {
  return redactions.filter((other) => !shallowEqual(other, box));
}

interface RedactionEdit {
  document: VaultDocument;
  /** All boxes of the document's current file. */
  redactions: Redaction[];
}

function createRedactionMutation({ document, redactions }: RedactionEdit): Mutation {
  const body = {
    redactions,
    redactedFileSha256: document.fileSha256,
    // The server keeps every other box, including those that another phone has added meanwhile.
    removedRedactions: document.redactions.filter((box) => !hasRedaction(redactions, box)),
  };
  return { type: 'updateDocument', recordId: document.id, body };
}

/** Commits all `edits` together, so that a link or PDF cannot be created with only some of them. */
export function saveRedactions(
  { commitChanges, platform }: AccountServices,
  edits: RedactionEdit[],
): Promise<void> {
  const now = platform.clock.getNow();
  const mutations = edits.map(createRedactionMutation);
  return commitChanges((initialData) =>
    mutations.reduce((data, mutation) => enqueueMutation(data, mutation, now), initialData),
  );
}
