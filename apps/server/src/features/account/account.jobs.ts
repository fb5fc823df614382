import type { Dependencies } from '../../dependencies';
import { createJobHandler, type JobHandler } from '../../jobs/job';
import { DELETE_ACCOUNT_FILES_JOB, SEND_EMAIL_CHANGE_MAIL_JOB } from './account-job-types';
import { createEmailChangeMail } from './email-change-mail';
import { deleteAccountFiles, resumeAccountDeletions } from './file-deletion.service';

export function createAccountJobHandlers(dependencies: Dependencies): JobHandler[] {
  const { config, database, mailer } = dependencies;
  return [
    createJobHandler(DELETE_ACCOUNT_FILES_JOB, ({ userId }) =>
      deleteAccountFiles(dependencies, userId),
    ),

    {
      name: 'resumeAccountDeletions',
      cronPattern: '41 * * * *',
      runJob: () => resumeAccountDeletions(database),
    },

    createJobHandler(SEND_EMAIL_CHANGE_MAIL_JOB, ({ previousEmail, newEmail, locale }) =>
      mailer.sendMail(
        previousEmail,
        createEmailChangeMail(locale, { newEmail, operatorEmail: config.OPERATOR_EMAIL }),
      ),
    ),
  ];
}
