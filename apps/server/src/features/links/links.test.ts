import { randomUUID } from 'node:crypto';
import type { DocumentPatch, Link, LinkInput, LinkPatch } from '@vault/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDocumentWithoutFile,
  createLink,
  createPosition,
  createProUser,
  getSnapshot,
  sendFakeReceipt,
  sendRequest,
  signIn,
  updateDocument,
  updateProfile,
  type Owner,
} from '../../../test/factories';
import { countOutcomes, getOutcome } from '../../../test/responses';
import { setRateLimitCount } from '../../../test/stored-data';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();

let owner: Owner;
beforeEach(async () => {
  owner = await createProUser(server);
});

function postLink(fields: Partial<LinkInput> = {}) {
  return sendRequest(owner, 'POST', '/v1/links', { label: 'Job', documentIds: [], ...fields });
}

function patchLink({ id }: Link, patch: LinkPatch) {
  return sendRequest(owner, 'PATCH', `/v1/links/${id}`, patch);
}

function withdrawLink({ id }: Link) {
  return sendRequest(owner, 'POST', `/v1/links/${id}/withdraw`);
}

async function reloadLink(link: Link): Promise<Link | undefined> {
  return (await getSnapshot(owner)).links.find(({ id }) => id === link.id);
}

async function signInAt(time: string): Promise<void> {
  server.clock.setNow(time);
  owner = await signIn(server, owner.email);
}

describe('a new link', () => {
  it('has a token of 32 letters and digits', async () => {
    const links = await Promise.all(Array.from({ length: 20 }, () => createLink(owner)));

    expect(links.map(({ url }) => url)).toEqual(
      Array(20).fill(expect.stringMatching(/^http:\/\/localhost:3000\/s\/[A-Za-z\d]{32}$/)),
    );
  });

  it('lasts 30 days, is live and watermarked, and hides age and gender', async () => {
    expect(await createLink(owner)).toMatchObject({
      lastDay: '2027-02-06',
      includeNewDocuments: true,
      watermark: true,
      hideAge: true,
      hideGender: true,
    });
  });

  it("takes the profile's visibility defaults", async () => {
    await updateProfile(owner, { hideAgeByDefault: false });

    expect(await createLink(owner)).toMatchObject({ hideAge: false, hideGender: true });
  });

  it("cannot take the id of another account's link", async () => {
    const { id } = await createLink(await createProUser(server));

    expect(getOutcome(await postLink({ id }))).toBe('404 not_found');
  });

  it('is rate-limited', async () => {
    await postLink();
    await setRateLimitCount(server, 'linksPerUser', 1000);

    expect(getOutcome(await postLink())).toBe('429 rate_limited');
  });
});

describe('expiry', () => {
  it.each([
    ['2027-01-06', '400 expiry_out_of_range'],
    ['2027-01-07', '201'],
    ['2028-01-07', '201'],
    ['2028-01-08', '400 expiry_out_of_range'],
    ['2027-01-07T11:00:00Z', '400 expiry_out_of_range'],
    ['2027-01-07T12:00:01+01:00', '201'],
    ['9999-12-31T23:59:59Z', '400 expiry_out_of_range'],
  ])('at %s is answered with %s', async (expiresAt, expected) => {
    expect(getOutcome(await postLink({ expiresAt }))).toBe(expected);
  });

  it.each([
    ['Europe/Berlin', '2027-03-31T21:59:59Z', 'active'],
    ['Europe/Berlin', '2027-03-31T22:00:00Z', 'expired'],
    ['America/New_York', '2027-04-01T03:59:59Z', 'active'],
  ])('on 2027-03-31 in %s makes the link at %s %s', async (timeZone, time, state) => {
    await updateProfile(owner, { timeZone });
    const link = await createLink(owner, { expiresAt: '2027-03-31' });
    await signInAt(time);

    expect(await reloadLink(link)).toMatchObject({ state });
  });

  it('can be extended to 365 days from today, which revives the same URL', async () => {
    const link = await createLink(owner);
    await signInAt('2027-06-01T10:00:00Z');

    const response = await patchLink(link, { expiresAt: '2028-05-31' });

    expect(response.json()).toMatchObject({ state: 'active', url: link.url });
  });
});

describe('withdrawal', () => {
  it('can be repeated', async () => {
    const link = await createLink(owner);

    expect(await countOutcomes(2, () => withdrawLink(link))).toEqual({ 200: 2 });
    expect(await reloadLink(link)).toMatchObject({ state: 'withdrawn' });
  });

  it('is final', async () => {
    const link = await createLink(owner);
    await withdrawLink(link);

    const response = await patchLink(link, { expiresAt: '2027-06-01' });

    expect(getOutcome(response)).toBe('409 link_withdrawn');
  });
});

