import { decryptValue, encryptValue } from '../../crypto/encryption';
import type { DataKeyOwner, Keyring } from '../../crypto/keyring';
import { generateToken, hashToken } from '../../crypto/tokens';
import type { LinkRow } from '../../database/tables/links';

/** Requests find a link by `tokenHash`. `encryptedToken` gives the owner's phones its URL. */
export function generateLinkToken(
  keyring: Keyring,
  owner: DataKeyOwner,
  linkId: string,
): Pick<LinkRow, 'tokenHash' | 'encryptedToken'> {
  const token = generateToken();
  return {
    tokenHash: hashToken(token),
    encryptedToken: encryptValue(keyring.unwrapDataKey(owner), linkId, Buffer.from(token)),
  };
}

export function decryptLinkToken(keyring: Keyring, owner: DataKeyOwner, link: LinkRow): string {
  return decryptValue(keyring.unwrapDataKey(owner), link.id, link.encryptedToken).toString();
}

/** Keyed, because no unkeyed hash protects 6 digits in a database dump. */
export function hashPin(keyring: Keyring, linkId: string, pin: string): Buffer {
  return keyring.computeHmac('pin', [linkId, pin]);
}
