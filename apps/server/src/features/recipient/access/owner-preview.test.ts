import type { Link } from '@vault/domain';
import { describe, expect, it } from 'vitest';
import { assertSuccess, sendRequest } from '../../../../test/factories';
import {
  getContacts,
  getEvents,
  shareDocument,
  withdrawLink,
  type Share,
} from '../../../../test/recipient/share';
import { CONTACT_FORM, requestAllContent } from '../../../../test/recipient/visitor';
import { createTestServer } from '../../../../test/test-server';

const server = await createTestServer();

async function startPreview({ owner, link, visitor }: Share) {
  const response = await sendRequest(owner, 'POST', `/v1/links/${link.id}/preview`);
  return visitor.sendRequest(assertSuccess(response).json<Link>().url.replace(link.url, ''));
}

describe("the owner's preview", () => {
  it('redirects to the plain URL of the link', async () => {
    const share = await shareDocument(server);

    expect((await startPreview(share)).headers.location).toBe(new URL(share.link.url).pathname);
  });

  it('logs nothing', async () => {
    const share = await shareDocument(server);
    await startPreview(share);

    await requestAllContent(share.visitor, share.document.id);

    expect((await getEvents(share.owner, share.link)).items).toEqual([]);
  });

  it('saves no contact', async () => {
    const share = await shareDocument(server, { isFair: true });
    await startPreview(share);

    await share.visitor.postForm('/contacts', CONTACT_FORM);

    expect((await getContacts(share.owner, share.link)).items).toEqual([]);
  });

  it.each([
    [29, 200],
    [30, 403],
  ])('of a link with a PIN, after %i minutes, answers %i', async (minutes, statusCode) => {
    const share = await shareDocument(server, { pin: '482913' });
    await startPreview(share);
    server.clock.advanceBy({ minutes });

    expect((await share.visitor.sendRequest(share.downloadPath)).statusCode).toBe(statusCode);
  });

  it('does not open a withdrawn link', async () => {
    const share = await shareDocument(server);
    await startPreview(share);
    await withdrawLink(share.owner, share.link);

    expect((await share.visitor.openLink()).statusCode).toBe(404);
  });

  it("does not apply to another account's link", async () => {
    const { visitor, downloadPath } = await shareDocument(server, { pin: '482913' });

    await startPreview({ ...(await shareDocument(server, { pin: '482913' })), visitor });

    expect((await visitor.sendRequest(downloadPath)).statusCode).toBe(403);
  });

  it('does not become a lasting grant through the PIN form', async () => {
    const share = await shareDocument(server, { pin: '482913' });
    await startPreview(share);
    await share.visitor.postForm('/pin', { pin: '000000' });
    server.clock.advanceBy({ minutes: 30 });

    expect((await share.visitor.sendRequest(share.downloadPath)).statusCode).toBe(403);
  });
});
