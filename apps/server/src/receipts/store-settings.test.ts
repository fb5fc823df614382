import { expect, it } from 'vitest';
import { APP_STORE_ENVIRONMENT } from '../../test/billing/mock-app-store';
import { GOOGLE_PLAY_ENVIRONMENT } from '../../test/billing/mock-google-identity';
import { parseStoreSettings } from './store-settings';

it('leaves a store unconfigured when its settings are absent or empty', () => {
  expect(parseStoreSettings({ APP_STORE_BUNDLE_ID: '' })).toEqual({ apple: null, google: null });
});

it('configures one store without the other', () => {
  expect(parseStoreSettings(APP_STORE_ENVIRONMENT)).toMatchObject({
    apple: { APP_STORE_APP_ID: 1234567890 },
    google: null,
  });
});

it('accepts a private key with escaped line breaks', () => {
  const escapedKey = GOOGLE_PLAY_ENVIRONMENT.GOOGLE_PLAY_PRIVATE_KEY.replaceAll('\n', '\\n');

  const { google } = parseStoreSettings({
    ...GOOGLE_PLAY_ENVIRONMENT,
    GOOGLE_PLAY_PRIVATE_KEY: escapedKey,
  });

  expect(google?.GOOGLE_PLAY_PRIVATE_KEY.asymmetricKeyType).toBe('rsa');
});

it.each([
  ['APP_STORE_KEY_ID', 'required', undefined],
  ['GOOGLE_PLAY_PUSH_EMAIL', 'required', ''],
  ['APP_STORE_APP_ID', 'expected digits', 'id123'],
  ['APP_STORE_ROOT_CERTIFICATES', 'expected comma-separated DER certificates in base64', 'AAAA'],
  ['APP_STORE_PRIVATE_KEY', 'expected an EC private key in PEM', 'AuthKey.p8'],
  [
    'GOOGLE_PLAY_PRIVATE_KEY',
    'expected an RSA private key in PEM',
    APP_STORE_ENVIRONMENT.APP_STORE_PRIVATE_KEY,
  ],
])('reports %s as "%s"', (name, problem, value) => {
  const environment = { ...APP_STORE_ENVIRONMENT, ...GOOGLE_PLAY_ENVIRONMENT, [name]: value };

  expect(() => parseStoreSettings(environment)).toThrow(
    `Invalid configuration: ${name} (${problem})`,
  );
});
