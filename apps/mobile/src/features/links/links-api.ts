import {
  accessEventPageSchema,
  linkSchema,
  type AccessEventPage,
  type Link,
  type LinkInput,
  type LinkPatch,
} from '@vault/domain';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { Account } from '../../account/account';
import { parseResponse } from '../../api/http-client';
import { selectProfile } from '../../store/selectors';
import { selectLink } from './link-selectors';

/** When the server knows `input.id`, as after a lost response, it returns that link unchanged. */
export async function createLink(account: Account, input: LinkInput): Promise<Link> {
  await flushContents(account, input);
  return sendLinkRequest(account, { method: 'POST', url: '/v1/links', data: input });
}

export async function updateLink(account: Account, id: string, patch: LinkPatch): Promise<Link> {
  await flushContents(account, { ...selectLink(account.store.getState(), id), ...patch });
  return sendLinkRequest(account, { method: 'PATCH', url: `/v1/links/${id}`, data: patch });
}

/** Does not wait for the outbox, so that no other edit can delay the end of access. */
export function withdrawLink(account: Account, id: string): Promise<Link> {
  return sendLinkRequest(account, { method: 'POST', url: `/v1/links/${id}/withdraw`, data: {} });
}

export async function createPreviewUrl(api: AxiosInstance, id: string): Promise<string> {
  const response = await api.post(`/v1/links/${id}/preview`, {});
  return parseResponse(linkSchema.pick({ url: true }), response).url;
}

export async function fetchAccessEventPage(
  api: AxiosInstance,
  id: string,
  cursor: string | null,
): Promise<AccessEventPage> {
  const response = await api.get(`/v1/links/${id}/events`, { params: { cursor } });
  return parseResponse(accessEventPageSchema, response);
}

/** Keeps a link from overtaking a queued edit, such as `isPrivate` or a redaction. */
function flushContents(
  { store, sync }: Account,
  { documentIds = [], positionIds = [] }: Pick<LinkPatch, 'documentIds' | 'positionIds'>,
): Promise<void> {
  return sync.flushRecords([selectProfile(store.getState()).id, ...documentIds, ...positionIds]);
}

async function sendLinkRequest(account: Account, request: AxiosRequestConfig): Promise<Link> {
  try {
    const link = parseResponse(linkSchema, await account.api.request(request));
    await storeLink(account, link);
    return link;
  } finally {
    // Reveals the effect of a request whose response was lost. The engine retries a failed sync.
    account.sync.syncRecords().catch(() => undefined);
  }
}

/** Clears the ETag, because the stored snapshot is no longer one that the API sent. */
function storeLink({ commitChanges }: Account, link: Link): Promise<void> {
  return commitChanges(({ server }) => {
    if (!server) throw new Error(`Link ${link.id} was stored before the first snapshot`);
    const { snapshot } = server;
    const links = snapshot.links.some(({ id }) => id === link.id)
      ? snapshot.links.map((other) => (other.id === link.id ? link : other))
      : [link, ...snapshot.links];
    return { server: { snapshot: { ...snapshot, links }, etag: '' } };
  });
}
