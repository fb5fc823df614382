import { createPrivateKey, X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { parseSettings, type Environment } from '../config';
import { createParsedSchema } from './parsed-schema';

function createPrivateKeySchema(keyType: 'ec' | 'rsa') {
  const message = `expected an ${keyType.toUpperCase()} private key in PEM`;
  // Google's key file and most .env files hold line breaks as \n.
  return createParsedSchema((pem) => createPrivateKey(pem.replaceAll('\\n', '\n')), message).refine(
    (key) => key.asymmetricKeyType === keyType,
    message,
  );
}

const certificatesSchema = createParsedSchema(
  (list) => list.split(',').map((base64) => new X509Certificate(Buffer.from(base64, 'base64')).raw),
  'expected comma-separated DER certificates in base64',
);

export const appleSettingsSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().trim().describe("The iOS app's bundle identifier."),
  APP_STORE_APP_ID: z
    .string()
    .trim()
    .regex(/^\d+$/, 'expected digits')
    .transform(Number)
    .describe("The app's numeric Apple ID in App Store Connect."),
  APP_STORE_ROOT_CERTIFICATES: certificatesSchema.describe(
    "Apple's root certificates: comma-separated .cer files in base64.",
  ),
  APP_STORE_ISSUER_ID: z.string().trim().describe('Issuer ID of the In-App Purchase key.'),
  APP_STORE_KEY_ID: z.string().trim().describe('Key ID of the In-App Purchase key.'),
  APP_STORE_PRIVATE_KEY: createPrivateKeySchema('ec').describe("Content of that key's .p8 file."),
});

export const googleSettingsSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string().trim().describe("The Android app's application id."),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email().describe("client_email of the service account's key file."),
  GOOGLE_PLAY_PRIVATE_KEY: createPrivateKeySchema('rsa').describe('private_key of that file.'),
  GOOGLE_PLAY_PUSH_EMAIL: z.email().describe('Service account of the Pub/Sub push subscription.'),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string().trim().describe('Audience of that push subscription.'),
});

export type AppleSettings = z.infer<typeof appleSettingsSchema>;
export type GoogleSettings = z.infer<typeof googleSettingsSchema>;

/** A store with none of its settings is `null`. */
interface StoreSettings {
  apple: AppleSettings | null;
  google: GoogleSettings | null;
}

/** Throws a `StartupError` for a store that has only some of its settings. */
export function parseStoreSettings(environment: Environment): StoreSettings {
  function hasAnySetting({ shape }: z.ZodObject): boolean {
    return Object.keys(shape).some((name) => environment[name]);
  }
  return {
    apple: hasAnySetting(appleSettingsSchema)
      ? parseSettings(appleSettingsSchema, environment)
      : null,
    google: hasAnySetting(googleSettingsSchema)
      ? parseSettings(googleSettingsSchema, environment)
      : null,
  };
}
