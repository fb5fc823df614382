import type { AccessEventPage, ContactPage, Link, LinkPatch } from '@vault/domain';
import {
  assertSuccess,
  createDocument,
  createLink,
  createProUser,
  sendRequest,
  type Owner,
} from '../factories';
import type { TestServer } from '../test-server';
import { createVisitor } from './visitor';

export type Share = Awaited<ReturnType<typeof shareDocument>>;

/** A Pro account with one document in one link, and a visitor who has not opened it yet. */
export async function shareDocument(
  server: TestServer,
  linkFields: LinkPatch = {},
  documentFields: Parameters<typeof createDocument>[1] = {},
) {
  const owner = await createProUser(server);
  const document = await createDocument(owner, documentFields);
  const link = await createLink(owner, { documentIds: [document.id], ...linkFields });
  const viewPath = `/documents/${document.id}`;
  return {
    owner,
    document,
    link,
    visitor: createVisitor(server, link),
    viewPath,
    downloadPath: `${viewPath}/download`,
    imagePath: `${viewPath}/pages/1`,
    mergePath: '/download',
  };
}

export async function updateLink(owner: Owner, link: Link, patch: LinkPatch): Promise<void> {
  assertSuccess(await sendRequest(owner, 'PATCH', `/v1/links/${link.id}`, patch));
}

export async function withdrawLink(owner: Owner, link: Link): Promise<void> {
  assertSuccess(await sendRequest(owner, 'POST', `/v1/links/${link.id}/withdraw`));
}

export async function getEvents(owner: Owner, link: Link, query = ''): Promise<AccessEventPage> {
  return assertSuccess(
    await sendRequest(owner, 'GET', `/v1/links/${link.id}/events${query}`),
  ).json();
}

export async function getContacts(owner: Owner, link: Link, query = ''): Promise<ContactPage> {
  return assertSuccess(
    await sendRequest(owner, 'GET', `/v1/links/${link.id}/contacts${query}`),
  ).json();
}
