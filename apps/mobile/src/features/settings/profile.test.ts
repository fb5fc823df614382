import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { Profile } from '@vault/domain';
import {
  callApi,
  createLink,
  createOwner,
  getSnapshot,
  setPurchaseState,
  type Owner,
} from '../../../test/api-owner';
import { renderProfileTab } from '../../../test/settings/account-actions';
import { enterText, pressButton } from '../../../test/user-actions';

async function expectServerProfile(owner: Owner, expected: Partial<Profile>): Promise<void> {
  await waitFor(async () => expect((await getSnapshot(owner)).profile).toMatchObject(expected));
}

it('saves the profile', async () => {
  const owner = await createOwner();
  await renderProfileTab(owner);

  await pressButton('Edit profile');
  await enterText('Display name', ' Mara Yılmaz ');
  await enterText('Headline', 'Electrician');
  await enterText('Contact e-mail', 'Mara@Example.org');
  await enterText('Phone number', '+49 170 1234567');
  await enterText('Birth date', '3.5.1988');
  await enterText('Gender', 'female');
  await pressButton('Save');

  await expectServerProfile(owner, {
    displayName: 'Mara Yılmaz',
    headline: 'Electrician',
    contactEmail: 'mara@example.org',
    contactPhone: '+49 170 1234567',
    birthDate: '1988-05-03',
    gender: 'female',
  });
});

it('shows an edit that was saved offline', async () => {
  const phone = await renderProfileTab(await createOwner());
  phone.device.setConnected(false);

  await pressButton('Edit profile');
  await enterText('Display name', 'Mara');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Mara' })).toBeOnTheScreen();
});

it('keeps a field that another phone changed during the edit', async () => {
  const owner = await createOwner();
  await renderProfileTab(owner);
  await pressButton('Edit profile');
  await enterText('Display name', 'Mara');

  await callApi(owner, 'PATCH', '/v1/profile', { headline: 'Electrician' });
  await pressButton('Save');

  await expectServerProfile(owner, { displayName: 'Mara', headline: 'Electrician' });
});

it.each([
  ['Display name', ' ', 'Fill in this field.'],
  ['Birth date', '08.01.2027', 'This date cannot be in the future.'],
  ['Birth date', '31.02.1988', 'Enter a date such as 31/03/2024.'],
  ['Contact e-mail', 'mara@', 'Enter an e-mail address such as name@example.com.'],
])('refuses the %s "%s"', async (label, text, expectedMessage) => {
  const phone = await renderProfileTab(await createOwner());
  phone.clock.setNow('2027-01-07T12:00:00+01:00');

  await pressButton('Edit profile');
  await enterText(label, text);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it.each([
  ['Hide age', { hideAgeByDefault: false }],
  ['Hide gender', { hideGenderByDefault: false }],
  ['Reminder e-mails', { sendReminderEmails: false }],
])('switches "%s" off', async (label, expected) => {
  const owner = await createOwner();
  await renderProfileTab(owner);

  await fireEventAsync.press(await screen.findByText(label));

  await expectServerProfile(owner, expected);
});

describe('after a downgrade within the free limits', () => {
  it('names the features that are switched off', async () => {
    const owner = await createOwner({ tier: 'pro' });
    await setPurchaseState(owner, 'revoked');

    await renderProfileTab(owner);

    expect(await screen.findByText(/and reminders are switched off/)).toBeOnTheScreen();
  });

  it.each([{ watermark: true }, { watermark: false, pin: '004711' }])(
    'explains what happens to a link with %j',
    async (fields) => {
      const owner = await createOwner({ tier: 'pro' });
      await createLink(owner, fields);
      await setPurchaseState(owner, 'revoked');

      await renderProfileTab(owner);

      expect(await screen.findByText('You are on the free plan')).toBeOnTheScreen();
    },
  );
});

it('opens the imprint', async () => {
  const phone = await renderProfileTab(await createOwner());

  await pressButton('Imprint');

  expect(phone.device.state.openedUrls).toEqual([`${phone.apiUrl}/imprint`]);
});

it.each([/^Set a password/, /^Sign out other phones/, /^Export my data/])(
  'shows "Sign-in unavailable" for %s while the API is unreachable',
  async (buttonName) => {
    const phone = await renderProfileTab(await createOwner());
    phone.network.setApiReachable(false);

    await pressButton(buttonName);

    expect(await screen.findByText('Sign-in unavailable')).toBeOnTheScreen();
  },
);
