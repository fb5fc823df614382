import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { FakePlatform } from '../../../test/fakes/fake-platform';
import { createPdf } from '../../../test/fixtures/files';
import { decodeQrCode } from '../../../test/links/decode-qr-code';
import { expireLinkOnPhone, renderFairMode } from '../../../test/links/link-actions';
import { createFairLink, createNamedOwner, getNewestLink } from '../../../test/links/link-owner';
import { submitContact } from '../../../test/links/recipient';
import { toggleAppLock } from '../../../test/lock/lock-actions';
import { renderSignedInApp, restartApp } from '../../../test/render-app';
import { enterText, openTab, pressButton } from '../../../test/user-actions';

async function renderQrCode() {
  const owner = await createNamedOwner('pro');
  const link = await createFairLink(owner);
  const phone = await renderFairMode(owner);
  await pressButton('Show the QR code');
  return { link, phone };
}

it('creates a fair link and shows its QR code', async () => {
  const owner = await createNamedOwner('pro');
  await renderFairMode(owner);

  await pressButton('New fair link');
  await enterText('Fair name', 'Hamburg Job Fair');
  await pressButton('Create link');

  const url = await decodeQrCode();
  expect(await getNewestLink(owner)).toMatchObject({
    url,
    isFair: true,
    fairName: 'Hamburg Job Fair',
  });
});

it('shows the QR code and name of the chosen fair after an offline start', async () => {
  const owner = await createNamedOwner('pro');
  const link = await createFairLink(owner, { fairName: 'Hamburg' });
  await createFairLink(owner, { fairName: 'Cologne' });
  const phone = await renderSignedInApp(owner);
  phone.device.setConnected(false);
  await restartApp(phone);

  await openTab('Links');
  await pressButton('Fair mode');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Hamburg' }));
  await pressButton('Show the QR code');

  expect(await decodeQrCode()).toBe(link.url);
  expect(screen.getByText('Hamburg')).toBeOnTheScreen();
});

it('keeps the screen awake only while the QR code is shown', async () => {
  const { phone } = await renderQrCode();
  expect(phone.device.state.isKeepAwakeEnabled).toBe(true);

  await pressButton('Leave fair mode');

  await waitFor(() => expect(phone.device.state.isKeepAwakeEnabled).toBe(false));
});

it('counts a new contact without a tap', async () => {
  const { link } = await renderQrCode();
  await screen.findByText('0 contacts');

  await submitContact(link);

  expect(await screen.findByText('1 contact')).toBeOnTheScreen();
});

it('replaces the QR code when its link expires', async () => {
  const { link, phone } = await renderQrCode();

  expireLinkOnPhone(phone, link);

  expect(await screen.findByText('This fair link has expired')).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

describe('with the app lock on', () => {
  const exits: [string, (phone: FakePlatform) => Promise<void>][] = [
    ['the close button', () => pressButton('Leave fair mode')],
    ['the contact counter', () => pressButton('0 contacts')],
    [
      'a PDF from another app',
      async ({ pdfSource }) =>
        pdfSource.receivePdf({ fileName: 'cv.pdf', bytes: await createPdf() }),
    ],
  ];

  async function renderLockedQrCode(): Promise<FakePlatform> {
    const owner = await createNamedOwner('pro');
    await createFairLink(owner);
    const phone = await renderSignedInApp(owner);
    await toggleAppLock();
    await screen.findByRole('switch', { name: 'App lock', checked: true });
    await openTab('Links');
    await pressButton('Fair mode');
    await pressButton('Show the QR code');
    return phone;
  }

  it.each(exits)('stays on the QR code when authentication fails for %s', async (_name, leave) => {
    const phone = await renderLockedQrCode();
    phone.deviceAuthenticator.setResult('failure');

    await leave(phone);

    // The first prompt switched the lock on.
    await waitFor(() => expect(phone.deviceAuthenticator.promptTitles).toHaveLength(2));
    expect(screen.getByRole('button', { name: 'Leave fair mode' })).toBeOnTheScreen();
  });

  it.each(exits)('lets the authenticated owner leave through %s', async (_name, leave) => {
    const phone = await renderLockedQrCode();

    await leave(phone);

    await waitFor(() => expect(screen.queryAllByLabelText('Leave fair mode')).toHaveLength(0));
  });
});
