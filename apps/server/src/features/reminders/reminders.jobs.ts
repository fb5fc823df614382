import type { Dependencies } from '../../dependencies';
import type { JobHandler } from '../../jobs/job';
import { sendReminderEmails } from './reminder-emails.service';

export function createReminderJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [
    {
      name: 'sendReminderEmails',
      cronPattern: '* * * * *',
      runJob: () => sendReminderEmails(dependencies),
    },
  ];
}
