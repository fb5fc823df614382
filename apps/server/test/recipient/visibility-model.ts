import type { LinkState } from '@vault/domain';
import fc from 'fast-check';

// The visibility rule, written without any of the server's code.

export interface ModelDocument {
  id: string;
  text: string;
  positionId: string | null;
  isSelected: boolean;
  isPrivate: boolean;
  isDeleted: boolean;
}

export interface LinkModel {
  state: LinkState;
  includeNewDocuments: boolean;
  linkedPositionIds: Set<string>;
  documents: ModelDocument[];
}

const FREQUENT_EDIT_TYPES = [
  'select',
  'deselect',
  'move',
  'makeShareable',
  'replace',
  'extend',
] as const;
/** These hide documents from many of the later edits, so they are drawn less often. */
const RARE_EDIT_TYPES = ['makePrivate', 'makePayslip', 'delete', 'expire', 'withdraw'] as const;

export interface Edit {
  type: (typeof FREQUENT_EDIT_TYPES)[number] | (typeof RARE_EDIT_TYPES)[number];
  document: ModelDocument;
  /** For `move`. */
  positionId: string | null;
  /** For `replace`. */
  text: string;
}

export const editArbitrary = fc.noBias(
  fc.record({
    type: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...FREQUENT_EDIT_TYPES) },
      { weight: 1, arbitrary: fc.constantFrom(...RARE_EDIT_TYPES) },
    ),
    documentIndex: fc.nat(2),
    positionIndex: fc.nat(2),
  }),
);

export function listVisibleDocuments({ state, documents }: LinkModel): ModelDocument[] {
  return state === 'active' ? documents.filter(({ isSelected }) => isSelected) : [];
}

export function applyEdit(model: LinkModel, { type, document, positionId, text }: Edit): void {
  if (type === 'delete') Object.assign(document, { isDeleted: true, isSelected: false });
  if (model.state === 'withdrawn') return;

  if (type === 'select' && !document.isPrivate) setSelected(model, document, true);
  if (type === 'deselect') setSelected(model, document, false);
  if (type === 'move') moveDocument(model, document, positionId);
  if (type === 'makePrivate' || type === 'makePayslip') {
    Object.assign(document, { isPrivate: true, isSelected: false });
  }
  if (type === 'makeShareable') document.isPrivate = false;
  if (type === 'replace') document.text = text;
  if (type === 'expire') model.state = 'expired';
  if (type === 'extend') model.state = 'active';
  if (type === 'withdraw') model.state = 'withdrawn';
}

/** Saving a link adds the positions of its selected documents to it. */
function setSelected(model: LinkModel, document: ModelDocument, isSelected: boolean): void {
  document.isSelected = isSelected;
  for (const { positionId } of model.documents.filter((other) => other.isSelected)) {
    if (positionId !== null) model.linkedPositionIds.add(positionId);
  }
}

function moveDocument(model: LinkModel, document: ModelDocument, positionId: string | null): void {
  if (positionId === document.positionId) return;
  document.positionId = positionId;
  const isLinkedPosition = positionId !== null && model.linkedPositionIds.has(positionId);
  if (isLinkedPosition && model.includeNewDocuments && !document.isPrivate) {
    document.isSelected = true;
  }
}
