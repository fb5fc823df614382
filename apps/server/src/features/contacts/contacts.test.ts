import { describe, expect, it } from 'vitest';
import { sendFakeReceipt, sendRequest } from '../../../test/factories';
import { getContacts, getEvents, shareDocument, type Share } from '../../../test/recipient/share';
import { CONTACT_FORM, createVisitor, getPageText } from '../../../test/recipient/visitor';
import { getOutcome } from '../../../test/responses';
import { setRateLimitCount } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();

function shareAtFair(): Promise<Share> {
  return shareDocument(server, { isFair: true, label: 'Jobmesse' });
}

async function shareWithContact() {
  const share = await shareAtFair();
  await share.visitor.openLink();
  await share.visitor.postForm('/contacts', { ...CONTACT_FORM, note: 'Hall 4' });
  const { items } = await getContacts(share.owner, share.link);
  return {
    ...share,
    contactsUrl: `/v1/links/${share.link.id}/contacts`,
    contactId: String(items[0]?.id),
  };
}

function submitContacts({ link }: Share, visitorCount: number) {
  const emails = Array.from({ length: visitorCount }, (_, index) => `${index}@example.com`);
  return Promise.all(
    emails.map((email) =>
      createVisitor(server, link).postForm('/contacts', { ...CONTACT_FORM, email }),
    ),
  );
}

describe('the contact form', () => {
  it('stores the normalised contact', async () => {
    const { owner, link, visitor } = await shareAtFair();

    await visitor.postForm('/contacts', {
      company: 'Müller; "Söhne", KG',
      name: ' Jane Doe ',
      email: 'Jane@Example.com',
      note: '+49 421\r\nHall 4',
    });

    expect((await getContacts(owner, link)).items).toMatchObject([
      {
        company: 'Müller; "Söhne", KG',
        name: 'Jane Doe',
        email: 'jane@example.com',
        note: '+49 421\nHall 4',
        at: '2027-01-07T11:00:00.000Z',
      },
    ]);
  });

  it('creates one contact when it is sent twice at once', async () => {
    const { owner, link, visitor } = await shareAtFair();

    await Promise.all([
      visitor.postForm('/contacts', CONTACT_FORM),
      visitor.postForm('/contacts', CONTACT_FORM),
    ]);

    expect((await getContacts(owner, link)).totalCount).toBe(1);
  });

  it('keeps the note when it is sent again without one', async () => {
    const { owner, link, visitor } = await shareWithContact();

    await visitor.postForm('/contacts', { ...CONTACT_FORM, company: 'Nordwerk AG', note: '' });

    expect((await getContacts(owner, link)).items).toMatchObject([
      { company: 'Nordwerk AG', note: 'Hall 4' },
    ]);
  });

  it('keeps both of two colleagues who give the same address', async () => {
    const { owner, link } = await shareWithContact();

    await createVisitor(server, link).postForm('/contacts', { ...CONTACT_FORM, name: 'John Roe' });

    expect((await getContacts(owner, link)).items).toMatchObject([
      { name: 'John Roe' },
      { name: 'Jane Doe' },
    ]);
  });

  it.each([
    [{ company: ' ' }, 'Fill in “Company”.'],
    [{ company: 'Nord\0werk' }, 'Check “Company”.'],
    [{ email: 'jane' }, 'Enter an e-mail address such as name@example.com.'],
    [{ note: 'a'.repeat(1001) }, 'Shorten “Note (optional)” to 1000 characters.'],
  ])('keeps the input and names invalid field %#', async (fields, message) => {
    const { visitor } = await shareAtFair();

    const response = await visitor.postForm('/contacts', { ...CONTACT_FORM, ...fields });

    expect(response.statusCode).toBe(400);
    expect(response.body).toContain('value="Jane Doe"');
    expect(getPageText(response)).toContain(message);
  });

  it('accepts 50 visitors behind one IP address', async () => {
    const responses = await submitContacts(await shareAtFair(), 50);

    expect(responses.map(getOutcome)).toEqual(Array(50).fill('303'));
  });

  it('is rate-limited', async () => {
    const { visitor } = await shareWithContact();
    await setRateLimitCount(server, 'contactsPerClient', 120);

    expect((await visitor.postForm('/contacts', CONTACT_FORM)).statusCode).toBe(429);
  });

  it('is neither shown nor accepted after a downgrade', async () => {
    const { owner, visitor } = await shareAtFair();
    await sendFakeReceipt(owner, 'revoked');

    expect(await visitor.readPageText()).not.toContain('contact details');
    expect((await visitor.postForm('/contacts', CONTACT_FORM)).statusCode).toBe(404);
  });
});

describe('a fair visitor', () => {
  it('is "Visitor n" in the log until the form is sent', async () => {
    const { owner, link } = await shareWithContact();
    await createVisitor(server, link).openLink();

    const { items } = await getEvents(owner, link);

    expect(items.map(({ viewerLabel }) => viewerLabel)).toEqual([
      'Visitor 2',
      'Jane Doe, Nordwerk',
    ]);
  });

  it('is "Visitor n" in the watermark until the form is sent', async () => {
    const { link, visitor, downloadPath } = await shareWithContact();

    expect(await visitor.readWatermarks(downloadPath)).toEqual([
      'Shared with Jane Doe, Nordwerk · 2027-01-07',
    ]);
    expect(await createVisitor(server, link).readWatermarks(downloadPath)).toEqual([
      'Shared with Jobmesse, Visitor 2 · 2027-01-07',
    ]);
  });
});

describe("the owner's contacts", () => {
  it('are paged, with their total count', async () => {
    const share = await shareAtFair();
    await submitContacts(share, 101);
    const { nextCursor } = await getContacts(share.owner, share.link);

    expect(
      await getContacts(share.owner, share.link, `?cursor=${String(nextCursor)}`),
    ).toMatchObject({ items: { length: 1 }, nextCursor: null, totalCount: 101 });
  });

  it('lose their name in the log when they are deleted', async () => {
    const { owner, link, contactsUrl, contactId } = await shareWithContact();

    await sendRequest(owner, 'DELETE', `${contactsUrl}/${contactId}`);

    expect((await getContacts(owner, link)).items).toEqual([]);
    expect((await getEvents(owner, link)).items).toMatchObject([{ viewerLabel: 'Visitor 1' }]);
  });

  it('can be deleted but not listed after a downgrade', async () => {
    const { owner, contactsUrl, contactId } = await shareWithContact();
    await sendFakeReceipt(owner, 'revoked');

    expect(getOutcome(await sendRequest(owner, 'GET', contactsUrl))).toBe(
      '402 paid_feature_required',
    );
    expect(getOutcome(await sendRequest(owner, 'DELETE', `${contactsUrl}/${contactId}`))).toBe(
      '204',
    );
  });

  it("cannot be deleted through another account's link", async () => {
    const { contactId } = await shareWithContact();
    const other = await shareAtFair();
    const url = `/v1/links/${other.link.id}/contacts/${contactId}`;

    expect(getOutcome(await sendRequest(other.owner, 'DELETE', url))).toBe('404 not_found');
  });
});
