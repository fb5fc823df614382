import { getChangedFields, resolveLocale } from '@vault/domain';
import type { AccountServices } from '../store/local-store';
import { saveMutation } from '../store/record-edits';
import { selectProfile } from '../store/selectors';

/** Tells these edits from the user's own edits of the profile. */
export const DEVICE_SETTINGS_RECORD_ID = 'deviceSettings';

/** The server needs the language and the time zone for e-mails and for the expiry of links. */
export async function saveDeviceSettings(services: AccountServices): Promise<void> {
  const { device } = services.platform;
  // Separate mutations, so that a `timeZone` which the server refuses does not cost the `locale`.
  const patches = [
    { locale: resolveLocale(device.getLanguageTags()) },
    { timeZone: device.getTimeZone() },
  ];
  for (const patch of patches) {
    await saveMutation(services, {
      type: 'updateProfile',
      recordId: DEVICE_SETTINGS_RECORD_ID,
      body: getChangedFields(selectProfile(services.store.getState()), patch),
    });
  }
}
