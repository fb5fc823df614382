import type { Clock } from '@vault/domain';
import type { Environment } from '../config';
import { createAppleVerifier } from './apple/apple-verifier';
import { createGoogleVerifier } from './google/google-verifier';
import type { ReceiptVerifiers } from './receipt-verifier';
import { parseStoreSettings } from './store-settings';
import type { StoreUrls } from './store-urls';

export function createConfiguredVerifiers(
  environment: Environment,
  urls: StoreUrls,
  clock: Clock,
): ReceiptVerifiers {
  const { apple, google } = parseStoreSettings(environment);
  return {
    apple: apple && createAppleVerifier(apple, urls, clock),
    google: google && createGoogleVerifier(google, urls, clock),
  };
}
