import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { callApi, createEmail, createOwner } from '../../../test/api-owner';
import {
  enterMailedCode,
  reauthenticateWithCode,
  renderProfileTab,
} from '../../../test/settings/account-actions';
import { enterText, pressButton } from '../../../test/user-actions';

describe('changing the password', () => {
  async function setPassword(password: string) {
    const owner = await createOwner();
    await renderProfileTab(owner);
    await enterMailedCode(owner.email, 'Set a password');
    await enterText('New password', password);
    await pressButton('Save password');
    await pressButton('Done');
    return owner;
  }

  it('makes the new password valid', async () => {
    const { email, userId } = await setPassword('copper kettle lantern');

    const tokens = await callApi(null, 'POST', '/v1/auth/sessions', {
      email,
      password: 'copper kettle lantern',
    });

    expect(tokens).toMatchObject({ userId });
  });

  it('announces the success to VoiceOver', async () => {
    const announceMessage = jest
      .spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
      .mockClear();

    await setPassword('copper kettle lantern');

    await waitFor(() =>
      expect(announceMessage).toHaveBeenCalledWith('Password saved', { queue: true }),
    );
  });

  it('keeps this phone signed in and syncing', async () => {
    await setPassword('copper kettle lantern');

    expect(await screen.findByRole('button', { name: 'Change password' })).toBeOnTheScreen();
  });
});

describe('changing the e-mail address', () => {
  async function enterNewEmail(newEmail: string) {
    const owner = await createOwner();
    const phone = await renderProfileTab(owner);
    await pressButton(/^Change e-mail address/);
    await reauthenticateWithCode(owner.email);
    await enterText('New e-mail address', newEmail);
    await enterMailedCode(newEmail, 'Send me a code');
    return { owner, phone };
  }

  it('shows the new address after its code is confirmed', async () => {
    const newEmail = createEmail();
    await enterNewEmail(newEmail);

    await pressButton('Confirm address');
    await pressButton('Done');

    expect(await screen.findByText(newEmail)).toBeOnTheScreen();
  });

  it('refuses the address of another account', async () => {
    await enterNewEmail((await createOwner()).email);

    await pressButton('Confirm address');

    expect(await screen.findByText(/^Another account already uses/)).toBeOnTheScreen();
  });

  it('keeps the typed address when the API asks for another sign-in', async () => {
    const newEmail = createEmail();
    const { owner, phone } = await enterNewEmail(newEmail);
    phone.network.respondWithStatus({ path: '/v1/account/email' }, 403, {
      code: 'recent_sign_in_required',
      message: '',
    });

    await pressButton('Confirm address');
    await reauthenticateWithCode(owner.email);

    expect(await screen.findByLabelText('New e-mail address')).toHaveDisplayValue(newEmail);
  });
});
