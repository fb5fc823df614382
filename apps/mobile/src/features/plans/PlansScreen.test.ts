import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  callApi,
  createLink,
  createOwner,
  getSnapshot,
  setPurchaseState,
} from '../../../test/api-owner';
import { openPlans, simulateOutage } from '../../../test/plans/purchase-actions';
import { renderSignedInApp } from '../../../test/render-app';
import { renderProfileTab } from '../../../test/settings/account-actions';
import { enterText, openTab, pressButton, pressControl } from '../../../test/user-actions';

it('loads the prices again after the store failed', async () => {
  const phone = await renderSignedInApp(await createOwner());
  phone.purchases.setStoreAvailable(false);
  await openPlans();
  await screen.findByText(/^The store cannot be reached/);

  phone.purchases.setStoreAvailable(true);
  await pressButton('Retry');

  expect(await screen.findByText('€2.99 a month')).toBeOnTheScreen();
});

it.each([
  ['Terms of use', '/terms'],
  ['Privacy notice', '/privacy'],
])('opens "%s" on the address of the API', async (buttonName, expectedPath) => {
  const phone = await renderSignedInApp(await createOwner());
  await openPlans();

  await pressButton(buttonName);

  expect(phone.device.state.openedUrls).toEqual([phone.apiUrl + expectedPath]);
});

it('opens the subscription page of the store', async () => {
  const phone = await renderSignedInApp(await createOwner());
  await openPlans();

  await pressButton(/^Manage subscription/);

  await waitFor(() =>
    expect(phone.device.state.openedUrls).toEqual(['https://store.example/subscriptions']),
  );
});

it('returns to the unsaved form after a purchase', async () => {
  await renderSignedInApp(await createOwner());
  await openTab('Links');
  await pressButton('New link');
  await enterText('Label', 'Nordwerk');
  await pressControl('switch', /^Watermark/);
  await screen.findByText('Watermarks are part of Pro.');

  await pressButton(/^Get Pro/);

  expect(await screen.findByLabelText('Label')).toHaveDisplayValue('Nordwerk');
});

it('tells a subscriber that Lifetime does not end the subscription', async () => {
  const owner = await createOwner();
  await setPurchaseState(owner, 'monthly');
  await renderProfileTab(owner);
  await pressButton('Change plan');

  await fireEventAsync.press(await screen.findByText('Lifetime'));

  expect(screen.getByText(/^Buying Lifetime does not end your subscription/)).toBeOnTheScreen();
});

describe('at the link limit', () => {
  async function renderLinkLimit({ msAfterExpiry }: { msAfterExpiry: number }) {
    const owner = await createOwner();
    const link = await createLink(owner);
    const phone = await renderSignedInApp(owner);
    phone.clock.setNow(link.expiresAt);
    phone.clock.advanceTime(msAfterExpiry);
    await openTab('Links');
    await pressButton('New link');
    await screen.findByText(/^The free plan includes 1 link/);
    return owner;
  }

  it('does not offer to replace an active link', async () => {
    await renderLinkLimit({ msAfterExpiry: -3600_000 });

    expect(screen.queryByText('Withdraw and create new')).not.toBeOnTheScreen();
  });

  it('extends an expired link', async () => {
    await renderLinkLimit({ msAfterExpiry: 0 });

    await pressButton('Extend');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Application/ })).toHaveTextContent(
      /active/i,
    );
  });

  it('withdraws an expired link and opens Link Editor', async () => {
    const owner = await renderLinkLimit({ msAfterExpiry: 0 });

    await pressButton('Withdraw and create new');

    expect(await screen.findByRole('button', { name: 'Create link' })).toBeOnTheScreen();
    expect((await getSnapshot(owner)).links).toMatchObject([{ state: 'withdrawn' }]);
  });

  it('returns to an open Link Editor after withdrawing an expired link', async () => {
    const owner = await createOwner();
    await callApi(owner, 'PATCH', '/v1/profile', { displayName: 'Mara' });
    const phone = await renderSignedInApp(owner);
    phone.clock.advanceTime(40 * 24 * 3600_000);
    await openTab('Links');
    await pressButton('New link');
    await enterText('Label', 'Nordwerk');
    await createLink(owner);
    await pressButton('Create link');

    await pressButton('Withdraw and create new');

    expect(await screen.findByLabelText('Label')).toHaveDisplayValue('Nordwerk');
  });
});

it.each([
  [71, 0],
  [72, 1],
])(
  'after %i hours without the API, shows %i fallback notices',
  async (hourCount, expectedCount) => {
    const phone = await renderSignedInApp(await createOwner({ tier: 'pro' }));

    await simulateOutage(phone, hourCount);
    await openTab('Profile');
    await screen.findByText('Your plan');

    expect(screen.queryAllByText('Pro is paused on this phone')).toHaveLength(expectedCount);
  },
);

it('offers a subscriber no second plan during the 72-hour fallback', async () => {
  const owner = await createOwner();
  await setPurchaseState(owner, 'monthly');
  await simulateOutage(await renderSignedInApp(owner), 73);
  await openTab('Profile');

  await pressButton('Change plan');

  await screen.findByText('What Pro unlocks');
  expect(screen.queryByText(/^Choose a plan|^Loading prices/)).toBeNull();
});

it('says what a downgrade has switched off', async () => {
  const owner = await createOwner({ tier: 'pro' });
  await createLink(owner);
  await createLink(owner);
  await setPurchaseState(owner, 'revoked');

  await renderProfileTab(owner);

  expect(await screen.findByRole('status', { name: 'You are on the free plan' })).toHaveTextContent(
    /the access log and reminders are switched off/,
  );
});
