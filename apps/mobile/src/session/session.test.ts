import { callApi, createEmail, createOwner } from '../../test/api-owner';
import { createHeadlessPhone, listStatuses } from '../../test/sync/headless-app';
import { createAuthorizedClient } from '../api/http-client';
import type { Platform } from '../platform/platform';
import { createSession } from './session';
import { readStoredSession, writeStoredSession } from './stored-session';

const REFRESH = { path: '/v1/auth/refresh' };
const UNAUTHORIZED = { code: 'unauthorized', message: '' };

/** Reads the session from the secret store, as the app does at each start. */
async function openClient(phone: Platform) {
  const storedSession = await readStoredSession(phone.secretStore);
  if (!storedSession) throw new Error('phone has no stored session');
  const onRefused = jest.fn();
  const session = createSession(phone, storedSession, onRefused);
  return { api: createAuthorizedClient(phone, session), session, onRefused };
}

async function createFixture() {
  const owner = await createOwner();
  const phone = await createHeadlessPhone();
  await writeStoredSession(phone.secretStore, { ...owner, requestId: null });
  return { owner, phone, ...(await openClient(phone)) };
}

it('refreshes once for 10 concurrent 401s', async () => {
  const { api, phone } = await createFixture();
  await api.get('/v1/snapshot');
  phone.network.requests.length = 0;
  const paths = Array.from({ length: 10 }, (_, index) => `/v1/snapshot?index=${index}`);
  for (const path of paths) phone.network.respondWithStatus({ path }, 401, UNAUTHORIZED);

  await Promise.all(paths.map((path) => api.get(path)));

  expect(listStatuses({ phone }, REFRESH.path)).toEqual([200]);
});

it('repeats a refresh whose reply was lost after a restart 2 hours later', async () => {
  const { api, phone } = await createFixture();
  phone.network.loseResponse(REFRESH);
  await expect(api.get('/v1/snapshot')).rejects.toMatchObject({ code: 'network' });
  phone.clock.advanceTime(2 * 3600_000);

  const response = await (await openClient(phone)).api.get('/v1/snapshot');

  expect(response.status).toBe(200);
});

it('keeps the session when the Keychain fails to store the new token', async () => {
  const { api, phone } = await createFixture();
  const refresh = phone.network.holdResponse(REFRESH);
  const request = api.get('/v1/snapshot');
  await refresh.arrival;
  phone.secretStore.setAvailable(false);
  refresh.release();
  await expect(request).rejects.toMatchObject({ code: 'secret_store_failed' });

  phone.secretStore.setAvailable(true);

  expect((await api.get('/v1/snapshot')).status).toBe(200);
});

it('neither refreshes nor resends after a 401 that refuses a code', async () => {
  const { api, phone } = await createFixture();

  const request = api.put('/v1/account/email', { email: createEmail(), code: '000000' });

  await expect(request).rejects.toMatchObject({ code: 'code_expired' });
  expect(phone.network.requests.map(({ path }) => path)).toEqual([
    REFRESH.path,
    '/v1/account/email',
  ]);
});

it('reports a refusal when the API answers the refresh with 401', async () => {
  const { api, owner, onRefused } = await createFixture();
  await callApi(owner, 'DELETE', '/v1/auth/sessions/current');

  await expect(api.get('/v1/snapshot')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(onRefused).toHaveBeenCalledTimes(1);
});

it.each([
  { status: 200, body: undefined, code: 'network' },
  { status: 401, body: undefined, code: 'network' },
  { status: 502, body: undefined, code: 'network' },
  { status: 429, body: { code: 'rate_limited', message: '' }, code: 'rate_limited' },
  { status: 500, body: { code: 'internal_error', message: '' }, code: 'internal_error' },
])(
  'reports $code and no refusal for a refresh with status $status',
  async ({ status, body, code }) => {
    const { api, phone, onRefused } = await createFixture();
    phone.network.respondWithStatus(REFRESH, status, body);

    await expect(api.get('/v1/snapshot')).rejects.toMatchObject({ code });

    expect(onRefused).not.toHaveBeenCalled();
  },
);

it('refuses to continue with the tokens of another user', async () => {
  const { session } = await createFixture();

  await expect(session.renewSession(() => createOwner())).rejects.toMatchObject({
    code: 'unauthorized',
  });
});
