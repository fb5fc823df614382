import type { LightMyRequestResponse } from 'fastify';
import { expect, it } from 'vitest';
import { createEmail, sendRequest } from '../../test/factories';
import { shareDocument } from '../../test/recipient/share';
import { CONTACT_FORM, createVisitor } from '../../test/recipient/visitor';
import { setRateLimitCount } from '../../test/stored-data';
import { createTestServer } from '../../test/test-server';
import { getClientNetwork } from './client-network';

const server = await createTestServer({ environment: { TRUSTED_PROXIES: '127.0.0.1' } });
const { owner, link } = await shareDocument(server, { isFair: true });

type SendFrom = (address: string) => Promise<LightMyRequestResponse>;

function createJsonSender(url: string, body: object): SendFrom {
  return (address) => sendRequest(owner, 'POST', url, body, { 'x-forwarded-for': address });
}

function sendContactForm(address: string): Promise<LightMyRequestResponse> {
  return createVisitor(server, link, { 'x-forwarded-for': address }).postForm(
    '/contacts',
    CONTACT_FORM,
  );
}

it.each<[string, number, SendFrom]>([
  ['codesPerIp', 200, createJsonSender('/v1/auth/codes', { email: createEmail() })],
  [
    'signInsPerIp',
    400,
    createJsonSender('/v1/auth/sessions', { email: owner.email, code: '123456' }),
  ],
  ['contactsPerClient', 120, sendContactForm],
])('applies %s after %i requests to one /64', async (limitName, maxCount, sendFrom) => {
  await sendFrom('2001:db8:0:1::1');
  await setRateLimitCount(server, limitName, maxCount);

  expect((await sendFrom('2001:db8:0:1::2')).statusCode).toBe(429);
  expect((await sendFrom('2001:db8:0:2::1')).statusCode).not.toBe(429);
});

it.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:0DB8:0001:0002::ffff', '2001:db8:1:2::/64'],
  ['2001:db8::1', '2001:db8::/64'],
  ['not an address', 'unknown'],
])('maps %s to %s', (ip, expected) => {
  expect(getClientNetwork({ ip })).toBe(expected);
});
