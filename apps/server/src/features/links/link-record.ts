import { getLinkState, type Link, type LinkState } from '@vault/domain';
import type { UserRow } from '../../database/tables/accounts';
import type { LinkRow } from '../../database/tables/links';
import type { Dependencies } from '../../dependencies';
import { decryptLinkToken } from './link-secrets';
import type { LinkWithContents } from './links.repository';

export function getLinkPath(token: string): string {
  return `/s/${token}`;
}

export function getLinkRowState(
  { withdrawnAt, expiresAt }: Pick<LinkRow, 'withdrawnAt' | 'expiresAt'>,
  now: Date,
): LinkState {
  return getLinkState({ state: withdrawnAt === null ? 'active' : 'withdrawn', expiresAt }, now);
}

export function toLinkRecord(
  { clock, config, keyring }: Dependencies,
  owner: UserRow,
  link: LinkWithContents,
): Link {
  const { tokenHash, encryptedToken, pinHash, ...fields } = link;
  return {
    ...fields,
    url: config.PUBLIC_URL + getLinkPath(decryptLinkToken(keyring, owner, link)),
    state: getLinkRowState(link, clock.getNow()),
    hasPin: pinHash !== null,
  };
}
