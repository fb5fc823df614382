import { timingSafeEqual } from 'node:crypto';
import { fastifyCookie } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../../../config';
import type { Keyring } from '../../../crypto/keyring';
import type { LinkRow } from '../../../database/tables/links';

const COOKIE_NAME = 'visitor';
const PREVIEW_KIND = 'preview';
const VISITOR_KIND = 'visitor';

type SignedLink = Pick<LinkRow, 'id' | 'pinHash'>;

export interface Visitor {
  /** `null` until the browser's first event. */
  number: number | null;
  hasPinGrant: boolean;
  isOwnerPreview: boolean;
}

const NEW_VISITOR: Visitor = { number: null, hasPinGrant: false, isOwnerPreview: false };

/** Returns `kind.value.signature`, followed by `.pinGrant` if `hasPinGrant` is set. */
function signValue(keyring: Keyring, link: SignedLink, claim: string[], hasPinGrant: boolean) {
  const parts = [...claim, keyring.computeHmac('visitorCookie', [link.id, ...claim])];
  if (hasPinGrant && link.pinHash) {
    // The grant covers `pinHash`, so it ends when the PIN changes.
    parts.push(keyring.computeHmac('visitorCookie', [link.pinHash.toString('hex'), ...claim]));
  }
  return parts.map((part) => part.toString('base64url')).join('.');
}

export function signVisitor(
  keyring: Keyring,
  link: SignedLink,
  { number, hasPinGrant }: { number: number; hasPinGrant: boolean },
): string {
  return signValue(keyring, link, [VISITOR_KIND, String(number)], hasPinGrant);
}

export function signOwnerPreview(keyring: Keyring, link: SignedLink, expiresAtMs: number): string {
  return signValue(keyring, link, [PREVIEW_KIND, String(expiresAtMs)], true);
}

/** A missing, modified, expired or foreign `signedValue` gives a new visitor without a grant. */
export function verifyVisitor(
  keyring: Keyring,
  link: SignedLink,
  signedValue: string | undefined,
  now: Date,
): Visitor {
  if (signedValue === undefined) return NEW_VISITOR;
  const [kind = '', value = '', signature = ''] = signedValue.split('.');
  const claim = [kind, value];
  if (!isEqual(`${kind}.${value}.${signature}`, signValue(keyring, link, claim, false))) {
    return NEW_VISITOR;
  }

  const hasPinGrant =
    link.pinHash !== null && isEqual(signedValue, signValue(keyring, link, claim, true));
  if (kind === VISITOR_KIND) return { number: Number(value), hasPinGrant, isOwnerPreview: false };
  if (Number(value) <= now.getTime()) return NEW_VISITOR;
  return { number: null, hasPinGrant, isOwnerPreview: true };
}

function isEqual(actual: string, expected: string): boolean {
  const [actualBytes, expectedBytes] = [Buffer.from(actual), Buffer.from(expected)];
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}

export function readVisitorCookie({ headers }: FastifyRequest): string | undefined {
  return fastifyCookie.parse(headers.cookie ?? '')[COOKIE_NAME];
}

/** A session cookie. `Lax` sends it when the link is opened again from an e-mail. */
export function setVisitorCookie(
  reply: FastifyReply,
  { PUBLIC_URL }: Config,
  linkPath: string,
  signedValue: string,
): void {
  const cookie = fastifyCookie.serialize(COOKIE_NAME, signedValue, {
    path: linkPath,
    httpOnly: true,
    sameSite: 'lax',
    secure: PUBLIC_URL.startsWith('https:'),
  });
  reply.header('set-cookie', cookie);
}
