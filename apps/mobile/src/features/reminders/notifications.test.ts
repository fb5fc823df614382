import { screen, waitFor } from '@testing-library/react-native';
import {
  callApi,
  createDocument,
  createOwner,
  setPurchaseState,
  updateDocument,
} from '../../../test/api-owner';
import { signInWithCode } from '../../../test/auth/sign-in';
import { simulateOutage } from '../../../test/plans/purchase-actions';
import {
  expectScheduledTimes,
  renderAppWithCertificate,
} from '../../../test/reminders/reminder-app';
import { renderApp, renderSignedInApp, restartApp } from '../../../test/render-app';
import { openTab } from '../../../test/user-actions';

const NOTIFY_AT = '2027-03-11T09:00:00+01:00';

async function renderAppWithScheduledNotification() {
  const app = await renderAppWithCertificate({ validUntil: '2027-04-10', reminderLeadDays: 30 });
  await expectScheduledTimes(app.phone, [NOTIFY_AT]);
  return app;
}

it('has one notification for 2027-04-10 after three app starts', async () => {
  const { phone } = await renderAppWithScheduledNotification();

  await restartApp(phone);
  await openTab('Reminders');
  await restartApp(phone);
  await openTab('Reminders');

  expect(phone.notifications.listScheduled()).toMatchObject([
    {
      body: '“First aid” is valid until 10 Apr 2027.',
      notifyAt: new Date('2027-03-11T09:00:00+01:00'),
    },
  ]);
});

it('moves the notification to 09:00 of a new time zone on foreground', async () => {
  const { phone } = await renderAppWithScheduledNotification();

  phone.device.setTimeZone('America/New_York');
  phone.device.setAppState('active');

  await expectScheduledTimes(phone, ['2027-03-11T09:00:00-05:00']);
});

it.each([
  ['had passed when it was set', '2027-01-31'],
  ['fired as scheduled', '2027-02-08'],
])('notifies once across a restart for a reminder that %s', async (_case, validUntil) => {
  const { owner, phone } = await renderAppWithCertificate({ validUntil });
  const { listDisplayed, listScheduled } = phone.notifications;
  await waitFor(() => expect([...listDisplayed(), ...listScheduled()]).toHaveLength(1));

  phone.clock.setNow('2027-01-10T12:00:00+01:00');
  // Its notification shows that the restarted app has reconciled.
  await createDocument(owner, { validUntil: '2027-04-10' });
  await restartApp(phone);
  await expectScheduledTimes(phone, [NOTIFY_AT]);

  expect(listDisplayed()).toHaveLength(1);
});

it('removes the title when the document becomes private', async () => {
  const { owner, certificate, phone } = await renderAppWithScheduledNotification();

  await updateDocument(owner, certificate.id, { isPrivate: true });
  phone.device.setAppState('active');

  await waitFor(() =>
    expect(phone.notifications.listScheduled()).toMatchObject([
      { title: 'Time to renew', body: 'A private document is valid until 10 Apr 2027.' },
    ]),
  );
});

it('removes a displayed notification when its document becomes private', async () => {
  const { owner, certificate, phone } = await renderAppWithCertificate({
    validUntil: '2027-01-31',
  });
  await waitFor(() => expect(phone.notifications.listDisplayed()).toHaveLength(1));

  await updateDocument(owner, certificate.id, { isPrivate: true });
  phone.device.setAppState('active');

  await waitFor(() => expect(phone.notifications.listDisplayed()).toEqual([]));
});

it('cancels the notification after a downgrade', async () => {
  const { owner, phone } = await renderAppWithScheduledNotification();

  await setPurchaseState(owner, 'revoked');
  phone.device.setAppState('active');

  await expectScheduledTimes(phone, []);
});

it('keeps the notification during the 72-hour fallback', async () => {
  const { phone } = await renderAppWithScheduledNotification();

  await simulateOutage(phone, 73);
  await openTab('Reminders');
  await screen.findByText('Pro is paused on this phone');

  await expectScheduledTimes(phone, [NOTIFY_AT]);
});

it('removes the notifications of the previous account when another one signs in', async () => {
  const { owner, phone } = await renderAppWithScheduledNotification();
  await createDocument(owner, { validUntil: '2027-01-31' });
  phone.device.setAppState('active');
  await waitFor(() => expect(phone.notifications.listDisplayed()).toHaveLength(1));
  const { email } = await createOwner();

  await callApi(owner, 'DELETE', '/v1/auth/sessions/others');
  phone.device.setAppState('active');
  await signInWithCode(email);
  await screen.findByTestId('tab-Reminders');

  expect(phone.notifications.listScheduled()).toEqual([]);
  expect(phone.notifications.listDisplayed()).toEqual([]);
});

it('requests no permission before the first reminder', async () => {
  const phone = await renderSignedInApp(await createOwner({ tier: 'pro' }));

  await openTab('Reminders');
  await screen.findByText('Nothing expires');

  expect(await phone.notifications.getPermission()).toBe('undetermined');
});

it('requests the permission only once', async () => {
  const { phone } = await renderAppWithScheduledNotification();
  const requestPermission = jest.spyOn(phone.notifications, 'requestPermission');

  phone.notifications.setPermission('denied');
  await restartApp(phone);
  await expectScheduledTimes(phone, []);

  expect(requestPermission).not.toHaveBeenCalled();
});

it('opens the document when its notification is pressed', async () => {
  const { certificate, phone } = await renderAppWithScheduledNotification();

  phone.notifications.pressNotification(certificate.id);

  expect(await screen.findByRole('heading', { name: 'First aid' })).toBeOnTheScreen();
});

it('opens the document when its notification starts the app', async () => {
  const { certificate, phone } = await renderAppWithScheduledNotification();
  await screen.unmountAsync();

  phone.notifications.pressNotification(certificate.id);
  await renderApp(phone);

  expect(await screen.findByRole('heading', { name: 'First aid' })).toBeOnTheScreen();
});
