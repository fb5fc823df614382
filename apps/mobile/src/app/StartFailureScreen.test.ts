import { screen } from '@testing-library/react-native';
import { createDocument, createOwner } from '../../test/api-owner';
import { signInWithCode } from '../../test/auth/sign-in';
import { createSignedInPhone, renderApp } from '../../test/render-app';
import { createPhoneWithQueuedPaySlip } from '../../test/sync/offline-phones';
import { openTab, pressButton } from '../../test/user-actions';

describe('a Keychain error', () => {
  async function startWithoutKeychain() {
    const { phone } = await createPhoneWithQueuedPaySlip(await createOwner());
    phone.secretStore.setAvailable(false);
    await renderApp(phone);
    await screen.findByText('Your vault could not be opened');
    return phone;
  }

  it('is named, without an offer to replace the vault', async () => {
    await startWithoutKeychain();

    expect(screen.getByText(/secure storage is not available/)).toBeOnTheScreen();
    expect(screen.queryByText('Download vault again')).toBeNull();
  });

  it('erases nothing', async () => {
    const phone = await startWithoutKeychain();

    phone.secretStore.setAvailable(true);
    await pressButton('Retry');
    await openTab('Vault');

    expect(await screen.findByText('Pay slip May')).toBeOnTheScreen();
  });
});

it('names a full disk during a migration, and migrates on Retry', async () => {
  const phone = await createSignedInPhone(await createOwner());
  phone.disk.setFull(true);
  await renderApp(phone);
  await screen.findByText(/storage is full/);

  phone.disk.setFull(false);
  await pressButton('Retry');

  expect(await screen.findByText('Add first position')).toBeOnTheScreen();
});

describe('a lost key', () => {
  async function signInWithoutKey() {
    const owner = await createOwner();
    await createDocument(owner, { title: 'Journeyman certificate' });
    const { phone } = await createPhoneWithQueuedPaySlip(owner);
    phone.secretStore.secrets.clear();
    await renderApp(phone);
    await signInWithCode(owner.email);
    return phone;
  }

  it('leads to a new download of the vault', async () => {
    await signInWithoutKey();

    await pressButton('Download vault again');
    await openTab('Vault');

    expect(await screen.findByText('Journeyman certificate')).toBeOnTheScreen();
  });

  it('keeps the database when the user declines', async () => {
    const phone = await signInWithoutKey();
    phone.dialogs.queueAnswer(false);

    await pressButton('Download vault again');
    await pressButton('Retry');

    expect(await screen.findByText(/no longer has the key/)).toBeOnTheScreen();
  });
});
