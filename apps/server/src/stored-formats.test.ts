// The fixture is what version 1 wrote. Never regenerate it: a new format gets a new fixture.
import { createHash, randomUUID } from 'node:crypto';
import { cp, readFile } from 'node:fs/promises';
import type { SessionTokens } from '@vault/domain';
import pg from 'pg';
import { describe, expect, it } from 'vitest';
import { assertSuccess, getSnapshot, sendRequest } from '../test/factories';
import expected from '../test/fixtures/version-1/expected.json' with { type: 'json' };
import { createVisitor } from '../test/recipient/visitor';
import { getOutcome } from '../test/responses';
import { createTestServer } from '../test/test-server';

const FIXTURE_URL = new URL('../test/fixtures/version-1/', import.meta.url);
const email = 'mara@example.org';

const server = await createTestServer({
  environment: {
    MASTER_KEYS: Buffer.alloc(32, 'fixture master key').toString('base64'),
    SECRET_KEY: Buffer.alloc(32, 'fixture secret key').toString('base64'),
    PUBLIC_URL: 'https://vault.example',
  },
  async prepareData({ DATABASE_URL, STORAGE_DIRECTORY }) {
    await cp(new URL('files', FIXTURE_URL), STORAGE_DIRECTORY, { recursive: true });
    const pool = new pg.Pool({ connectionString: DATABASE_URL });
    await pool.query(await readFile(new URL('database.sql', FIXTURE_URL), 'utf8'));
    await pool.end();
  },
});
const credentials = { email, password: 'turbine ladder sunrise' };
const session = assertSuccess(
  await server.app.inject().post('/v1/auth/sessions').body(credentials),
);
const owner = { server, email, ...session.json<SessionTokens>() };

describe('the database of version 1', () => {
  it('has all records', async () => {
    expect(await getSnapshot(owner)).toMatchObject(expected.snapshot);
  });

  it('has the changed period of a certificate type', async () => {
    expect((await getSnapshot(owner)).certTypes).toContainEqual(
      expect.objectContaining({ code: 'crane', validityMonths: 24 }),
    );
  });

  it.each(['events', 'contacts'] as const)('has the %s of a link', async (name) => {
    const response = await sendRequest(owner, 'GET', `/v1/links/${expected.fairLinkId}/${name}`);

    expect(response.json()).toMatchObject(expected[name]);
  });

  it('keeps a phone signed in', async () => {
    const body = { refreshToken: expected.refreshToken, requestId: randomUUID() };

    expect(getOutcome(await server.app.inject().post('/v1/auth/refresh').body(body))).toBe('200');
  });
});

describe('the encrypted files of version 1', () => {
  it('give the owner the original', async () => {
    const { rawPayload } = await sendRequest(
      owner,
      'GET',
      `/v1/documents/${expected.documentId}/file`,
    );

    expect(createHash('sha256').update(rawPayload).digest('hex')).toBe(expected.fileSha256);
  });

  it('give a recipient with the PIN a watermarked copy', async () => {
    const visitor = createVisitor(server, { url: expected.pinLinkUrl });
    await visitor.postForm('/pin', { pin: '048291' });

    expect(await visitor.readPdfTexts(`/documents/${expected.documentId}/download`)).toEqual([
      expect.stringMatching(/Forklift licence.*Shared with Nordwerk/s),
    ]);
  });
});
