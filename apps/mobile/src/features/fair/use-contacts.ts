import { useIsFocused } from '@react-navigation/native';
import { contactSchema, type Contact } from '@vault/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { useAccount } from '../../account/AccountContext';
import { createMutex } from '../../async/mutex';
import { readSetting, writeSetting } from '../../database/settings';
import { toFailure, type Failure } from '../../errors/app-error';
import { useAction } from '../../errors/use-action';
import { useAppSelector } from '../../store/store';
import { selectIsConnected } from '../../store/sync-selectors';
import { deleteContact, fetchContacts } from './contacts-api';

const POLL_INTERVAL_MS = 5000;
const contactsSchema = z.array(contactSchema);

interface ContactList {
  /** `null` until the phone has loaded the link's contacts once. */
  contacts: Contact[] | null;
  /** Why `contacts` can be outdated. */
  failure: Failure | null;
  removeContact: (contact: Contact) => Promise<void>;
  retryLoad: () => void;
}

/** Starts with the copy on the phone, and polls the API while the screen is focused and online. */
export function useContacts(linkId: string): ContactList {
  const { api, connection } = useAccount();
  const isConnected = useAppSelector(selectIsConnected);
  const isFocused = useIsFocused();
  const [contacts, setContacts] = useState<Contact[] | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  // Keeps a response that predates a deletion from restoring the deleted contact.
  const [runExclusively] = useState(createMutex);
  const setting = { name: `contacts:${linkId}`, schema: contactsSchema };

  async function storeContacts(latest: Contact[]): Promise<void> {
    await writeSetting(connection, setting, latest);
    setContacts(latest);
  }

  async function refreshContacts(cachedContacts: Contact[]): Promise<void> {
    try {
      setContacts(await readSetting(connection, setting));
      if (isConnected) await storeContacts(await fetchContacts(api, linkId, cachedContacts));
      setFailure(null);
    } catch (error) {
      setFailure(toFailure(error));
    }
  }

  function removeContact(contact: Contact): Promise<void> {
    return runExclusively(async () => {
      await deleteContact(api, contact);
      const storedContacts = (await readSetting(connection, setting)) ?? [];
      await storeContacts(storedContacts.filter(({ id }) => id !== contact.id));
    });
  }

  // The action skips a poll while the previous one is still running.
  const refreshAction = useAction((cachedContacts: Contact[]) =>
    runExclusively(() => refreshContacts(cachedContacts)),
  );
  // Bypasses the cache, because sending the form again updates a contact on any page.
  const reloadContacts = useEffectEvent(() => refreshAction.start([]));
  const pollContacts = useEffectEvent(() => refreshAction.start(contacts ?? []));
  useEffect(() => {
    if (!isFocused) return;
    reloadContacts();
    const timer = setInterval(() => pollContacts(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isConnected, isFocused]);

  function retryLoad(): void {
    setFailure(null);
    refreshAction.start([]);
  }

  return {
    contacts,
    failure: isConnected ? failure : { code: 'network' },
    removeContact,
    retryLoad,
  };
}
