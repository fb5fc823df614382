import {
  callApi,
  createDocument,
  createOwner,
  createPosition,
  getSnapshot,
} from '../../test/api-owner';
import {
  listStatuses,
  reconnectApp,
  startSyncedApp,
  syncNow,
  waitUntilSettled,
} from '../../test/sync/headless-app';
import { getSyncStatus, listLocalDocuments, listServerDocuments } from '../../test/sync/inspection';
import { savePosition, updateDocument, updatePosition } from '../../test/sync/local-edits';
import { selectPositions, selectProfile, selectTier } from '../store/selectors';

const PATCH = { method: 'PATCH' };
const HOUR_MS = 3600_000;

it.each([
  [429, 'rate_limited'],
  [500, 'internal_error'],
  [503, 'code_of_a_newer_server'],
])('retries an edit by itself after %i %s', async (status, code) => {
  const app = await startSyncedApp(await createOwner());
  app.phone.network.respondWithStatus({ method: 'PUT' }, status, { code, message: '' });

  await savePosition(app);
  await waitUntilSettled(app);

  expect(listStatuses(app, '/v1/positions/')).toEqual([status, 204]);
});

it('does not apply an edit again when its reply was lost', async () => {
  const owner = await createOwner();
  const { id } = await createDocument(owner, { isPrivate: true });
  const app = await startSyncedApp(owner);
  const edit = app.phone.network.holdResponse(PATCH);
  await updateDocument(app, id, { isPrivate: false });
  await edit.arrival;
  app.phone.device.setConnected(false);
  await callApi(owner, 'PATCH', `/v1/documents/${id}`, { isPrivate: true });

  await reconnectApp(app);

  expect(await listServerDocuments(owner)).toMatchObject([{ isPrivate: true }]);
});

describe('a refused edit', () => {
  async function refuseEdit() {
    const owner = await createOwner();
    const { id } = await createPosition(owner);
    const app = await startSyncedApp(owner);
    app.phone.network.respondWithStatus(PATCH, 422, {
      code: 'code_of_a_newer_server',
      message: '',
    });
    await updatePosition(app, id, { title: 'First', note: 'Night shifts' });
    await updatePosition(app, id, { title: 'Second' });
    await waitUntilSettled(app);
    return { owner, app, id };
  }

  it('blocks the later edits of its own record only', async () => {
    const { app, id } = await refuseEdit();

    const otherId = await savePosition(app);
    await waitUntilSettled(app);

    expect(listStatuses(app, id)).toEqual([422]);
    expect(getSyncStatus(app, otherId)).toEqual({ syncState: 'synced' });
  });

  it('is replayed in order by retryRecord', async () => {
    const { owner, app, id } = await refuseEdit();

    await app.account.sync.retryRecord(id);
    await waitUntilSettled(app);

    expect((await getSnapshot(owner)).positions).toMatchObject([
      { title: 'Second', note: 'Night shifts' },
    ]);
  });

  it('makes flushRecords reject for its record', async () => {
    const { app, id } = await refuseEdit();

    await expect(app.account.sync.flushRecords([id])).rejects.toMatchObject({
      code: 'changes_not_synced',
    });
  });
});

it('sends a refused edit again when the user corrects it', async () => {
  const owner = await createOwner();
  const { id } = await createPosition(owner, { startMonth: '2021-05' });
  const app = await startSyncedApp(owner);
  await updatePosition(app, id, { endMonth: '2020-01', note: 'Night shifts' });
  await waitUntilSettled(app);

  await updatePosition(app, id, { endMonth: '2022-01' });
  await waitUntilSettled(app);

  expect((await getSnapshot(owner)).positions).toMatchObject([
    { endMonth: '2022-01', note: 'Night shifts' },
  ]);
});

it('sends the language and leaves no refusal when the server lacks the time zone', async () => {
  const owner = await createOwner();
  const app = await startSyncedApp(owner);
  app.phone.device.setLanguageTags(['de-DE']);
  app.phone.device.getTimeZone = () => 'Europe/Atlantis';

  app.phone.device.setAppState('active');
  await syncNow(app);

  expect((await getSnapshot(owner)).profile).toMatchObject({
    locale: 'de',
    timeZone: 'Europe/Berlin',
  });
  expect(app.account.store.getState().data.outbox).toEqual([]);
});

it('keeps the identity of unchanged records across snapshots', async () => {
  const owner = await createOwner();
  await createPosition(owner);
  await createDocument(owner);
  const app = await startSyncedApp(owner);
  const previousState = app.account.store.getState();
  const [document] = listLocalDocuments(app);
  const positions = selectPositions(previousState);

  await createDocument(owner);
  await syncNow(app);

  expect(listLocalDocuments(app)[1]).toBe(document);
  expect(selectPositions(app.account.store.getState())).toBe(positions);
  expect(selectProfile(app.account.store.getState())).toBe(selectProfile(previousState));
});

it.each([
  { hourCount: 71, expectedTier: 'pro' },
  { hourCount: 72, expectedTier: 'free' },
])(
  'has tier $expectedTier $hourCount hours after the first failed sync',
  async ({ hourCount, expectedTier }) => {
    const { account, phone } = await startSyncedApp(await createOwner({ tier: 'pro' }));
    phone.network.setApiReachable(false);
    await expect(account.sync.syncRecords()).rejects.toMatchObject({ code: 'network' });

    phone.clock.advanceTime(hourCount * HOUR_MS);
    await expect(account.sync.syncRecords()).rejects.toMatchObject({ code: 'network' });

    expect(selectTier(account.store.getState(), phone.clock.getNow())).toBe(expectedTier);
  },
);
