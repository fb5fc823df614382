import type { Link, LinkPatch, Tier } from '@vault/domain';
import { callApi, createLink, createOwner, getSnapshot, type Owner } from '../api-owner';

/** The owner has a display name, so Link Editor does not ask for one. */
export async function createNamedOwner(tier: Tier): Promise<Owner> {
  const owner = await createOwner({ tier });
  await callApi(owner, 'PATCH', '/v1/profile', { displayName: 'Mara Beispiel' });
  return owner;
}

export function createFairLink(owner: Owner, fields: LinkPatch = {}): Promise<Link> {
  return createLink(owner, { label: 'Job Fair', fairName: 'Job Fair', isFair: true, ...fields });
}

export async function getNewestLink(owner: Owner): Promise<Link> {
  const [link] = (await getSnapshot(owner)).links;
  if (!link) throw new Error(`User ${owner.userId} has no link`);
  return link;
}
