import { getCalendarDate, type ProfilePatch } from '@vault/domain';
import { ApiError } from '../../http/api-error';
import { updateLinkExpiries } from '../links/link-expiry';
import { scheduleAllReminders } from '../reminders/reminders.service';
import type { MutationContext } from '../sync/mutation';
import { updateUser } from '../users/users.repository';

export async function updateProfile(context: MutationContext, patch: ProfilePatch): Promise<void> {
  if (Object.keys(patch).length === 0) return;
  if (patch.birthDate && patch.birthDate > getCalendarDate(context.now, context.user.timeZone)) {
    throw new ApiError('invalid_request', 'birthDate: must not be in the future');
  }

  const user = await updateUser(context.transaction, context.user.id, patch);
  if (user.timeZone !== context.user.timeZone) {
    await updateLinkExpiries({ ...context, user }, context.user.timeZone);
  }
  if (patch.timeZone !== undefined || patch.sendReminderEmails !== undefined) {
    await scheduleAllReminders({ ...context, user });
  }
}
