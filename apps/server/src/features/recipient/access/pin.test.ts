import { describe, expect, it } from 'vitest';
import { createLink, sendFakeReceipt, updateProfile } from '../../../../test/factories';
import { getEvents, shareDocument, updateLink } from '../../../../test/recipient/share';
import {
  createVisitor,
  getPageText,
  requestAllContent,
  type TestVisitor,
} from '../../../../test/recipient/visitor';
import { createTestServer } from '../../../../test/test-server';
import { createApp } from '../../../app';

const PIN = '048291';

const server = await createTestServer({ environment: { PUBLIC_URL: 'https://vault.example' } });

function submitPin(visitor: TestVisitor, pin: string) {
  return visitor.postForm('/pin', { pin });
}

function submitWrongPins(visitor: TestVisitor, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => submitPin(visitor, '000000')));
}

describe('before the PIN', () => {
  it('answers every route with a PIN page that is the same for all links', async () => {
    const { owner, document, visitor } = await shareDocument(server, { pin: PIN, isFair: true });
    await updateProfile(owner, { displayName: 'Mara Lindqvist' });

    const responses = await requestAllContent(visitor, document.id);

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 403, 403, 403, 403, 403]);
    expect([...new Set(responses.map(getPageText))]).toEqual([
      'Career Vault Enter the PIN This link is protected. The sender can give you its PIN. PIN Open documents The owner of this link can see opens, views and downloads.',
    ]);
  });

  it('does not reveal whether a document exists', async () => {
    const { visitor } = await shareDocument(server, { pin: PIN });

    expect((await visitor.sendRequest(`/documents/${crypto.randomUUID()}`)).statusCode).toBe(403);
  });
});

describe('the PIN form', () => {
  it.each([
    ['048291', 200],
    [' 048 291 ', 200],
    ['48291', 403],
    ['', 403],
  ])(
    'for the PIN 048291 and the input "%s", lets Download answer %i',
    async (input, statusCode) => {
      const { visitor, downloadPath } = await shareDocument(server, { pin: PIN });
      await submitPin(visitor, input);

      expect((await visitor.sendRequest(downloadPath)).statusCode).toBe(statusCode);
    },
  );

  it.each([
    ['000000', 'This PIN is not correct.'],
    ['12a', 'The PIN has 4 to 6 digits.'],
  ])('answers %s with "%s"', async (input, message) => {
    const { visitor } = await shareDocument(server, { pin: PIN });

    expect(getPageText(await submitPin(visitor, input))).toContain(message);
  });
});

describe('a PIN grant', () => {
  it("is a protected session cookie for the link's path", async () => {
    const { link, visitor } = await shareDocument(server, { pin: PIN });

    const { headers } = await submitPin(visitor, PIN);

    expect(String(headers['set-cookie']).split('; ').slice(1)).toEqual([
      `Path=${new URL(link.url).pathname}`,
      'HttpOnly',
      'Secure',
      'SameSite=Lax',
    ]);
  });

  it('does not open another link with the same PIN', async () => {
    const { owner, document, visitor, downloadPath } = await shareDocument(server, { pin: PIN });
    const otherLink = await createLink(owner, { documentIds: [document.id], pin: PIN });
    await submitPin(visitor, PIN);

    const response = await createVisitor(server, otherLink, visitor.headers).sendRequest(
      downloadPath,
    );

    expect(response.statusCode).toBe(403);
  });

  it('ends when the PIN changes', async () => {
    const { owner, link, visitor, downloadPath } = await shareDocument(server, { pin: PIN });
    await submitPin(visitor, PIN);
    await updateLink(owner, link, { pin: '777111' });

    expect((await visitor.sendRequest(downloadPath)).statusCode).toBe(403);
  });

  it('is not implied by a visit before the PIN was set', async () => {
    const { owner, link, visitor, downloadPath } = await shareDocument(server);
    await visitor.openLink();
    await updateLink(owner, link, { pin: PIN });

    expect((await visitor.sendRequest(downloadPath)).statusCode).toBe(403);
  });

  it("cannot be made by repeating the cookie's signature", async () => {
    const { visitor, downloadPath } = await shareDocument(server, { pin: PIN });
    await submitWrongPins(visitor, 1);
    const cookie = String(visitor.headers.cookie).replace(/\.[\w-]+$/, '$&$&');

    expect((await visitor.sendRequest(downloadPath, { headers: { cookie } })).statusCode).toBe(403);
  });

  it('is still required after a downgrade', async () => {
    const { owner, visitor, downloadPath } = await shareDocument(server, { pin: PIN });
    await sendFakeReceipt(owner, 'revoked');

    expect((await visitor.sendRequest(downloadPath)).statusCode).toBe(403);
  });
});

