import { screen } from '@testing-library/react-native';
import { createOwner } from '../../test/api-owner';
import { renderApp } from '../../test/render-app';
import { createPhoneWithQueuedPaySlip } from '../../test/sync/offline-phones';
import { openTab, pressButton } from '../../test/user-actions';

afterEach(() => jest.restoreAllMocks());

it('offers a restart after a rendering error, which reopens the vault', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { phone } = await createPhoneWithQueuedPaySlip(await createOwner());
  phone.device.setConnected(false);
  await renderApp(phone);
  await screen.findByTestId('tab-Vault');
  // The Vault reads the clock while it renders.
  const getNow = jest.spyOn(phone.clock, 'getNow').mockImplementation(() => {
    throw new Error('getNow failed');
  });
  await openTab('Vault');
  await screen.findByText('Your saved documents are safe.');
  getNow.mockRestore();

  await pressButton('Restart');
  await openTab('Vault');

  expect(await screen.findByText('Pay slip May')).toBeOnTheScreen();
  expect(consoleError).toHaveBeenCalled();
});
