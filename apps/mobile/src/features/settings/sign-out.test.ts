import { screen, waitFor } from '@testing-library/react-native';
import { callApi, createOwner, getSnapshot } from '../../../test/api-owner';
import {
  expectScheduledTimes,
  renderAppWithCertificate,
} from '../../../test/reminders/reminder-app';
import { renderSignedInApp, restartApp } from '../../../test/render-app';
import { createJpegs, startScan } from '../../../test/scanner/scanner-actions';
import { renderProfileTab, waitForWelcomeScreen } from '../../../test/settings/account-actions';
import { openTab, pressButton } from '../../../test/user-actions';
import { readStoredSession } from '../../session/stored-session';

async function signOut(): Promise<void> {
  await openTab('Profile');
  await pressButton('Sign out');
  await waitForWelcomeScreen();
}

it('cancels the scheduled notifications', async () => {
  const { phone } = await renderAppWithCertificate({ validUntil: '2027-04-10' });
  await expectScheduledTimes(phone, ['2027-03-11T09:00:00+01:00']);

  await signOut();

  expect(phone.notifications.listScheduled()).toEqual([]);
});

it('ends the session on the server', async () => {
  const phone = await renderSignedInApp(await createOwner());
  const session = await readStoredSession(phone.secretStore);

  await signOut();

  const refreshRequest = { refreshToken: session?.refreshToken, requestId: 'request' };
  await expect(callApi(null, 'POST', '/v1/auth/refresh', refreshRequest)).rejects.toThrow('401');
});

it('erases the database while offline', async () => {
  const phone = await renderSignedInApp(await createOwner());
  phone.device.setConnected(false);

  await signOut();

  expect(phone.sqlDriver.listDatabaseNames()).toEqual([]);
});

it('erases the database when the API never responds', async () => {
  const phone = await renderSignedInApp(await createOwner());
  phone.network.holdRequest({ method: 'DELETE' });

  await signOut();

  expect(phone.sqlDriver.listDatabaseNames()).toEqual([]);
});

it('erases the database when another phone has already ended the session', async () => {
  const owner = await createOwner();
  const phone = await renderProfileTab(owner);
  const heldRequest = phone.network.holdRequest({ method: 'DELETE' });
  await pressButton('Sign out');
  await heldRequest.arrival;

  await callApi(owner, 'DELETE', '/v1/auth/sessions/others');
  heldRequest.release();

  await waitFor(() => expect(phone.sqlDriver.listDatabaseNames()).toEqual([]));
});

it('names a document with a change that is not backed up', async () => {
  const { phone } = await renderAppWithCertificate({ validUntil: '2027-04-10' });
  phone.device.setConnected(false);
  await openTab('Reminders');
  await pressButton('Dismiss');
  await screen.findByText('Dismissed');

  await signOut();

  expect(phone.dialogs.confirmations).toMatchObject([
    {
      message: 'Not backed up yet:\n• First aid\n\nIf you sign out now, this is lost for good.',
      confirmLabel: 'Discard and sign out',
    },
  ]);
});

it('names an unsaved scan', async () => {
  const phone = await renderSignedInApp(await createOwner());
  await startScan(phone, await createJpegs(2));
  await restartApp(phone);

  await signOut();

  expect(phone.dialogs.confirmations[0]?.message).toMatch(
    /^2 scanned pages are not in your vault yet/,
  );
});

it('stays signed in when the confirmation is cancelled', async () => {
  const phone = await renderProfileTab(await createOwner());
  phone.dialogs.queueAnswer(false);

  await pressButton('Sign out');
  await waitFor(() => expect(phone.dialogs.confirmations).toHaveLength(1));
  await restartApp(phone);

  expect(await screen.findByTestId('tab-Profile')).toBeOnTheScreen();
});

it('signs out other phones', async () => {
  const otherPhone = await createOwner();
  await renderProfileTab(otherPhone);

  await pressButton('Sign out other phones');
  await screen.findByText('All your other phones are signed out.');

  await expect(getSnapshot(otherPhone)).rejects.toThrow('401');
});
