import { screen } from '@testing-library/react-native';
import { addDays, countDaysBetween, getCalendarDate } from '@vault/domain';
import { callApi, createOwner } from '../../../../test/api-owner';
import {
  findPlansScreen,
  renderLinksTab,
  renderNewLinkEditor,
  submitLink,
} from '../../../../test/links/link-actions';
import { createNamedOwner, getNewestLink } from '../../../../test/links/link-owner';
import { createRecipient } from '../../../../test/links/recipient';
import { enterText, leaveScreen, pressButton, pressControl } from '../../../../test/user-actions';

it('saves every entered field', async () => {
  const owner = await createNamedOwner('pro');
  await renderNewLinkEditor(owner);

  await enterText('Label', ' Nordwerk ');
  await enterText('Recipient name', 'Jane Doe');
  await enterText('Message', 'Thank you for the call.');
  for (const name of [
    'Live mode',
    'Hide age',
    'Hide gender',
    'Watermark',
    'E-mail on first view',
  ]) {
    await pressControl('switch', name);
  }
  await submitLink('Create link');

  expect(await getNewestLink(owner)).toMatchObject({
    label: 'Nordwerk',
    recipientName: 'Jane Doe',
    message: 'Thank you for the call.',
    includeNewDocuments: false,
    hideAge: false,
    hideGender: false,
    watermark: false,
    notifyOnFirstAccess: true,
  });
});

it("starts with the profile's visibility defaults", async () => {
  const owner = await createNamedOwner('free');
  await callApi(owner, 'PATCH', '/v1/profile', { hideAgeByDefault: false });

  await renderNewLinkEditor(owner);

  expect(screen.getByRole('switch', { name: 'Hide age' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Hide gender' })).toBeChecked();
});

it('opens the share sheet with the URL of the new link', async () => {
  const owner = await createNamedOwner('free');
  const phone = await renderNewLinkEditor(owner);

  await submitLink('Create link');

  expect(phone.sharing.sharedUrls).toEqual([(await getNewestLink(owner)).url]);
});

describe('display name', () => {
  it('is required when the profile has none', async () => {
    await renderNewLinkEditor(await createOwner());

    await pressButton('Create link');

    expect(await screen.findByHintText('Fill in this field.')).toHaveAccessibleName('Your name');
  });

  it('is on the recipient page as soon as the link exists', async () => {
    const owner = await createOwner();
    await renderNewLinkEditor(owner);

    await enterText('Your name', 'Olena Koval');
    await submitLink('Create link');

    expect(await createRecipient(await getNewestLink(owner)).readPage()).toContain('Olena Koval');
  });
});

describe('expiry', () => {
  it('defaults to 30 days', async () => {
    const phone = await renderLinksTab(await createNamedOwner('free'));
    phone.clock.setNow('2027-01-07T12:00:00Z');

    await pressButton('New link');

    expect(await screen.findByLabelText('Expiry date')).toHaveDisplayValue('6 Feb 2027');
  });

  it('saves a quick choice', async () => {
    const owner = await createNamedOwner('free');
    await renderNewLinkEditor(owner);

    await pressControl('radio', '90 days');
    await submitLink('Create link');

    const { createdAt, lastDay } = await getNewestLink(owner);
    const creationDate = getCalendarDate(new Date(createdAt), 'Europe/Berlin');
    expect(countDaysBetween(creationDate, lastDay)).toBe(90);
  });

  it('saves the last allowed day', async () => {
    const owner = await createNamedOwner('free');
    const lastDay = addDays(getCalendarDate(new Date(), 'Europe/Berlin'), 365);
    await renderNewLinkEditor(owner);

    await enterText('Expiry date', lastDay);
    await submitLink('Create link');

    expect((await getNewestLink(owner)).lastDay).toBe(lastDay);
  });

  it.each(['06.01.2027', '08.01.2028'])('refuses %s on 7 January 2027', async (date) => {
    const phone = await renderLinksTab(await createNamedOwner('free'));
    phone.clock.setNow('2027-01-07T12:00:00Z');
    await pressButton('New link');

    await enterText('Expiry date', date);
    await pressButton('Create link');

    expect(
      await screen.findByText('Choose a date between today and 365 days from now.'),
    ).toBeOnTheScreen();
  });
});

describe('PIN', () => {
  it('suggests 6 digits', async () => {
    await renderNewLinkEditor(await createNamedOwner('pro'));

    await pressControl('switch', 'PIN protection');

    expect(screen.getByLabelText('PIN')).toHaveDisplayValue(/^\d{6}$/);
  });

  it.each(['', '123', '1234567', '12a4'])('refuses "%s"', async (pin) => {
    await renderNewLinkEditor(await createNamedOwner('pro'));
    await pressControl('switch', 'PIN protection');

    await enterText('PIN', pin);
    await pressButton('Create link');

    expect(await screen.findByText('Enter 4 to 6 digits.')).toBeOnTheScreen();
  });

  it('protects the link, with its leading zeros', async () => {
    const owner = await createNamedOwner('pro');
    await renderNewLinkEditor(owner);
    await pressControl('switch', 'PIN protection');

    await enterText('PIN', '004711');
    await submitLink('Create link');

    const recipient = createRecipient(await getNewestLink(owner));
    await recipient.submitForm('/pin', { pin: '4711' });
    expect(await recipient.readPage()).not.toContain('Mara Beispiel');
    await recipient.submitForm('/pin', { pin: '004711' });
    expect(await recipient.readPage()).toContain('Mara Beispiel');
  });

  it('can be copied after saving', async () => {
    const phone = await renderNewLinkEditor(await createNamedOwner('pro'));
    await pressControl('switch', 'PIN protection');
    await enterText('PIN', '004711');
    await submitLink('Create link');

    await pressButton('Copy PIN');

    expect(phone.sharing.copiedTexts).toEqual(['004711']);
  });
});

describe('on the free tier', () => {
  it.each(['PIN protection', 'Watermark', 'E-mail on first view'])(
    'opens the plans screen for "%s"',
    async (name) => {
      await renderNewLinkEditor(await createNamedOwner('free'));

      await pressControl('switch', name);

      expect(await findPlansScreen()).toBeOnTheScreen();
    },
  );

  it('leaves the option off when the plans screen closes without a purchase', async () => {
    await renderNewLinkEditor(await createNamedOwner('free'));
    await pressControl('switch', 'Watermark');

    await leaveScreen('Restore purchases');

    expect(await screen.findByRole('switch', { name: 'Watermark' })).not.toBeChecked();
  });

  it('continues with the unsaved form and the requested option after a purchase', async () => {
    const owner = await createNamedOwner('free');
    await renderNewLinkEditor(owner);
    await enterText('Label', 'Nordwerk');
    await pressControl('switch', 'Watermark');

    await pressButton(/^Get Pro/);
    await screen.findByRole('switch', { name: 'Watermark', checked: true });
    await submitLink('Create link');

    expect(await getNewestLink(owner)).toMatchObject({ label: 'Nordwerk', watermark: true });
  });
});
