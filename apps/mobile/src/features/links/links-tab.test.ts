import { screen } from '@testing-library/react-native';
import { callApi, createLink } from '../../../test/api-owner';
import {
  expireLinkOnPhone,
  findPlansScreen,
  renderLinksTab,
} from '../../../test/links/link-actions';
import { createNamedOwner } from '../../../test/links/link-owner';
import { pressButton } from '../../../test/user-actions';

it('shows a link as expired once the clock passes its expiry, without a connection', async () => {
  const owner = await createNamedOwner('free');
  const link = await createLink(owner);
  const phone = await renderLinksTab(owner);
  await screen.findByText('Active');
  phone.device.setConnected(false);

  expireLinkOnPhone(phone, link);

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

it('lists withdrawn links last', async () => {
  const owner = await createNamedOwner('pro');
  await createLink(owner, { label: 'Older' });
  const newerLink = await createLink(owner, { label: 'Newer' });
  await callApi(owner, 'POST', `/v1/links/${newerLink.id}/withdraw`);

  await renderLinksTab(owner);

  expect(screen.root).toHaveTextContent(/Older.*Active.*Newer.*Withdrawn/);
});

it('counts an expired link toward the free limit', async () => {
  const owner = await createNamedOwner('free');
  const link = await createLink(owner);
  expireLinkOnPhone(await renderLinksTab(owner), link);
  await screen.findByText('Expired');

  await pressButton('New link');

  expect(await findPlansScreen()).toBeOnTheScreen();
});

it('does not count a withdrawn link toward the free limit', async () => {
  const owner = await createNamedOwner('free');
  const link = await createLink(owner);
  await callApi(owner, 'POST', `/v1/links/${link.id}/withdraw`);
  await renderLinksTab(owner);

  await pressButton('New link');

  expect(await screen.findByLabelText('Label')).toBeOnTheScreen();
});

it('opens the plans screen for fair mode on the free tier', async () => {
  await renderLinksTab(await createNamedOwner('free'));

  await pressButton('Fair mode');

  expect(await findPlansScreen()).toBeOnTheScreen();
});
