import { screen, waitFor } from '@testing-library/react-native';
import { decodeQrCode } from '../../../test/links/decode-qr-code';
import {
  expireLinkOnPhone,
  renderFairMode,
  renderLinkDetail,
} from '../../../test/links/link-actions';
import { createFairLink, createNamedOwner, getNewestLink } from '../../../test/links/link-owner';
import { submitContact, submitContacts } from '../../../test/links/recipient';
import { renderSignedInApp, restartApp } from '../../../test/render-app';
import {
  enterText,
  leaveScreen,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/user-actions';

async function renderQrCode() {
  const owner = await createNamedOwner('pro');
  const link = await createFairLink(owner);
  const phone = await renderFairMode(owner);
  await pressButton('Show the QR code');
  return { link, phone };
}

it('recommends the app lock while it is off', async () => {
  const owner = await createNamedOwner('pro');
  await createFairLink(owner);

  await renderFairMode(owner);

  expect(await screen.findByText(/turn on the app lock under Profile/)).toBeOnTheScreen();
});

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
  await pressControl('radio', 'Hamburg');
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

it('polls only the first page of contacts', async () => {
  const owner = await createNamedOwner('pro');
  const link = await createFairLink(owner);
  await submitContacts(link, 101);
  const { network } = await renderFairMode(owner);
  await pressButton('Show the QR code');
  await screen.findByText('101 contacts');

  await submitContact(link);

  await screen.findByText('102 contacts');
  expect(network.requests.filter(({ path }) => path.includes('cursor='))).toHaveLength(1);
});

it('replaces the QR code when its link expires', async () => {
  const { link, phone } = await renderQrCode();

  expireLinkOnPhone(phone, link);

  expect(await screen.findByText('This fair link has expired')).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

it('stops saying offline that the QR code works when its link expires', async () => {
  const { link, phone } = await renderQrCode();
  phone.device.setConnected(false);
  await screen.findByText('Offline. The QR code still works.');

  expireLinkOnPhone(phone, link);

  await screen.findByText('The counter is not up to date.');
  expect(screen.queryByText('Offline. The QR code still works.')).toBeNull();
});

it('offers to extend an expired fair link instead of its QR code', async () => {
  const owner = await createNamedOwner('pro');
  const link = await createFairLink(owner);
  expireLinkOnPhone(await renderFairMode(owner), link);

  await pressButton('Extend expiry');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Show the QR code' })).toBeOnTheScreen();
});

it('returns from the contacts to the QR code', async () => {
  const { link } = await renderQrCode();
  await pressButton('0 contacts');

  await leaveScreen('No contacts yet');

  expect(await decodeQrCode()).toBe(link.url);
});

it('opens the QR code from Link Detail', async () => {
  const owner = await createNamedOwner('pro');
  await renderLinkDetail(owner, await createFairLink(owner));

  await pressButton('Show the QR code');

  expect(await screen.findByRole('button', { name: 'Leave fair mode' })).toBeOnTheScreen();
});
