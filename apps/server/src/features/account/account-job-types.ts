import { idSchema, LOCALES } from '@vault/domain';
import { z } from 'zod';

export const DELETE_ACCOUNT_FILES_JOB = {
  name: 'deleteAccountFiles',
  payloadSchema: z.object({ userId: idSchema }),
};

export const SEND_EMAIL_CHANGE_MAIL_JOB = {
  name: 'sendEmailChangeMail',
  payloadSchema: z.object({
    previousEmail: z.string(),
    newEmail: z.string(),
    locale: z.enum(LOCALES),
  }),
};
