import { screen, waitFor } from '@testing-library/react-native';
import { createOwner } from '../../test/api-owner';
import { signInWithCode } from '../../test/auth/sign-in';
import type { FakePlatform } from '../../test/fakes/fake-platform';
import { createPhone, renderApp, restartApp } from '../../test/render-app';
import { hashServerFiles, listServerDocuments } from '../../test/sync/inspection';
import { createPhoneWithQueuedPaySlip } from '../../test/sync/offline-phones';
import { openTab, pressButton } from '../../test/user-actions';
import { deleteStoredSession } from '../session/stored-session';
import { createAccountManager } from './account-manager';

function refuseNextRefresh({ network }: FakePlatform): void {
  network.respondWithStatus({ path: '/v1/auth/refresh' }, 401, {
    code: 'unauthorized',
    message: '',
  });
}

it('opens the vault from the local store while the API is unreachable', async () => {
  const { phone } = await createPhoneWithQueuedPaySlip(await createOwner());
  phone.network.setApiReachable(false);

  await renderApp(phone);
  await openTab('Vault');

  expect(await screen.findByText('Pay slip May')).toBeOnTheScreen();
  expect(screen.queryByText('Sign-in unavailable')).toBeNull();
});

it('returns to sign-in with the address filled in after a refused refresh', async () => {
  const owner = await createOwner();
  const { phone } = await createPhoneWithQueuedPaySlip(owner);
  refuseNextRefresh(phone);

  await renderApp(phone);

  expect(await screen.findByText(/Your documents are still on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(owner.email);
});

it('leaves no secret after a refused refresh, a new sign-in and a sign-out', async () => {
  const owner = await createOwner();
  const { phone } = await createPhoneWithQueuedPaySlip(owner);
  refuseNextRefresh(phone);
  await renderApp(phone);
  await signInWithCode(owner.email);

  await openTab('Profile');
  await pressButton('Sign out');
  await screen.findByText('Sign in or create an account');

  expect([...phone.secretStore.secrets.keys()]).toEqual([]);
});

describe('when a second user signs in after a refused refresh', () => {
  async function switchUser() {
    const [firstOwner, secondOwner] = [await createOwner(), await createOwner()];
    const { phone, sha256 } = await createPhoneWithQueuedPaySlip(firstOwner);
    refuseNextRefresh(phone);
    await renderApp(phone);
    await signInWithCode(secondOwner.email);
    await openTab('Vault');
    return { firstOwner, secondOwner, phone, sha256 };
  }

  it('shows and uploads nothing of the first', async () => {
    const { phone, secondOwner } = await switchUser();

    expect(await screen.findByText(/0\/3/)).toBeOnTheScreen();
    expect(screen.queryByText('Pay slip May')).toBeNull();
    expect(await listServerDocuments(secondOwner)).toEqual([]);
    expect(phone.network.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
  });

  it('resumes the upload when the first signs in again', async () => {
    const { phone, firstOwner, sha256 } = await switchUser();
    refuseNextRefresh(phone);
    await restartApp(phone);

    await signInWithCode(firstOwner.email);

    await waitFor(async () => expect(await hashServerFiles(firstOwner)).toEqual([sha256]));
  });
});

it('costs a sign-in but no data when a termination lost the session secret', async () => {
  const owner = await createOwner();
  const { phone, sha256 } = await createPhoneWithQueuedPaySlip(owner);
  await deleteStoredSession(phone.secretStore);

  await renderApp(phone);
  await signInWithCode(owner.email);

  await waitFor(async () => expect(await hashServerFiles(owner)).toEqual([sha256]));
});

it('asks for a sign-in after a reinstall that kept the Keychain items', async () => {
  const owner = await createOwner();
  const { phone } = await createPhoneWithQueuedPaySlip(owner);
  await phone.sqlDriver.deleteDatabase(`vault-${owner.userId}.db`);

  await renderApp(phone);

  expect(await screen.findByText('Sign in or create an account')).toBeOnTheScreen();
});

it('opens no account for a sign-in that completes after stopApp', async () => {
  const onStateChange = jest.fn();
  const manager = createAccountManager(await createPhone(), onStateChange);
  await manager.stopApp();

  await manager.signIn(await createOwner());

  expect(onStateChange).toHaveBeenLastCalledWith({ status: 'loading' });
});

it('deletes the plaintext pages of an interrupted scan at sign-out', async () => {
  const phone = await createPhone();
  phone.camera.setPermission('granted');
  phone.camera.setNextImages([Buffer.from('page')]);
  await phone.camera.scanPages(1);

  await createAccountManager(phone, jest.fn()).signOut();

  expect(phone.disk.listFiles()).toEqual([]);
});
