import { randomInt } from 'node:crypto';
import type { Locale } from '@vault/domain';
import type { CodePurpose } from '../../database/tables/accounts';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { getClientNetwork } from '../../http/client-network';
import type { RateLimit } from '../../http/rate-limiter';
import { createCodeMail } from './code-mail';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const CODES_PER_IP: RateLimit = { name: 'codesPerIp', maxCount: 200, windowSeconds: 600 };
const CODES_PER_EMAIL: RateLimit = { name: 'codesPerEmail', maxCount: 10, windowSeconds: 3600 };
// Spans all codes of an address, so requesting a new code gives no additional attempts.
const ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'codeAttemptsPerEmail',
  maxCount: 15,
  windowSeconds: 6 * 3600,
};

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  locale: Locale;
  ip: string;
}

export async function sendCode(
  { database, clock, keyring, logger, mailer, rateLimiter }: Dependencies,
  { email, purpose, locale, ip }: CodeRequest,
): Promise<void> {
  await rateLimiter.consumeLimit(CODES_PER_IP, getClientNetwork({ ip }));
  await rateLimiter.consumeLimit(CODES_PER_EMAIL, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const state = {
    codeHash: keyring.computeHmac('oneTimeCode', [email, purpose, code]),
    attemptCount: 0,
    expiresAt: new Date(clock.getNow().getTime() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await database
    .insertInto('oneTimeCodes')
    .values({ email, purpose, ...state })
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(state))
    .execute();

  try {
    await mailer.sendMail(
      email,
      createCodeMail(locale, { purpose, code, lifetimeMinutes: CODE_LIFETIME_MINUTES }),
    );
  } catch (error) {
    logger.error({ err: error }, 'Sending a one-time code failed');
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message');
  }
}

/** Resolves for exactly one request that has the current code. */
export async function consumeCode(
  { database, clock, keyring, rateLimiter }: Dependencies,
  { email, purpose, code }: { email: string; purpose: CodePurpose; code: string },
): Promise<void> {
  // Counts the attempt before comparing, so concurrent requests cannot exceed MAX_ATTEMPT_COUNT.
  const activeCode = await database
    .updateTable('oneTimeCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where((expression) => expression.and({ email, purpose }))
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', clock.getNow().toISOString())
    .returning('email')
    .executeTakeFirst();
  if (!activeCode) throw new ApiError('code_expired', 'email has no valid code');
  await rateLimiter.consumeLimit(ATTEMPTS_PER_EMAIL, email);

  const codeHash = keyring.computeHmac('oneTimeCode', [email, purpose, code]);
  const consumedCode = await database
    .deleteFrom('oneTimeCodes')
    .where((expression) => expression.and({ email, purpose, codeHash }))
    .returning('email')
    .executeTakeFirst();
  if (!consumedCode) throw new ApiError('invalid_code', 'code does not match');
  await rateLimiter.resetLimit(ATTEMPTS_PER_EMAIL, email);
}
