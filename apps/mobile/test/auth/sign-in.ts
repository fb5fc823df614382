import { captureMailedCode } from '../../../server/test/test-api';
import { enterText, pressButton } from '../user-actions';

/** Starts on the Welcome screen. */
export async function signInWithCode(email: string): Promise<void> {
  await enterText('E-mail address', email);
  const code = await captureMailedCode(email, () => pressButton('Send me a code'));
  await enterText('6-digit code', code);
  await pressButton('Sign in');
}
