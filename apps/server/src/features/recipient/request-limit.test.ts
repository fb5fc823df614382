import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();

async function getStatusCode(remoteAddress: string): Promise<number> {
  return (await server.app.inject({ url: '/s/unknown/path', remoteAddress })).statusCode;
}

it('refuses only the address that has sent 3000 requests in a minute', async () => {
  for (let index = 0; index < 3000; index++) await getStatusCode('203.0.113.7');

  expect(await getStatusCode('203.0.113.7')).toBe(429);
  expect(await getStatusCode('203.0.113.8')).toBe(404);
});
