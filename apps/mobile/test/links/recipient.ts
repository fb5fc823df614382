import type { ContactInput, Link } from '@vault/domain';

export interface Recipient {
  /** `path` is relative to the link's URL. */
  requestPath: (path: string) => Promise<Response>;
  readPage: (path?: string) => Promise<string>;
  /** Resolves to the status code. */
  submitForm: (path: string, fields: Record<string, string>) => Promise<number>;
}

/** One browser, which keeps its visitor cookie between requests. */
export function createRecipient({ url }: Link): Recipient {
  let cookie = '';

  async function sendRequest(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = { cookie, 'content-type': 'application/x-www-form-urlencoded' };
    const response = await fetch(url + path, { ...init, headers, redirect: 'manual' });
    cookie = response.headers.get('set-cookie')?.split(';')[0] ?? cookie;
    return response;
  }

  return {
    requestPath: sendRequest,
    readPage: async (path = '') => (await sendRequest(path)).text(),
    async submitForm(path, fields) {
      const body = new URLSearchParams(fields).toString();
      return (await sendRequest(path, { method: 'POST', body })).status;
    },
  };
}

/** Sends the contact form of a fair link from a new browser. */
export async function submitContact(
  link: Link,
  fields: Partial<Record<keyof ContactInput, string>> = {},
): Promise<void> {
  const recipient = createRecipient(link);
  await recipient.readPage();
  const contact = { company: 'Nordwerk', name: 'Jane Doe', email: 'jane@example.com', ...fields };
  const statusCode = await recipient.submitForm('/contacts', contact);
  if (statusCode !== 303) throw new Error(`The contact form returned statusCode ${statusCode}`);
}

/** Their addresses are visitor0@example.com, visitor1@example.com and so on. */
export async function submitContacts(link: Link, contactCount: number): Promise<void> {
  for (let index = 0; index < contactCount; index += 1) {
    await submitContact(link, { email: `visitor${index}@example.com` });
  }
}

export function downloadAsRecipient(link: Link, documentId: string): Promise<Response> {
  return createRecipient(link).requestPath(`/documents/${documentId}/download`);
}
