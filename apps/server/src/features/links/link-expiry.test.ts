import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import {
  createLink,
  createProUser,
  getSnapshot,
  signIn,
  updateProfile,
} from '../../../test/factories';
import { shareDocument } from '../../../test/recipient/share';
import { createTestServer } from '../../../test/test-server';
import { finishRestore } from '../admin/restore';

const server = await createTestServer();

describe('a change of the time zone from Europe/Berlin', () => {
  it.each([
    ['America/New_York', '2027-04-01T04:00:00.000Z'],
    ['Asia/Tokyo', '2027-03-31T15:00:00.000Z'],
  ])('to %s keeps the last day of a link, which then ends at %s', async (timeZone, expiresAt) => {
    const { owner } = await shareDocument(server, { expiresAt: '2027-03-31' });

    await updateProfile(owner, { timeZone });

    expect((await getSnapshot(owner)).links).toMatchObject([{ lastDay: '2027-03-31', expiresAt }]);
  });

  it('gives each link its own expiry', async () => {
    const owner = await createProUser(server);
    await createLink(owner, { expiresAt: '2027-01-31' });
    server.clock.advanceBy({ seconds: 1 });
    await createLink(owner, { expiresAt: '2027-03-31' });

    await updateProfile(owner, { timeZone: 'Asia/Tokyo' });

    expect((await getSnapshot(owner)).links).toMatchObject([
      { expiresAt: '2027-03-31T15:00:00.000Z' },
      { expiresAt: '2027-01-31T15:00:00.000Z' },
    ]);
  });

  it('updates all links in one statement', async () => {
    const owner = await createProUser(server);
    await createLink(owner);
    await createLink(owner);
    const { calls } = vi.spyOn(pg.Client.prototype, 'query').mock;

    await updateProfile(owner, { timeZone: 'Asia/Tokyo' });

    expect(calls.filter(([statement]) => /update "links"/i.test(statement))).toHaveLength(1);
  });

  it('keeps the last day on the recipient page', async () => {
    const { owner, visitor } = await shareDocument(server, { expiresAt: '2027-03-31' });

    await updateProfile(owner, { timeZone: 'America/New_York' });

    server.clock.setNow('2027-03-31T23:59-04:00');
    expect(await visitor.readPageText()).toContain('Available until 31 March 2027');
  });

  it('keeps an exact expiry and gives it the date of the new zone', async () => {
    const expiresAt = '2027-03-31T20:00:00.000Z';
    const { owner } = await shareDocument(server, { expiresAt });

    await updateProfile(owner, { timeZone: 'Asia/Tokyo' });

    expect((await getSnapshot(owner)).links).toMatchObject([{ lastDay: '2027-04-01', expiresAt }]);
  });

  it('does not revive a link whose last day continues in the new zone', async () => {
    const { owner, visitor } = await shareDocument(server, { expiresAt: '2027-03-31' });
    server.clock.setNow('2027-04-01T00:00+02:00');

    await updateProfile(await signIn(server, owner.email), { timeZone: 'America/New_York' });

    expect((await visitor.openLink()).statusCode).toBe(404);
  });
});

it('does not revive a link that a restore has expired when the time zone changes', async () => {
  const { owner, visitor } = await shareDocument(server, { expiresAt: '2027-03-31' });
  // A restore ends links at midnight in UTC.
  await updateProfile(owner, { timeZone: 'UTC' });
  server.clock.setNow('2027-02-01T01:00Z');
  await finishRestore(server.dependencies, { deletedUserIds: [], confirmedCount: 0 });

  await updateProfile(await signIn(server, owner.email), { timeZone: 'America/New_York' });

  expect((await visitor.openLink()).statusCode).toBe(404);
});
