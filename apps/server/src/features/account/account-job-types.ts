import { idSchema, LOCALES } from '@vault/domain';
import { z } from 'zod';

const userPayloadSchema = z.object({ userId: idSchema });

/** The operator enqueues this job to apply a deletion again after a restore from backup. */
export const DELETE_ACCOUNT_JOB = { name: 'deleteAccount', payloadSchema: userPayloadSchema };

export const DELETE_ACCOUNT_FILES_JOB = {
  name: 'deleteAccountFiles',
  payloadSchema: userPayloadSchema,
};

export const SEND_EMAIL_CHANGE_MAIL_JOB = {
  name: 'sendEmailChangeMail',
  payloadSchema: z.object({
    previousEmail: z.string(),
    newEmail: z.string(),
    locale: z.enum(LOCALES),
  }),
};
