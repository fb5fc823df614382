import { getChangedFields, type Link, type LinkPatch } from '@vault/domain';
import type { Account } from '../../../account/account';
import { saveMutation } from '../../../store/record-edits';
import { selectProfile } from '../../../store/selectors';
import type { RootState } from '../../../store/store';
import { selectLink, selectShareableGroups } from '../link-selectors';
import { createLink, updateLink } from '../links-api';
import { toLinkInput, type LinkFormValues } from './link-form';
import { mergeSelections, restrictSelection } from './selection';

export function saveDisplayName(account: Account, displayName: string): Promise<void> {
  const profile = selectProfile(account.store.getState());
  const body = getChangedFields(profile, { displayName });
  return saveMutation(account, { type: 'updateProfile', recordId: profile.id, body });
}

/** With `isRetry`, a failed save can have created the link already, with other values. */
export async function saveNewLink(
  account: Account,
  { linkId, isRetry }: { linkId: string; isRetry: boolean },
  values: LinkFormValues,
): Promise<Link> {
  const groups = selectShareableGroups(await getSyncedState(account));
  const input = toLinkInput({ ...values, ...restrictSelection(values, groups) });
  const link = await createLink(account, { ...input, id: linkId });
  return isRetry ? updateLink(account, linkId, input) : link;
}

/**
 * Sends only the fields in which `values` differs from one of `previousValues`: the form's initial
 * values and those of each failed save, which the server can have applied.
 */
export async function saveEditedLink(
  account: Account,
  link: Link,
  previousValues: LinkFormValues[],
  values: LinkFormValues,
): Promise<Link> {
  const state = await getSyncedState(account);
  const { documentIds, positionIds } = selectLink(state, link.id) ?? link;
  const savedSelection = { documentIds, positionIds };
  let mergedSelection = savedSelection;
  for (const previous of previousValues) {
    mergedSelection = mergeSelections(previous, values, mergedSelection);
  }
  const selection = restrictSelection(mergedSelection, selectShareableGroups(state));

  const input = toLinkInput({ ...values, ...selection });
  const patch: LinkPatch = {};
  for (const previous of previousValues) {
    Object.assign(patch, getChangedFields(toLinkInput({ ...previous, ...savedSelection }), input));
  }
  return updateLink(account, link.id, patch);
}

/** Syncs, because another phone can have changed the link or its documents in the meantime. */
async function getSyncedState(account: Account): Promise<RootState> {
  await account.sync.syncRecords();
  return account.store.getState();
}
