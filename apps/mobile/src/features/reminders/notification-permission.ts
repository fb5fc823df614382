import { z } from 'zod';
import { readSetting, writeSetting, type Setting } from '../../database/settings';
import type { NotificationPermission } from '../../platform/notifications';
import type { AccountServices } from '../../store/local-store';

// Android does not distinguish a refusal from a permission that was never requested.
const WAS_REQUESTED_SETTING: Setting<boolean> = {
  name: 'wasNotificationPermissionRequested',
  schema: z.boolean(),
};

/** Resolves to the current permission, and prompts only the first time. */
export async function requestPermissionOnce({
  connection,
  platform: { notifications },
}: AccountServices): Promise<NotificationPermission> {
  const wasRequested = await readSetting(connection, WAS_REQUESTED_SETTING);
  const currentPermission = await notifications.getPermission();
  if (wasRequested && currentPermission !== 'undetermined') return currentPermission;

  const permission = await notifications.requestPermission();
  await writeSetting(connection, WAS_REQUESTED_SETTING, true);
  return permission;
}
