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
  const token = generateAlphanumericToken();
  return {
    tokenHash: hashToken(token),
    encryptedToken: encryptValue(keyring.unwrapDataKey(owner), linkId, Buffer.from(token)),
  };
}

/** Mail and chat apps drop a final `-` or `_` from a URL, or read `_` as formatting. */
function generateAlphanumericToken(): string {
  const token = generateToken();
  return /[-_]/.test(token) ? generateAlphanumericToken() : token;
}

export function decryptLinkToken(keyring: Keyring, owner: DataKeyOwner, link: LinkRow): string {
  return decryptValue(keyring.unwrapDataKey(owner), link.id, link.encryptedToken).toString();
}

/** Keyed, because no unkeyed hash protects 6 digits in a database dump. */
export function hashPin(keyring: Keyring, linkId: string, pin: string): Buffer {
  return keyring.computeHmac('pin', [linkId, pin]);
}
