import { createHash, randomBytes } from 'node:crypto';

/** Returns 192 random bits as 32 URL-safe characters. */
export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}

/** For random tokens only. A guessable value needs `Keyring.computeHmac`. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
