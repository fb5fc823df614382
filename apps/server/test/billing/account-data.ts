import type { Link } from '@vault/domain';
import type { LightMyRequestResponse } from 'fastify';
import { assertSuccess, createLink, type Owner } from '../factories';
import type { TestServer } from '../test-server';

export function postForm(
  server: TestServer,
  url: string,
  fields: Record<string, string>,
  headers: Record<string, string> = {},
): Promise<LightMyRequestResponse> {
  return server.app.inject({
    method: 'POST',
    url,
    headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
    body: new URLSearchParams(fields).toString(),
  });
}

/** Creates a fair link with one `open` event and the contact Jane Doe. */
export async function createVisitedFairLink(owner: Owner, documentIds: string[]): Promise<Link> {
  const link = await createLink(owner, { documentIds, isFair: true, fairName: 'Jobmesse' });
  assertSuccess(await owner.server.app.inject(link.url));
  const contact = { company: 'Acme', name: 'Jane Doe', email: 'jane@example.com' };
  await postForm(owner.server, `${link.url}/contacts`, contact);
  return link;
}
