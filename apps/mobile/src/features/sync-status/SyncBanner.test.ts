import type { Mutation } from '@vault/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  callApi,
  createOwner,
  createPosition,
  getSnapshot,
  type Owner,
} from '../../../test/api-owner';
import { renderApp, renderSignedInApp } from '../../../test/render-app';
import { createPhoneWithOfflineEdit } from '../../../test/sync/offline-phones';
import { openTab, pressButton } from '../../../test/user-actions';
import { saveMutation } from '../../store/record-edits';

const SNAPSHOTS = { path: '/v1/snapshot', count: Infinity };
const REFUSAL = { code: 'account_limit_reached', message: '' };

function queueMutation(owner: Owner, mutation: Mutation) {
  return createPhoneWithOfflineEdit(owner, ({ account }) => saveMutation(account, mutation));
}

it('says offline until the connection returns', async () => {
  const phone = await renderSignedInApp(await createOwner());
  phone.device.setConnected(false);
  await screen.findByText('You are offline. Changes are backed up later.');

  phone.device.setConnected(true);

  await waitFor(() => expect(screen.queryByText(/offline/)).not.toBeOnTheScreen());
});

it('does not call a server error offline', async () => {
  const phone = await renderSignedInApp(await createOwner());
  phone.network.respondWithStatus(SNAPSHOTS, 500, { code: 'internal_error', message: '' });

  phone.device.setAppState('active');

  expect(await screen.findByText(/^Backup is delayed/)).toBeOnTheScreen();
});

it('names a full disk', async () => {
  const owner = await createOwner();
  const phone = await renderSignedInApp(owner);
  phone.disk.setFull(true);
  await createPosition(owner);

  phone.device.setAppState('active');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.queryByText(/offline/)).toBeNull();
});

it('announces a failure once although two tabs are mounted', async () => {
  const phone = await renderSignedInApp(await createOwner());
  await openTab('Profile');
  const announceMessage = jest
    .spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
    .mockClear();
  phone.secretStore.setAvailable(false);
  phone.network.respondWithStatus(SNAPSHOTS, 401, { code: 'unauthorized', message: '' });

  phone.device.setAppState('active');

  await waitFor(() => expect(announceMessage).toHaveBeenCalledTimes(1));
});

it('names a Keychain error', async () => {
  const phone = await renderSignedInApp(await createOwner());
  phone.secretStore.setAvailable(false);
  phone.network.respondWithStatus(SNAPSHOTS, 401, { code: 'unauthorized', message: '' });

  phone.device.setAppState('active');

  expect(await screen.findByText(/secure storage is not available/)).toBeOnTheScreen();
  expect(screen.queryByText(/offline/)).toBeNull();
});

it.each<[string, Mutation]>([
  [
    'Change to your profile not backed up',
    { type: 'updateProfile', recordId: 'profile', body: { headline: 'Electrician' } },
  ],
  [
    'Change to “Diving” not backed up',
    { type: 'saveCertType', recordId: 'diving', body: { name: 'Diving', validityMonths: 12 } },
  ],
])('shows "%s" with its reason', async (title, mutation) => {
  const phone = await queueMutation(await createOwner(), mutation);
  phone.network.respondWithStatus({ path: /profile|cert-types/ }, 422, REFUSAL);

  await renderApp(phone);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText(/^Your account is full/)).toBeOnTheScreen();
});

describe('an end month that precedes the start month from another phone', () => {
  async function renderConflict() {
    const owner = await createOwner();
    const { id } = await createPosition(owner, { startMonth: '2019-03' });
    const phone = await queueMutation(owner, {
      type: 'updatePosition',
      recordId: id,
      body: { endMonth: '2020-01' },
    });
    await callApi(owner, 'PATCH', `/v1/positions/${id}`, { startMonth: '2021-05' });
    await renderApp(phone);
    await screen.findByText('Change to “Electrician” not backed up');
    return { owner, id };
  }

  it('is undone by Discard', async () => {
    await renderConflict();

    await pressButton('Discard');

    expect(await screen.findByText('May 2021 – current')).toBeOnTheScreen();
    expect(screen.queryByText(/not backed up/)).toBeNull();
  });

  it('is sent again by Retry', async () => {
    const { owner, id } = await renderConflict();
    await callApi(owner, 'PATCH', `/v1/positions/${id}`, { startMonth: '2019-03' });

    await pressButton('Retry');

    await waitFor(async () =>
      expect((await getSnapshot(owner)).positions).toMatchObject([{ endMonth: '2020-01' }]),
    );
  });
});
