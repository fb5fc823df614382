import { describe, expect, it } from 'vitest';
import {
  createDocument,
  createDocumentWithoutFile,
  createLink,
  createPosition,
  sendRequest,
  signIn,
  updateDocument,
} from '../../../../test/factories';
import {
  shareDocument,
  updateLink,
  withdrawLink,
  type Share,
} from '../../../../test/recipient/share';
import {
  getPageText,
  listDocumentPaths,
  requestAllContent,
  type TestVisitor,
} from '../../../../test/recipient/visitor';
import { createTestServer } from '../../../../test/test-server';

const server = await createTestServer();
const unavailablePage = await server.app.inject('/s/unknown-token');

async function getDocumentStatusCodes(visitor: TestVisitor, documentId: string): Promise<number[]> {
  const requests = listDocumentPaths(documentId).map((path) => visitor.sendRequest(path));
  return (await Promise.all(requests)).map(({ statusCode }) => statusCode);
}

describe('an unavailable link', () => {
  it('says that it is no longer available', () => {
    expect(getPageText(unavailablePage)).toContain('This link is no longer available');
  });

  it.each<[string, (share: Share) => unknown]>([
    ['withdrawal', ({ owner, link }) => withdrawLink(owner, link)],
    ['expiry', () => server.clock.advanceBy({ days: 31 })],
    ['account deletion', ({ owner }) => sendRequest(owner, 'DELETE', '/v1/account')],
  ])(
    'answers like an unknown link on every route after %s, with warm caches',
    async (_, endLink) => {
      const share = await shareDocument(server, { isFair: true });
      await requestAllContent(share.visitor, share.document.id);
      await endLink(share);

      const responses = await requestAllContent(share.visitor, share.document.id);

      expect(responses).toMatchObject(
        Array(6).fill({ statusCode: 404, body: unavailablePage.body }),
      );
    },
  );

  it.each([
    '/s/',
    '/s/token/unknown/path',
    `/s/${'a'.repeat(32)}/unknown`,
    '/s/token/pin',
    '/s/token/preview',
    '/s/%00',
    '/s/%zz',
    `/s/${'a'.repeat(300)}`,
  ])('answers %s with the same page', async (url) => {
    expect(await server.app.inject(url)).toMatchObject({
      statusCode: 404,
      body: unavailablePage.body,
    });
  });

  it.each([
    ['2027-03-31T21:59:59Z', 200],
    ['2027-03-31T22:00:00Z', 404],
  ])('with last day 2027-03-31 in Berlin, answers at %s with %i', async (time, statusCode) => {
    const { visitor } = await shareDocument(server, { expiresAt: '2027-03-31' });
    server.clock.setNow(time);

    expect((await visitor.openLink()).statusCode).toBe(statusCode);
  });

  it('opens again under the same URL after it is extended', async () => {
    const { owner, link, visitor } = await shareDocument(server, { expiresAt: '2027-01-07' });
    server.clock.advanceBy({ days: 1 });
    await updateLink(await signIn(server, owner.email), link, { expiresAt: '2027-02-01' });

    expect((await visitor.openLink()).statusCode).toBe(200);
  });
});

describe('a document', () => {
  it('is served when it is selected', async () => {
    const { visitor, document } = await shareDocument(server);

    expect(await getDocumentStatusCodes(visitor, document.id)).toEqual([200, 200, 200]);
  });

  it.each<[string, (share: Share) => Promise<unknown>]>([
    [
      'made private',
      ({ owner, document }) => updateDocument(owner, document.id, { isPrivate: true }),
    ],
    [
      'made a pay slip',
      ({ owner, document }) => updateDocument(owner, document.id, { category: 'payslip' }),
    ],
    ['deselected', ({ owner, link }) => updateLink(owner, link, { documentIds: [] })],
    [
      'deleted',
      ({ owner, document }) => sendRequest(owner, 'DELETE', `/v1/documents/${document.id}`),
    ],
  ])('is not found after it is %s, with warm caches', async (_, hideDocument) => {
    const share = await shareDocument(server);
    await getDocumentStatusCodes(share.visitor, share.document.id);
    await hideDocument(share);

    expect(await getDocumentStatusCodes(share.visitor, share.document.id)).toEqual([404, 404, 404]);
  });

  it.each([{ isPrivate: true }, { category: 'payslip' }, { category: 'id' }] as const)(
    'with %o is not found even if a link item exists',
    async (changes) => {
      const { visitor, document } = await shareDocument(server);
      await server.dependencies.database
        .updateTable('documents')
        .set(changes)
        .where('id', '=', document.id)
        .execute();

      expect(await getDocumentStatusCodes(visitor, document.id)).toEqual([404, 404, 404]);
    },
  );

  it('is not found when the link does not select it', async () => {
    const { owner, visitor } = await shareDocument(server);
    const unselected = await createDocument(owner);

    expect(await getDocumentStatusCodes(visitor, unselected.id)).toEqual([404, 404, 404]);
  });

  it('is not found when only another link of its owner selects it', async () => {
    const { owner, visitor } = await shareDocument(server);
    const { id } = await createDocument(owner);
    await createLink(owner, { documentIds: [id] });

    expect(await getDocumentStatusCodes(visitor, id)).toEqual([404, 404, 404]);
  });

  it("is not found through another account's link", async () => {
    const { document } = await shareDocument(server);
    const { visitor } = await shareDocument(server);

    expect(await getDocumentStatusCodes(visitor, document.id)).toEqual([404, 404, 404]);
  });

  it('is not found before its file is stored', async () => {
    const { owner, link, visitor } = await shareDocument(server);
    const { id } = await createDocumentWithoutFile(owner);
    await updateLink(owner, link, { documentIds: [id] });

    expect(await getDocumentStatusCodes(visitor, id)).toEqual([404, 404, 404]);
  });

  it('is not found under a malformed id', async () => {
    const { visitor } = await shareDocument(server);

    expect(await getDocumentStatusCodes(visitor, 'not-a-uuid')).toEqual([404, 404, 404]);
  });
});

it('does not show a position that only another link of its owner selects', async () => {
  const { owner, visitor } = await shareDocument(server);
  const { id } = await createPosition(owner, { title: 'Rehabilitation' });
  await createLink(owner, { positionIds: [id] });

  expect(await visitor.readPageText()).not.toContain('Rehabilitation');
});
