import { getChangedFields, type Link, type LinkPatch } from '@vault/domain';
import type { Account } from '../../../account/account';
import { saveMutation } from '../../../store/record-edits';
import { selectProfile } from '../../../store/selectors';
import type { RootState } from '../../../store/store';
import { selectLink, selectShareableGroups } from '../link-selectors';
import { createLink, updateLink } from '../links-api';
import { toLinkInput, type LinkFormValues } from './link-form';
import { mergeSelections, restrictSelection } from './selection';

export async function saveNewLink(
  account: Account,
  linkId: string,
  values: LinkFormValues,
): Promise<Link> {
  const state = await prepareSave(account, values);
  const selection = restrictSelection(values, selectShareableGroups(state));
  return createLink(account, { ...toLinkInput({ ...values, ...selection }), id: linkId });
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
  const state = await prepareSave(account, values);
  const { documentIds, positionIds } = selectLink(state, link.id) ?? link;
  const savedSelection = { documentIds, positionIds };
  const mergedSelection = previousValues.reduce(
    (selection, previous) => mergeSelections(previous, values, selection),
    savedSelection,
  );
  const selection = restrictSelection(mergedSelection, selectShareableGroups(state));

  const input = toLinkInput({ ...values, ...selection });
  const patch: LinkPatch = {};
  for (const previous of previousValues) {
    Object.assign(patch, getChangedFields(toLinkInput({ ...previous, ...savedSelection }), input));
  }
  return updateLink(account, link.id, patch);
}

/** Syncs, because another phone can have changed the link or its documents in the meantime. */
async function prepareSave(account: Account, { displayName }: LinkFormValues): Promise<RootState> {
  const profile = selectProfile(account.store.getState());
  if (profile.displayName === null) {
    await saveMutation(account, {
      type: 'updateProfile',
      recordId: profile.id,
      body: { displayName },
    });
  }
  await account.sync.syncRecords();
  return account.store.getState();
}
