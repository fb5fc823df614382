import type { Link } from '@vault/domain';
import { useRef, useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useAccount } from '../../../account/AccountContext';
import type { LinkFormValues } from './link-form';
import { saveDisplayName, saveEditedLink, saveNewLink } from './save-link';

/** Returns a function that saves the form, and that is safe to call again after a lost response. */
export function useSaveLink(editedLink: Link | undefined, initialValues: LinkFormValues) {
  const account = useAccount();
  // Every save sends the same id, so that repeating one cannot create a second link.
  const [newLinkId] = useState(() => generateUuid());
  const previousValuesRef = useRef([initialValues]);

  return async (values: LinkFormValues): Promise<Link> => {
    if (initialValues.displayName === '') await saveDisplayName(account, values.displayName);
    const previousValues = previousValuesRef.current;
    previousValuesRef.current = [...previousValues, values];
    if (editedLink) return saveEditedLink(account, editedLink, previousValues, values);
    return saveNewLink(account, { linkId: newLinkId, isRetry: previousValues.length > 1 }, values);
  };
}
