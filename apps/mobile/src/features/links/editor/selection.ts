import type { LinkFields } from '@vault/domain';
import type { DocumentGroup } from '../link-selectors';

export type Selection = Pick<LinkFields, 'documentIds' | 'positionIds'>;

/** Returns the selection of every position and document in `groups`. */
export function getFullSelection(groups: DocumentGroup[]): Selection {
  return {
    documentIds: groups.flatMap(({ documents }) => documents.map(({ id }) => id)),
    positionIds: groups.flatMap(({ position }) => position?.id ?? []),
  };
}

/** Sorts the ids as the API does, so that equal selections are equal arrays. */
export function addSelection(selection: Selection, added: Selection): Selection {
  return {
    documentIds: [...new Set([...selection.documentIds, ...added.documentIds])].sort(),
    positionIds: [...new Set([...selection.positionIds, ...added.positionIds])].sort(),
  };
}

export function subtractSelection(selection: Selection, removed: Selection): Selection {
  const removedIds = new Set([...removed.documentIds, ...removed.positionIds]);
  return {
    documentIds: selection.documentIds.filter((id) => !removedIds.has(id)),
    positionIds: selection.positionIds.filter((id) => !removedIds.has(id)),
  };
}

export function isSelectionEmpty({ documentIds, positionIds }: Selection): boolean {
  return documentIds.length === 0 && positionIds.length === 0;
}

/** Drops what `groups` lacks: deleted positions, and deleted or private documents. */
export function restrictSelection(selection: Selection, groups: DocumentGroup[]): Selection {
  const unavailable = subtractSelection(selection, getFullSelection(groups));
  return subtractSelection(selection, unavailable);
}

/** Applies the changes from `initial` to `edited` to `current`, which keeps concurrent changes. */
export function mergeSelections(
  initial: Selection,
  edited: Selection,
  current: Selection,
): Selection {
  const added = subtractSelection(edited, initial);
  const removed = subtractSelection(initial, edited);
  return subtractSelection(addSelection(current, added), removed);
}
