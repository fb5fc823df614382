import { contactPageSchema, type Contact, type ContactPage } from '@vault/domain';
import type { AxiosInstance } from 'axios';
import { assertStatus, parseResponse } from '../../api/http-client';
import { hasErrorCode } from '../../errors/app-error';

async function fetchContactPage(
  api: AxiosInstance,
  linkId: string,
  cursor: string | null,
): Promise<ContactPage> {
  const response = await api.get(`/v1/links/${linkId}/contacts`, { params: { cursor } });
  return parseResponse(contactPageSchema, response);
}

/**
 * Resolves to all contacts, newest first. Requests only the first page when that page and
 * `cachedContacts` together account for the API's `totalCount`.
 */
export async function fetchContacts(
  api: AxiosInstance,
  linkId: string,
  cachedContacts: Contact[],
): Promise<Contact[]> {
  let page = await fetchContactPage(api, linkId, null);
  const contacts = [...page.items];
  const fetchedIds = new Set(contacts.map(({ id }) => id));
  const olderContacts = cachedContacts.filter(({ id }) => !fetchedIds.has(id));
  if (contacts.length + olderContacts.length === page.totalCount) {
    return [...contacts, ...olderContacts];
  }

  while (page.nextCursor !== null) {
    page = await fetchContactPage(api, linkId, page.nextCursor);
    contacts.push(...page.items);
  }
  return contacts;
}

/** Also succeeds for a contact that is deleted already, as after a lost response. */
export async function deleteContact(api: AxiosInstance, { id, linkId }: Contact): Promise<void> {
  try {
    assertStatus(await api.delete(`/v1/links/${linkId}/contacts/${id}`), 204);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
