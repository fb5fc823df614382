import { screen } from '@testing-library/react-native';
import { captureMailedCode } from '../../../../server/test/test-api';
import { callApi, createEmail } from '../../../test/api-owner';
import { createPhone, renderApp } from '../../../test/render-app';
import { enterText, pressButton } from '../../../test/user-actions';

const ENGLISH = {
  languageTag: 'en-GB',
  email: 'E-mail address',
  code: '6-digit code',
  password: 'Password',
  newPassword: 'New password',
  sendCode: 'Send me a code',
  signIn: 'Sign in',
  usePassword: 'Use a password',
  forgotPassword: 'Forgot or have no password?',
  savePassword: 'Save password',
  invalidEmail: /^Enter an e-mail address such as/,
  unavailable: 'Sign-in unavailable',
  wrongCode: /^This code is wrong/,
  expiredCode: /^This code has expired/,
  wrongPassword: /the password is wrong/,
  shortPassword: /^Enter at least 8 characters/,
  commonPassword: /^This password is too common/,
};

const GERMAN: typeof ENGLISH = {
  languageTag: 'de-DE',
  email: 'E-Mail-Adresse',
  code: '6-stelliger Code',
  password: 'Passwort',
  newPassword: 'Neues Passwort',
  sendCode: 'Code zusenden',
  signIn: 'Anmelden',
  usePassword: 'Passwort verwenden',
  forgotPassword: 'Passwort vergessen oder noch keins?',
  savePassword: 'Passwort speichern',
  invalidEmail: /^Geben Sie eine E-Mail-Adresse/,
  unavailable: 'Anmeldung nicht verfügbar',
  wrongCode: /^Dieser Code ist falsch/,
  expiredCode: /^Dieser Code ist abgelaufen/,
  wrongPassword: /Passwort ist falsch/,
  shortPassword: /^Geben Sie mindestens 8 Zeichen/,
  commonPassword: /^Dieses Passwort ist zu/,
};

describe.each([ENGLISH, GERMAN])('in $languageTag', (texts) => {
  async function enterEmail(email = createEmail()) {
    const phone = await createPhone();
    phone.device.setLanguageTags([texts.languageTag]);
    await renderApp(phone);
    await enterText(texts.email, email);
    return { phone, email };
  }

  it('explains a malformed address and sends nothing', async () => {
    const { phone } = await enterEmail('jane.example.com');

    await pressButton(texts.sendCode);

    expect(await screen.findByText(texts.invalidEmail)).toBeOnTheScreen();
    expect(phone.network.requests).toEqual([]);
  });

  it('says that sign-in is unavailable while the API is unreachable', async () => {
    const { phone, email } = await enterEmail();
    phone.network.setApiReachable(false);

    await pressButton(texts.sendCode);

    expect(await screen.findByText(texts.unavailable)).toBeOnTheScreen();
    expect(screen.getByLabelText(texts.email)).toHaveDisplayValue(email);
  });

  it('names a wrong code at its field, keeps it and stores no session', async () => {
    const { phone, email } = await enterEmail();
    const code = await captureMailedCode(email, () => pressButton(texts.sendCode));
    const wrongCode = code === '000000' ? '000001' : '000000';

    await enterText(texts.code, wrongCode);
    await pressButton(texts.signIn);

    expect(await screen.findByHintText(texts.wrongCode)).toHaveDisplayValue(wrongCode);
    expect(phone.secretStore.secrets.size).toBe(0);
  });

  it('names a code that is no longer valid', async () => {
    const { email } = await enterEmail();
    const code = await captureMailedCode(email, () => pressButton(texts.sendCode));
    await callApi(null, 'POST', '/v1/auth/sessions', { email, code });

    await enterText(texts.code, code);
    await pressButton(texts.signIn);

    expect(await screen.findByText(texts.expiredCode)).toBeOnTheScreen();
  });

  it('names a wrong password at its field and keeps it', async () => {
    await enterEmail();
    await pressButton(texts.usePassword);

    await enterText(texts.password, 'not the password');
    await pressButton(texts.signIn);

    expect(await screen.findByHintText(texts.wrongPassword)).toHaveDisplayValue('not the password');
  });

  it.each([
    ['1234567', texts.shortPassword],
    ['password', texts.commonPassword],
  ])('refuses the new password "%s" and keeps the code', async (password, expectedMessage) => {
    const { email } = await enterEmail();
    await pressButton(texts.usePassword);
    const code = await captureMailedCode(email, () => pressButton(texts.forgotPassword));

    await enterText(texts.code, code);
    await enterText(texts.newPassword, password);
    await pressButton(texts.savePassword);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(texts.code)).toHaveDisplayValue(code);
  });
});
