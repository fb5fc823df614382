import { describe, expect, it } from 'vitest';
import { createLink, createUser, sendFakeReceipt, sendRequest } from '../../../test/factories';
import { runDueJobs } from '../../../test/jobs';
import { getEvents, shareDocument, type Share } from '../../../test/recipient/share';
import { createVisitor } from '../../../test/recipient/visitor';
import { getOutcome } from '../../../test/responses';
import { dumpDatabase } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();

async function listActions({ owner, link }: Pick<Share, 'owner' | 'link'>): Promise<string[]> {
  return (await getEvents(owner, link)).items.map(({ action }) => action);
}

function openAsNewVisitors({ link }: Share, visitorCount: number) {
  return Promise.all(
    Array.from({ length: visitorCount }, () => createVisitor(server, link).openLink()),
  );
}

describe('recording', () => {
  it('logs who opened, viewed and downloaded what, but no page image', async () => {
    const share = await shareDocument(server, { recipientName: 'Jane Doe' });
    const common = { visitorNumber: 1, viewerLabel: 'Jane Doe', at: '2027-01-07T11:00:00.000Z' };

    for (const path of ['', share.viewPath, share.imagePath, share.downloadPath, share.mergePath]) {
      await share.visitor.sendRequest(path);
    }

    expect((await getEvents(share.owner, share.link)).items).toMatchObject([
      { ...common, action: 'download', documentId: null },
      { ...common, action: 'download', documentId: share.document.id },
      { ...common, action: 'view', documentId: share.document.id },
      { ...common, action: 'open', documentId: null },
    ]);
  });

  it('numbers new visitors without gaps while a known one returns concurrently', async () => {
    const share = await shareDocument(server);
    await share.visitor.openLink();
    const newVisitors = Array.from({ length: 3 }, () => createVisitor(server, share.link));
    const visitors = newVisitors.toSpliced(2, 0, share.visitor);

    await Promise.all(visitors.map((visitor) => visitor.openLink()));
    await Promise.all(visitors.map((visitor) => visitor.openLink()));

    const { items } = await getEvents(share.owner, share.link);
    expect(items.map(({ visitorNumber }) => visitorNumber).sort()).toEqual([
      1, 1, 1, 2, 2, 3, 3, 4, 4,
    ]);
  });

  it("treats a cookie with a modified number as a new visitor's", async () => {
    const { owner, link, visitor } = await shareDocument(server);
    await visitor.openLink();

    await visitor.sendRequest('', {
      headers: { cookie: visitor.headers.cookie?.replace('.1.', '.7.') },
    });

    expect((await getEvents(owner, link)).items[0]?.visitorNumber).toBe(2);
  });

  it("treats the cookie of another link as a new visitor's", async () => {
    const [share, other] = [await shareDocument(server), await shareDocument(server)];
    await Promise.all([share.visitor.openLink(), other.visitor.openLink()]);

    await createVisitor(server, share.link, other.visitor.headers).openLink();

    expect((await getEvents(share.owner, share.link)).items[0]?.visitorNumber).toBe(2);
  });

  it('logs no HEAD request', async () => {
    const share = await shareDocument(server);

    for (const path of ['', share.viewPath, share.downloadPath, share.mergePath]) {
      await share.visitor.sendRequest(path, { method: 'HEAD' });
    }

    expect(await listActions(share)).toEqual([]);
  });

  it.each([
    ['WhatsApp/2.23.20.0 A', ['download', 'view']],
    ['Slackbot-LinkExpanding 1.0 (+https://api.slack.com/robots)', ['download', 'view']],
    ['curl/8.5.0', ['download', 'view', 'open']],
  ])('for %s, logs %j', async (userAgent, actions) => {
    const share = await shareDocument(server);
    const visitor = createVisitor(server, share.link, { 'user-agent': userAgent });

    for (const path of ['', share.viewPath, share.downloadPath]) await visitor.sendRequest(path);

    expect(await listActions(share)).toEqual(actions);
  });

  it('stores no IP address or user agent', async () => {
    const { visitor, imagePath } = await shareDocument(server);
    const client = { remoteAddress: '203.0.113.7', headers: { 'user-agent': 'RareBrowser' } };

    for (const path of ['', imagePath]) await visitor.sendRequest(path, client);

    expect(await dumpDatabase(server)).not.toMatch(/203\.0\.113\.7|RareBrowser/);
  });

  it('keeps the event of a deleted document', async () => {
    const { owner, link, document, visitor, downloadPath } = await shareDocument(server);
    await visitor.sendRequest(downloadPath);
    await sendRequest(owner, 'DELETE', `/v1/documents/${document.id}`);

    expect((await getEvents(owner, link)).items).toMatchObject([{ documentId: document.id }]);
  });
});

describe('GET /v1/links/:id/events', () => {
  it('continues at the cursor although newer events have arrived', async () => {
    const share = await shareDocument(server);
    await openAsNewVisitors(share, 102);
    const { nextCursor } = await getEvents(share.owner, share.link);
    await openAsNewVisitors(share, 5);

    expect(await getEvents(share.owner, share.link, `?cursor=${String(nextCursor)}`)).toMatchObject(
      {
        items: [{ visitorNumber: 2 }, { visitorNumber: 1 }],
        nextCursor: null,
      },
    );
  });

  it('needs the paid tier', async () => {
    const owner = await createUser(server);
    const link = await createLink(owner);

    expect(getOutcome(await sendRequest(owner, 'GET', `/v1/links/${link.id}/events`))).toBe(
      '402 paid_feature_required',
    );
  });

  it('shows events from before the upgrade', async () => {
    const owner = await createUser(server);
    const link = await createLink(owner);
    await createVisitor(server, link).openLink();
    await sendFakeReceipt(owner, 'monthly');

    expect(await listActions({ owner, link })).toEqual(['open']);
  });
});

describe('the e-mail on first access', () => {
  async function deliverMails({ owner }: Share): Promise<string[]> {
    await runDueJobs(server);
    const mails = server.smtpServer.getMails(owner.email);
    return mails
      .filter(({ subject }) => subject === 'Your shared documents were opened')
      .map(({ text }) => text);
  }

  it('is sent once for concurrent accesses, and names no recipient or document', async () => {
    const share = await shareDocument(server, { notifyOnFirstAccess: true });

    await Promise.all(
      [share.viewPath, share.downloadPath].map((path) => share.visitor.sendRequest(path)),
    );

    expect(await deliverMails(share)).toEqual([
      'Someone has viewed or downloaded a document through the link that you created on 7 January 2027.\n\n' +
        'The access log in the Career Vault app has the details. You get this e-mail once per link.\n',
    ]);
  });

  it('is not sent for an open', async () => {
    const share = await shareDocument(server, { notifyOnFirstAccess: true });
    await share.visitor.openLink();

    expect(await deliverMails(share)).toEqual([]);
  });

  it('is not sent unless the link asks for it', async () => {
    const share = await shareDocument(server, { notifyOnFirstAccess: false });
    await share.visitor.sendRequest(share.viewPath);

    expect(await deliverMails(share)).toEqual([]);
  });

  it('is not sent after a downgrade', async () => {
    const share = await shareDocument(server, { notifyOnFirstAccess: true });
    await sendFakeReceipt(share.owner, 'revoked');
    await share.visitor.sendRequest(share.viewPath);

    expect(await deliverMails(share)).toEqual([]);
  });
});
