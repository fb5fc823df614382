import type { CodeCredentials } from '@vault/domain';
import { isUniqueViolation } from '../../database/constraint-errors';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import { consumeCode } from '../auth/one-time-codes';
import { runMutation } from '../sync/mutation';
import { updateUser } from '../users/users.repository';
import { SEND_EMAIL_CHANGE_MAIL_JOB } from './account-job-types';

/** The code is checked first, so only the holder of `email` learns that it has an account. */
export async function changeEmail(
  dependencies: Dependencies,
  userId: string,
  { email, code }: CodeCredentials,
): Promise<void> {
  await consumeCode(dependencies, { email, code, purpose: 'emailChange' });

  await runMutation(dependencies, userId, async ({ transaction, user }) => {
    if (user.email === email) return;
    try {
      await updateUser(transaction, userId, { email });
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
      throw new ApiError('email_in_use', 'email belongs to another account');
    }
    await enqueueJob(transaction, SEND_EMAIL_CHANGE_MAIL_JOB, {
      previousEmail: user.email,
      newEmail: email,
      locale: user.locale,
    });
  });
}