describe('the free tier', () => {
  beforeEach(() => sendFakeReceipt(owner, 'revoked'));

  it('admits 1 of 10 concurrent links', async () => {
    const outcomes = await countOutcomes(10, () => postLink());

    expect(outcomes).toEqual({ 201: 1, '402 link_limit_reached': 9 });
  });

  it('creates one link for repeated requests with the same id', async () => {
    const id = randomUUID();

    expect(await countOutcomes(3, () => postLink({ id }))).toEqual({ 201: 3 });
    expect((await getSnapshot(owner)).links).toMatchObject([{ id }]);
  });

  it('counts an expired link', async () => {
    await createLink(owner);
    await signInAt('2027-06-01T10:00:00Z');

    expect(getOutcome(await postLink())).toBe('402 link_limit_reached');
  });

  it('does not count a withdrawn link', async () => {
    await withdrawLink(await createLink(owner));

    expect(getOutcome(await postLink())).toBe('201');
  });

  describe.each([
    { pin: '1234' },
    { watermark: true },
    { isFair: true },
    { notifyOnFirstAccess: true },
  ])('the option %j', (fields) => {
    it('is refused for a new link', async () => {
      expect(getOutcome(await postLink(fields))).toBe('402 paid_feature_required');
    });

    it('is refused for an existing link', async () => {
      const link = await createLink(owner);

      expect(getOutcome(await patchLink(link, fields))).toBe('402 paid_feature_required');
    });
  });
});

it.each([
  [{ label: 'Renamed', watermark: true }, { hasPin: true }],
  [{ expiresAt: '2027-01-08' }, { lastDay: '2027-01-08' }],
  [{ pin: null }, { hasPin: false }],
  [{ pin: '9999' }, { code: 'paid_feature_required' }],
])('after a downgrade, answers %j on a link with a PIN with %j', async (patch, expected) => {
  const link = await createLink(owner, { pin: '0042' });
  await sendFakeReceipt(owner, 'revoked');

  expect((await patchLink(link, patch)).json()).toMatchObject(expected);
});

describe.each<DocumentPatch>([{ isPrivate: true }, { category: 'payslip' }, { category: 'id' }])(
  'a document with %j',
  (fields) => {
    it('cannot be selected', async () => {
      const { id } = await createDocumentWithoutFile(owner, fields);

      expect(getOutcome(await postLink({ documentIds: [id] }))).toBe('422 document_private');
      expect((await getSnapshot(owner)).links).toEqual([]);
    });

    it('leaves its links and does not return when it is no longer private', async () => {
      const position = await createPosition(owner);
      const { id } = await createDocumentWithoutFile(owner, { positionId: position.id });
      const link = await createLink(owner, { documentIds: [id] });

      await updateDocument(owner, id, fields);
      await updateDocument(owner, id, { isPrivate: false, category: 'cv' });

      expect(await reloadLink(link)).toMatchObject({ documentIds: [] });
    });
  },
);

it('keeps the other documents of a link when one becomes private', async () => {
  const [first, second] = [
    await createDocumentWithoutFile(owner),
    await createDocumentWithoutFile(owner),
  ];
  const link = await createLink(owner, { documentIds: [first.id, second.id] });

  await updateDocument(owner, first.id, { isPrivate: true });

  expect(await reloadLink(link)).toMatchObject({ documentIds: [second.id] });
});

describe('live mode', () => {
  let positionId: string;
  let link: Link;
  beforeEach(async () => {
    positionId = (await createPosition(owner)).id;
    link = await createLink(owner, { positionIds: [positionId] });
  });

  it.each<[LinkPatch, DocumentPatch, number]>([
    [{}, {}, 1],
    [{ includeNewDocuments: false }, {}, 0],
    [{ positionIds: [] }, {}, 0],
    [{}, { category: 'payslip' }, 0],
    [{}, { linkIds: [] }, 0],
  ])('gives the link %j and the new document %j %i items', async (patch, fields, itemCount) => {
    await patchLink(link, patch);

    await createDocumentWithoutFile(owner, { positionId, ...fields });

    expect((await reloadLink(link))?.documentIds).toHaveLength(itemCount);
  });

  it('takes a moved document only into the links of linkIds', async () => {
    const otherLink = await createLink(owner, { positionIds: [positionId] });
    const { id } = await createDocumentWithoutFile(owner);

    await updateDocument(owner, id, { positionId, linkIds: [link.id] });

    expect(await reloadLink(link)).toMatchObject({ documentIds: [id] });
    expect(await reloadLink(otherLink)).toMatchObject({ documentIds: [] });
  });

  it('covers the positions of the selected documents', async () => {
    const { id } = await createDocumentWithoutFile(owner, { positionId });

    expect((await createLink(owner, { documentIds: [id] })).positionIds).toEqual([positionId]);
  });

  it('leaves a deselected document hidden when it is edited', async () => {
    const { id } = await createDocumentWithoutFile(owner, { positionId });
    await patchLink(link, { documentIds: [] });

    await updateDocument(owner, id, { title: 'Renamed', positionId });

    expect(await reloadLink(link)).toMatchObject({ documentIds: [] });
  });
});
