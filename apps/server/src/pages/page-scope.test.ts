import { describe, expect, it } from 'vitest';
import { getPageText } from '../../test/recipient/visitor';
import { createTestServer } from '../../test/test-server';

const server = await createTestServer();

function postForm(payload: string, headers: Record<string, string> = {}) {
  return server.app.inject({
    method: 'POST',
    url: '/s/unknown/pin',
    payload,
    headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
  });
}

describe('a page route', () => {
  it.each([
    ['cross-site', 403],
    ['same-site', 403],
    ['same-origin', 404],
  ])('answers a %s post to an unknown link with %i', async (site, statusCode) => {
    expect((await postForm('pin=1234', { 'sec-fetch-site': site })).statusCode).toBe(statusCode);
  });

  it('refuses an oversized form with a page', async () => {
    const response = await postForm(`pin=${'1'.repeat(70_000)}`);

    expect(response.statusCode).toBe(413);
    expect(getPageText(response)).toContain('This request could not be accepted');
  });

  it('allows no script, frame or other origin', async () => {
    const { headers } = await server.app.inject('/s/unknown');

    expect(String(headers['content-security-policy']).replace(/sha256-[^']+/, 'HASH')).toBe(
      "default-src 'none'; style-src 'HASH'; img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    );
  });
});
