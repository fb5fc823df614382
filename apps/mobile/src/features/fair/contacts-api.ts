import { contactPageSchema, type Contact, type ContactPage } from '@vault/domain';
import type { AxiosInstance } from 'axios';
import { assertStatus, parseResponse } from '../../api/http-client';
import { hasErrorCode } from '../../errors/app-error';

/** Resolves to the contacts of all pages, newest first. */
export async function fetchContacts(api: AxiosInstance, linkId: string): Promise<Contact[]> {
  const contacts: Contact[] = [];
  let cursor: string | null = null;
  do {
    const page: ContactPage = parseResponse(
      contactPageSchema,
      await api.get(`/v1/links/${linkId}/contacts`, { params: { cursor } }),
    );
    contacts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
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
