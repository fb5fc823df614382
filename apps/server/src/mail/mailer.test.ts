import { expect, it } from 'vitest';
import { createTransportUrl } from './mailer';

it.each([
  ['smtp://mail.example', 'true'],
  ['smtp://mail.example?requireTLS=false', 'true'],
  ['smtp://127.0.0.1:2525', 'false'],
])('for %s, sets requireTLS to %s', (smtpUrl, expected) => {
  expect(createTransportUrl(smtpUrl).searchParams.get('requireTLS')).toBe(expected);
});
