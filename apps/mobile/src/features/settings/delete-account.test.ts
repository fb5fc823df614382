import { screen, waitFor } from '@testing-library/react-native';
import { createLink, createOwner, getSnapshot, type Owner } from '../../../test/api-owner';
import {
  createOwnerWithPassword,
  reauthenticateWithCode,
  renderProfileTab,
  waitForWelcomeScreen,
} from '../../../test/settings/account-actions';
import { enterText, pressButton } from '../../../test/user-actions';

const DELETION_REQUEST = { method: 'DELETE', path: '/v1/account' };
const EXPORT_REQUEST = { path: '/v1/account/export' };

async function startDeletion(owner: Owner) {
  const phone = await renderProfileTab(owner);
  await pressButton('Delete account');
  await pressButton('Continue');
  return phone;
}

it('first offers the export and explains store billing', async () => {
  await renderProfileTab(await createOwner());

  await pressButton('Delete account');

  expect(await screen.findByText(/does not stop the store’s billing/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Export my data/ })).toBeEnabled();
});

it('cannot be opened during an export', async () => {
  const phone = await renderProfileTab(await createOwner());
  const heldRequest = phone.network.holdRequest(EXPORT_REQUEST);

  await pressButton(/^Export my data/);
  await heldRequest.arrival;

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

it('cannot continue during an export', async () => {
  const phone = await renderProfileTab(await createOwner());
  const heldRequest = phone.network.holdRequest(EXPORT_REQUEST);
  await pressButton('Delete account');

  await pressButton(/^Export my data/);
  await heldRequest.arrival;

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('cannot be confirmed during an export', async () => {
  const owner = await createOwner();
  const phone = await startDeletion(owner);
  const heldRequest = phone.network.holdRequest(EXPORT_REQUEST);
  phone.dialogs.queueAnswer(false);
  await reauthenticateWithCode(owner.email);
  await screen.findByRole('button', { name: 'Delete permanently', disabled: false });

  await pressButton(/^Export my data/);
  await heldRequest.arrival;

  expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
});

it('ends the links after a sign-in by code', async () => {
  const owner = await createOwner();
  const link = await createLink(owner);
  await startDeletion(owner);

  await reauthenticateWithCode(owner.email);
  await waitForWelcomeScreen();

  expect((await fetch(link.url)).status).toBe(404);
});

it('erases the phone after a sign-in by password', async () => {
  const phone = await startDeletion(await createOwnerWithPassword('copper kettle lantern'));

  await enterText('Password', 'copper kettle lantern');
  await pressButton('Sign in');
  await waitForWelcomeScreen();

  expect(phone.sqlDriver.listDatabaseNames()).toEqual([]);
});

it('refuses a wrong password', async () => {
  await startDeletion(await createOwnerWithPassword('copper kettle lantern'));

  await enterText('Password', 'another password');
  await pressButton('Sign in');

  expect(await screen.findByText(/the password is wrong/)).toBeOnTheScreen();
});

it('keeps the account when the last confirmation is cancelled', async () => {
  const owner = await createOwner();
  const phone = await startDeletion(owner);
  phone.dialogs.queueAnswer(false);

  await reauthenticateWithCode(owner.email);
  await screen.findByRole('button', { name: 'Delete permanently', disabled: false });

  expect((await getSnapshot(owner)).profile.email).toBe(owner.email);
});

it('erases the phone when the response to the deletion is lost', async () => {
  const owner = await createOwner();
  const phone = await startDeletion(owner);
  phone.network.loseResponse(DELETION_REQUEST);

  await reauthenticateWithCode(owner.email);

  await waitFor(() => expect(phone.sqlDriver.listDatabaseNames()).toEqual([]));
});

it('keeps the data when the request does not reach the API', async () => {
  const owner = await createOwner();
  const phone = await startDeletion(owner);
  phone.network.loseRequest({ ...DELETION_REQUEST, count: Infinity });

  await reauthenticateWithCode(owner.email);
  await screen.findByText('Sign-in unavailable');

  expect(phone.sqlDriver.listDatabaseNames()).toHaveLength(1);
});
