import { screen } from '@testing-library/react-native';
import { expectScheduledTimes, renderAppWithCertificate } from '../reminders/reminder-app';
import { openTab } from '../user-actions';

it('schedules a reminder 30 days before a valid-until date that is 40 days ahead', async () => {
  const { phone } = await renderAppWithCertificate(
    { certType: 'first_aid', validUntil: '2027-02-16', reminderLeadDays: 30 },
    { tier: 'pro' },
  );

  await openTab('Reminders');

  expect(await screen.findByText('40 days left')).toBeOnTheScreen();
  expect(screen.getByText(/^Reminder on 17 Jan 2027/)).toBeOnTheScreen();
  await expectScheduledTimes(phone, ['2027-01-17T09:00:00+01:00']);
});
