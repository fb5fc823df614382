import { screen, waitFor } from '@testing-library/react-native';
import { createDocument, getSnapshot } from '../../../test/api-owner';
import {
  expectScheduledTimes,
  renderAppWithCertificate,
} from '../../../test/reminders/reminder-app';
import { openTab, pressButton, selectOption } from '../../../test/user-actions';

it('lists certificates by days left', async () => {
  const { owner, phone } = await renderAppWithCertificate({ validUntil: '2027-01-08' });
  await createDocument(owner, { title: 'Forklift', validUntil: '2027-01-06' });
  await createDocument(owner, { title: 'Welder', validUntil: '2028-01-07' });
  await createDocument(owner, { title: 'Crane', validUntil: '2027-01-07' });
  phone.device.setAppState('active');

  await openTab('Reminders');
  await screen.findByText('Crane');

  expect(screen.root).toHaveTextContent(
    /Forklift.*Expired.*Crane.*Last day.*First aid.*1 day left.*Welder.*365 days left/,
  );
});

describe('with several certificates that expired over a year ago', () => {
  beforeEach(async () => {
    const { owner, phone } = await renderAppWithCertificate({ validUntil: '2027-01-08' });
    await createDocument(owner, { title: 'Forklift', validUntil: '2013-05-01' });
    await createDocument(owner, { title: 'Crane', validUntil: '2015-05-01' });
    phone.device.setAppState('active');
    await openTab('Reminders');
  });

  it('collapses them into one row', async () => {
    await screen.findByText('2 expired over a year ago');

    expect(screen.queryByText('Forklift')).not.toBeOnTheScreen();
  });

  it('lists them by days left when that row is pressed', async () => {
    await pressButton('2 expired over a year ago');

    expect(screen.root).toHaveTextContent(/Forklift.*Crane.*First aid/);
  });
});

it('updates the days left on foreground', async () => {
  const { phone } = await renderAppWithCertificate({ validUntil: '2027-02-16' });
  await openTab('Reminders');
  await screen.findByText('40 days left');

  phone.clock.setNow('2027-01-09T00:30:00+01:00');
  phone.device.setAppState('active');

  expect(await screen.findByText('38 days left')).toBeOnTheScreen();
});

it('applies a new lead time to the notification and the server', async () => {
  const { owner, phone } = await renderAppWithCertificate({ validUntil: '2027-04-10' });
  await openTab('Reminders');

  await selectOption('30 days before', '7 days before');

  await expectScheduledTimes(phone, ['2027-04-03T09:00:00+02:00']);
  await waitFor(async () =>
    expect((await getSnapshot(owner)).documents).toMatchObject([{ reminderLeadDays: 7 }]),
  );
});

it('cancels the notification of a dismissed reminder', async () => {
  const { phone } = await renderAppWithCertificate({ validUntil: '2027-04-10' });
  await expectScheduledTimes(phone, ['2027-03-11T09:00:00+01:00']);
  await openTab('Reminders');

  await pressButton('Dismiss');

  await expectScheduledTimes(phone, []);
});

it('schedules the notification when a dismissal is undone', async () => {
  const { phone } = await renderAppWithCertificate({
    validUntil: '2027-04-10',
    reminderDismissedFor: '2027-04-10',
  });
  await openTab('Reminders');

  await pressButton('Undo dismissal');

  await expectScheduledTimes(phone, ['2027-03-11T09:00:00+01:00']);
});

it('opens the Scanner for a renewal', async () => {
  await renderAppWithCertificate({ validUntil: '2027-01-06' });
  await openTab('Reminders');

  await pressButton('Add renewal');

  expect(await screen.findByText('Renews “First aid”.')).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  async function renderDeniedReminders() {
    const { phone } = await renderAppWithCertificate(
      { validUntil: '2027-04-10' },
      { permission: 'denied' },
    );
    await openTab('Reminders');
    await screen.findByText('Notifications are off');
    return phone;
  }

  it('opens the system settings from the banner', async () => {
    const phone = await renderDeniedReminders();

    await pressButton('Open settings');

    expect(phone.device.state.openSettingsCount).toBe(1);
  });

  it('recovers when the user returns with the permission granted', async () => {
    const phone = await renderDeniedReminders();

    phone.notifications.setPermission('granted');
    phone.device.setAppState('active');

    await expectScheduledTimes(phone, ['2027-03-11T09:00:00+01:00']);
    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
  });
});

describe('on the free tier', () => {
  beforeEach(async () => {
    await renderAppWithCertificate({ validUntil: '2027-02-16' }, { tier: 'free' });
    await openTab('Reminders');
  });

  it('shows the days left without a lead time', async () => {
    expect(await screen.findByText('40 days left')).toBeOnTheScreen();
    expect(screen.queryByText('30 days before')).not.toBeOnTheScreen();
  });

  it('opens the plans from the banner', async () => {
    await pressButton('See plans');

    expect(await screen.findByText('Expiry reminders are part of Pro.')).toBeOnTheScreen();
  });
});
