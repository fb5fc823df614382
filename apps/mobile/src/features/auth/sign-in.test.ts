import { screen } from '@testing-library/react-native';
import { captureMailedCode } from '../../../../server/test/test-api';
import { createEmail, createOwner, createPosition } from '../../../test/api-owner';
import { signInWithCode } from '../../../test/auth/sign-in';
import { createPhone, renderApp, restartApp } from '../../../test/render-app';
import { enterText, pressButton } from '../../../test/user-actions';

const PASSWORD = ' Schaltschrank 4711 ';

it('creates an account with a code and shows the empty timeline', async () => {
  await renderApp(await createPhone());

  await signInWithCode(createEmail());

  expect(await screen.findByText('Add first position')).toBeOnTheScreen();
});

it('opens the privacy notice before an account exists', async () => {
  const phone = await createPhone();
  await renderApp(phone);

  await pressButton('Privacy notice');

  expect(phone.device.state.openedUrls).toEqual([`${phone.apiUrl}/privacy`]);
});

it('stays signed in after a restart', async () => {
  const phone = await createPhone();
  await renderApp(phone);
  await signInWithCode(createEmail());
  await screen.findByText('Add first position');

  await restartApp(phone);

  expect(await screen.findByText('Add first position')).toBeOnTheScreen();
});

it('accepts an address in capitals and a code with spaces', async () => {
  const owner = await createOwner();
  await createPosition(owner, { title: 'Electrician' });
  await renderApp(await createPhone());

  await enterText('E-mail address', ` ${owner.email.toUpperCase()} `);
  const code = await captureMailedCode(owner.email, () => pressButton('Send me a code'));
  await enterText('6-digit code', `${code.slice(0, 3)} ${code.slice(3)} `);
  await pressButton('Sign in');

  expect(await screen.findByText('Electrician')).toBeOnTheScreen();
});

it('signs in after a wrong code is corrected', async () => {
  const email = createEmail();
  await renderApp(await createPhone());
  await enterText('E-mail address', email);
  const code = await captureMailedCode(email, () => pressButton('Send me a code'));
  await enterText('6-digit code', code === '000000' ? '000001' : '000000');
  await pressButton('Sign in');
  await screen.findByText(/^This code is wrong/);

  await enterText('6-digit code', code);
  await pressButton('Sign in');

  expect(await screen.findByText('Add first position')).toBeOnTheScreen();
});

it('signs in with a resent code', async () => {
  const email = createEmail();
  await renderApp(await createPhone());
  await enterText('E-mail address', email);
  await captureMailedCode(email, () => pressButton('Send me a code'));

  const code = await captureMailedCode(email, () => pressButton('Send a new code'));
  await enterText('6-digit code', code);
  await pressButton('Sign in');

  expect(await screen.findByText('Add first position')).toBeOnTheScreen();
});

it('signs in on a second phone with the password that was set on the first', async () => {
  const email = createEmail();
  await renderApp(await createPhone());
  await enterText('E-mail address', email);
  await pressButton('Use a password');
  const code = await captureMailedCode(email, () => pressButton('Forgot or have no password?'));
  await enterText('6-digit code', code);
  await enterText('New password', PASSWORD);
  await pressButton('Save password');
  await screen.findByText('Add first position');

  await restartApp(await createPhone());
  await enterText('E-mail address', email);
  await pressButton('Use a password');
  await enterText('Password', PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByText('Add first position')).toBeOnTheScreen();
});
