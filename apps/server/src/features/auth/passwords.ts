import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { ApiError } from '../../http/api-error';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

export function assertUncommonPassword(password: string): void {
  if (!COMMON_PASSWORDS.has(password.toLowerCase())) return;
  throw new ApiError('password_too_common', 'password is in the list of common passwords');
}

/** The library's defaults are argon2id with 19 MiB, 2 iterations and 1 lane. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password);
  // Takes as long as a verification, so the response time does not reveal which accounts exist.
  await hashPassword(password);
  return false;
}