describe('the PIN lock', () => {
  it('evaluates and logs 5 of 20 concurrent wrong PINs', async () => {
    const { owner, link, visitor } = await shareDocument(server, { pin: PIN });

    await submitWrongPins(visitor, 20);

    expect((await getEvents(owner, link)).items).toMatchObject(
      Array(5).fill({ action: 'pinFail' }),
    );
  });

  it.each([
    { failureCount: 4, seconds: 0, statusCode: 303 },
    { failureCount: 5, seconds: 899, statusCode: 429 },
    { failureCount: 5, seconds: 900, statusCode: 303 },
  ])(
    'answers the correct PIN with $statusCode, $seconds s after $failureCount failures',
    async ({ failureCount, seconds, statusCode }) => {
      const { link, visitor } = await shareDocument(server, { pin: PIN });
      await submitWrongPins(createVisitor(server, link), failureCount);
      server.clock.advanceBy({ seconds });

      expect((await submitPin(visitor, PIN)).statusCode).toBe(statusCode);
    },
  );

  it('counts failures that are spread over almost 15 minutes', async () => {
    const { visitor } = await shareDocument(server, { pin: PIN });
    await submitWrongPins(visitor, 4);
    server.clock.advanceBy({ seconds: 899 });

    await submitWrongPins(visitor, 1);

    expect((await submitPin(visitor, PIN)).statusCode).toBe(429);
  });

  it('does not count opens as failures', async () => {
    const { link, visitor } = await shareDocument(server, { pin: PIN });
    await submitPin(visitor, PIN);
    await visitor.openLink();

    await submitWrongPins(createVisitor(server, link), 4);

    expect((await submitPin(createVisitor(server, link), PIN)).statusCode).toBe(303);
  });

  it('ignores failures that are 15 minutes old', async () => {
    const { visitor } = await shareDocument(server, { pin: PIN });
    await submitWrongPins(visitor, 4);
    server.clock.advanceBy({ minutes: 15 });
    await submitWrongPins(visitor, 4);

    expect((await submitPin(visitor, PIN)).statusCode).toBe(303);
  });

  it('shows its remaining time after a restart', async () => {
    const { link, visitor } = await shareDocument(server, { pin: PIN });
    await submitWrongPins(visitor, 5);
    server.clock.advanceBy({ minutes: 3 });
    const restartedServer = { ...server, app: await createApp(server.dependencies) };

    const response = await createVisitor(restartedServer, link).openLink();

    expect(getPageText(response)).toContain('Try again in 12 minutes.');
  });

  it('leaves another link open', async () => {
    const other = await shareDocument(server, { pin: PIN });
    await submitWrongPins(other.visitor, 1);

    await submitWrongPins((await shareDocument(server, { pin: PIN })).visitor, 5);

    expect((await submitPin(other.visitor, PIN)).statusCode).toBe(303);
  });

  it('leaves an existing grant valid', async () => {
    const { link, visitor, downloadPath } = await shareDocument(server, { pin: PIN });
    await submitPin(visitor, PIN);
    await submitWrongPins(createVisitor(server, link), 5);

    expect((await visitor.sendRequest(downloadPath)).statusCode).toBe(200);
  });
});
