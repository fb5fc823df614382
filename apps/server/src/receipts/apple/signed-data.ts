import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { decodeJwt, errors } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import type { AppleSettings } from '../store-settings';

// Signed data only identifies a purchase, whose state is then read from Apple over TLS. A revoked
// signing certificate could therefore grant nothing, and OCSP would only add a point of failure.
const ENABLE_ONLINE_CHECKS = false;

const sandboxFieldSchema = z.object({ environment: z.literal(Environment.SANDBOX) });
const sandboxPayloadSchema = z.union([
  sandboxFieldSchema,
  z.object({ data: sandboxFieldSchema }),
  z.object({ summary: sandboxFieldSchema }),
  z.object({ appData: sandboxFieldSchema }),
]);

export type SignedDataDecoder = ReturnType<typeof createSignedDataDecoder>;

/**
 * Each method verifies its JWS, and rejects with `invalid_receipt`. App Review buys in Sandbox, so a
 * production server accepts that too. The library skips the signature in its other environments.
 */
export function createSignedDataDecoder(settings: AppleSettings) {
  const productionVerifier = createVerifier(settings, Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(settings, Environment.SANDBOX);

  async function decodePayload<Payload>(
    jws: string,
    verifyPayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    try {
      const claimsSandbox = sandboxPayloadSchema.safeParse(decodeJwt(jws)).success;
      return await verifyPayload(claimsSandbox ? sandboxVerifier : productionVerifier);
    } catch (error) {
      if (error instanceof errors.JOSEError) throw createInvalidDataError(error.code);
      if (!(error instanceof VerificationException)) throw error;
      throw createInvalidDataError(VerificationStatus[error.status]);
    }
  }

  return {
    decodeTransaction: (jws: string) =>
      decodePayload(jws, (verifier) => verifier.verifyAndDecodeTransaction(jws)),
    decodeRenewalInfo: (jws: string) =>
      decodePayload(jws, (verifier) => verifier.verifyAndDecodeRenewalInfo(jws)),
    decodeNotification: (jws: string) =>
      decodePayload(jws, (verifier) => verifier.verifyAndDecodeNotification(jws)),
  };
}

function createVerifier(settings: AppleSettings, environment: Environment): SignedDataVerifier {
  return new SignedDataVerifier(
    settings.APP_STORE_ROOT_CERTIFICATES,
    ENABLE_ONLINE_CHECKS,
    environment,
    settings.APP_STORE_BUNDLE_ID,
    settings.APP_STORE_APP_ID,
  );
}

function createInvalidDataError(reason: string): ApiError {
  return new ApiError('invalid_receipt', `Verification of the signed data failed with ${reason}`);
}
