import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import { createOwner } from '../../../test/api-owner';
import {
  lockApp,
  renderAppWithLock,
  setAppState,
  suspendApp,
} from '../../../test/lock/lock-actions';
import { openMigratedDatabase } from '../../../test/migrated-database';
import {
  createSignedInPhone,
  renderApp,
  renderSignedInApp,
  restartApp,
} from '../../../test/render-app';
import { enterText, pressButton } from '../../../test/user-actions';
import { writeSetting } from '../../database/settings';

const LOCKED_TITLE = 'Your vault is locked';

describe('at start', () => {
  it('mounts no content while authentication fails', async () => {
    const phone = await renderAppWithLock();
    phone.deviceAuthenticator.setResult('failure');

    await restartApp(phone);

    expect(await screen.findByText(LOCKED_TITLE)).toBeVisible();
    expect(screen.queryByTestId('tab-Timeline', { includeHiddenElements: true })).toBeNull();
  });

  it('locks when its setting cannot be read', async () => {
    const owner = await createOwner();
    const phone = await createSignedInPhone(owner);
    const connection = await openMigratedDatabase(phone, owner.userId);
    await writeSetting(connection, { name: 'isAppLockEnabled', schema: z.string() }, 'invalid');
    await connection.close();
    phone.deviceAuthenticator.setResult('failure');

    await renderApp(phone);

    expect(await screen.findByText(LOCKED_TITLE)).toBeVisible();
  });

  it('opens after one prompt that needs no tap', async () => {
    const phone = await renderAppWithLock();

    await restartApp(phone);

    expect(await screen.findByTestId('tab-Timeline')).toBeVisible();
    expect(phone.deviceAuthenticator.promptTitles).toEqual(['Confirm that it is you']);
  });

  it('opens when the device no longer has a passcode', async () => {
    const phone = await renderAppWithLock();
    phone.deviceAuthenticator.setResult('unavailable');

    await restartApp(phone);

    expect(await screen.findByTestId('tab-Timeline')).toBeVisible();
  });
});

describe('on return to the foreground', () => {
  it.each([
    { durationMs: 119_999, promptCount: 0 },
    { durationMs: 120_000, promptCount: 1 },
  ])('prompts $promptCount times after $durationMs ms', async ({ durationMs, promptCount }) => {
    const phone = await renderAppWithLock();

    await suspendApp(phone, durationMs);

    expect(await screen.findByTestId('tab-Timeline')).toBeVisible();
    expect(phone.deviceAuthenticator.promptTitles).toHaveLength(promptCount);
  });

  it('does not prompt while the lock is disabled', async () => {
    const phone = await renderSignedInApp(await createOwner());

    await suspendApp(phone, 3_600_000);

    expect(phone.deviceAuthenticator.promptTitles).toEqual([]);
  });

  it('locks although the clock was set back', async () => {
    const phone = await renderAppWithLock();
    phone.deviceAuthenticator.setResult('failure');

    await setAppState(phone, 'background');
    phone.device.advanceUptime(3_600_000);
    phone.clock.advanceTime(-3_600_000);
    await setAppState(phone, 'active');

    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
  });

  it('does not count the time that the app was only inactive', async () => {
    const phone = await renderAppWithLock();

    await setAppState(phone, 'inactive');
    phone.device.advanceUptime(3_600_000);
    await setAppState(phone, 'active');

    expect(phone.deviceAuthenticator.promptTitles).toEqual([]);
  });
});

describe.each(['inactive', 'background'] as const)('a prompt that makes the app %s', (appState) => {
  it('does not repeat after it is cancelled', async () => {
    const phone = await renderAppWithLock();
    await lockApp(phone);

    await setAppState(phone, appState);
    await setAppState(phone, 'active');

    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
    expect(phone.deviceAuthenticator.promptTitles).toHaveLength(1);
  });

  it('unlocks when its result arrives before the app is active', async () => {
    const phone = await renderAppWithLock();
    await lockApp(phone);
    phone.deviceAuthenticator.setResult('success');

    await setAppState(phone, appState);
    phone.device.advanceUptime(3_600_000);
    await pressButton('Unlock');
    await setAppState(phone, 'active');

    expect(screen.getByTestId('tab-Timeline')).toBeVisible();
    expect(phone.deviceAuthenticator.promptTitles).toHaveLength(2);
  });
});

describe('concealment', () => {
  it('begins when the app enters the background', async () => {
    const phone = await renderAppWithLock();
    const content = screen.getByText('Add first position');

    await setAppState(phone, 'background');

    expect(content).not.toBeVisible();
  });

  it('leaves a screen reader only the Unlock button while a bottom sheet is open', async () => {
    const phone = await renderAppWithLock();
    await pressButton('Add first position');
    await pressButton('Start month');

    await lockApp(phone);

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  it('hides open alerts', async () => {
    const phone = await renderAppWithLock();

    await lockApp(phone);

    expect(phone.device.state.areAlertsHidden).toBe(true);
  });

  it('keeps the input of an unsaved form', async () => {
    const phone = await renderAppWithLock();
    await pressButton('Add first position');
    await enterText('Title', 'Electrician');
    await lockApp(phone);

    phone.deviceAuthenticator.setResult('success');
    await pressButton('Unlock');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Electrician');
  });
});
