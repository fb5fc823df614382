import { screen } from '@testing-library/react-native';
import { captureMailedCode } from '../../../server/test/test-api';
import { callApi, createApiSession, createEmail, type Owner } from '../api-owner';
import type { FakePlatform } from '../fakes/fake-platform';
import { renderSignedInApp } from '../render-app';
import { enterText, openTab, pressButton } from '../user-actions';

export async function createOwnerWithPassword(password: string): Promise<Owner> {
  const email = createEmail();
  const code = await captureMailedCode(email, () =>
    callApi(null, 'POST', '/v1/auth/codes', { email }),
  );
  await callApi(null, 'POST', '/v1/auth/password-resets', { email, code, password });
  return createApiSession(email);
}

export async function renderProfileTab(owner: Owner): Promise<FakePlatform> {
  const phone = await renderSignedInApp(owner);
  await openTab('Profile');
  return phone;
}

/** Presses `buttonName` and types the code that this sends to `email`. */
export async function enterMailedCode(email: string, buttonName: string): Promise<void> {
  await enterText('6-digit code', await captureMailedCode(email, () => pressButton(buttonName)));
}

export async function reauthenticateWithCode(email: string): Promise<void> {
  await enterMailedCode(email, 'Send me a code');
  await pressButton('Sign in');
}

export async function waitForWelcomeScreen(): Promise<void> {
  await screen.findByText('Sign in or create an account');
}
