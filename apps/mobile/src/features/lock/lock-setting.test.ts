import { screen, waitFor } from '@testing-library/react-native';
import { createOwner } from '../../../test/api-owner';
import { renderAppWithLock, suspendApp, toggleAppLock } from '../../../test/lock/lock-actions';
import { renderApp, renderSignedInApp, restartApp, storeSession } from '../../../test/render-app';
import { FIRST_AID_PAGE, PAYSLIP_PAGE } from '../../../test/scanner/recognized-pages';
import { openTab } from '../../../test/user-actions';
import { saveDocument } from '../../../test/vault/vault-actions';

function getLockSwitch() {
  return screen.getByRole('switch', { name: 'App lock' });
}

describe('the switch', () => {
  it('hides the content in the app switcher while it is on', async () => {
    const phone = await renderAppWithLock();

    expect(phone.device.state.isPrivacyScreenEnabled).toBe(true);
  });

  it('stays on when authentication fails', async () => {
    const phone = await renderAppWithLock();
    phone.deviceAuthenticator.setResult('failure');

    await toggleAppLock();

    expect(getLockSwitch()).toBeChecked();
  });

  it('turns the lock off for later starts after authentication', async () => {
    const phone = await renderAppWithLock();
    await toggleAppLock();
    phone.deviceAuthenticator.setResult('failure');

    await restartApp(phone);

    expect(await screen.findByTestId('tab-Timeline')).toBeVisible();
  });

  it('stays off and names the reason when the disk is full', async () => {
    const phone = await renderSignedInApp(await createOwner());
    phone.disk.setFull(true);

    await toggleAppLock();

    expect(getLockSwitch()).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
  });

  it('is disabled until the device has a screen lock', async () => {
    const phone = await renderSignedInApp(await createOwner());
    phone.deviceAuthenticator.setResult('unavailable');
    await openTab('Profile');
    await screen.findByRole('switch', { name: /Needs a screen lock/, disabled: true });

    phone.deviceAuthenticator.setResult('success');
    await suspendApp(phone, 1000);

    expect(getLockSwitch()).toBeEnabled();
  });

  it('does not apply to another account on the same phone', async () => {
    const phone = await renderAppWithLock();
    phone.deviceAuthenticator.setResult('failure');
    await screen.unmountAsync();

    await storeSession(phone, await createOwner());
    await renderApp(phone);

    expect(await screen.findByTestId('tab-Timeline')).toBeVisible();
    expect(phone.device.state.isPrivacyScreenEnabled).toBe(false);
  });
});

describe('the offer', () => {
  it('enables the lock when it is accepted for the first private document', async () => {
    const phone = await renderSignedInApp(await createOwner());

    await saveDocument(phone, PAYSLIP_PAGE);

    await waitFor(() => expect(phone.device.state.isPrivacyScreenEnabled).toBe(true));
  });

  it('is not repeated after it was declined', async () => {
    const phone = await renderSignedInApp(await createOwner());
    phone.dialogs.queueAnswer(false);
    await saveDocument(phone, PAYSLIP_PAGE);
    await restartApp(phone);
    await screen.findByTestId('tab-Timeline');

    await saveDocument(phone, PAYSLIP_PAGE);

    expect(phone.dialogs.confirmations).toMatchObject([
      { title: 'Protect your private documents?' },
    ]);
  });

  it('is not made for a document that is not private', async () => {
    const phone = await renderSignedInApp(await createOwner());

    await saveDocument(phone, FIRST_AID_PAGE);

    expect(phone.dialogs.confirmations).toEqual([]);
  });

  it('is not made on a device without a screen lock', async () => {
    const phone = await renderSignedInApp(await createOwner());
    phone.deviceAuthenticator.setResult('unavailable');

    await saveDocument(phone, PAYSLIP_PAGE);

    expect(phone.dialogs.confirmations).toEqual([]);
  });
});
