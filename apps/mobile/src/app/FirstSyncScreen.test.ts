import { screen } from '@testing-library/react-native';
import { createOwner } from '../../test/api-owner';
import { createSignedInPhone, renderApp } from '../../test/render-app';

it('explains a failed first sync, and opens the Timeline once the API answers', async () => {
  const phone = await createSignedInPhone(await createOwner());
  phone.network.setApiReachable(false);
  await renderApp(phone);
  await screen.findByText('Your vault could not be loaded');

  phone.network.setApiReachable(true);

  expect(await screen.findByText('Add first position')).toBeOnTheScreen();
});
