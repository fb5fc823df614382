import { findTimelineGaps, type Link } from '@vault/domain';
import { expect, it } from 'vitest';
import { getSnapshot, signIn } from '../test/factories';
import { extractPageTexts } from '../test/pdf/read-pdf';
import { createTestServer } from '../test/test-server';
import { DEMO_CREDENTIALS, ensureDemoAccount, ensureDemoLink } from './demo-account';

const server = await createTestServer();

async function runDemoStart(): Promise<Link> {
  return ensureDemoLink(server.dependencies, await ensureDemoAccount(server.dependencies));
}

const firstLink = await runDemoStart();
const snapshot = await getSnapshot(await signIn(server, DEMO_CREDENTIALS.email));

it('accepts the printed credentials', async () => {
  const response = await server.app.inject().post('/v1/auth/sessions').body(DEMO_CREDENTIALS);

  expect(response.statusCode).toBe(200);
});

it('has a gap of 6 months', () => {
  expect(findTimelineGaps(snapshot.positions)).toMatchObject([{ monthCount: 6 }]);
});

it('has a certificate that expires in 40 days', () => {
  expect(snapshot.documents.map(({ validUntil }) => validUntil)).toContain('2027-02-16');
});

it('shares 6 watermarked pages', async () => {
  const response = await server.app.inject(`${firstLink.url}/download`);

  expect(await extractPageTexts(response.rawPayload)).toEqual(
    Array(6).fill(expect.stringContaining('Shared with Jane Doe')),
  );
});

it('gives the same link on the next start', async () => {
  expect((await runDemoStart()).url).toBe(firstLink.url);
});

it('gives a working link after the first has expired', async () => {
  server.clock.advanceBy({ days: 60 });

  const { url } = await runDemoStart();

  expect((await server.app.inject(url)).statusCode).toBe(200);
});
