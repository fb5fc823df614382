import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createOwner } from '../../test/api-owner';
import { createSignedInPhone, renderApp } from '../../test/render-app';
import { pressButton } from '../../test/user-actions';

async function renderFailedFirstSync() {
  const phone = await createSignedInPhone(await createOwner());
  phone.network.setApiReachable(false);
  await renderApp(phone);
  await screen.findByText('Your vault could not be loaded');
  return phone;
}

it('announces the failure to VoiceOver', async () => {
  const announceMessage = jest
    .spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
    .mockClear();

  await renderFailedFirstSync();

  await waitFor(() =>
    expect(announceMessage).toHaveBeenCalledWith('Your vault could not be loaded', { queue: true }),
  );
});

it('opens the Timeline once the API answers', async () => {
  const phone = await renderFailedFirstSync();

  phone.network.setApiReachable(true);

  expect(await screen.findByText('Add first position')).toBeOnTheScreen();
});

it('lets the user sign out while the first sync fails', async () => {
  await renderFailedFirstSync();

  await pressButton('Sign out');

  expect(await screen.findByText('Sign in or create an account')).toBeOnTheScreen();
});
