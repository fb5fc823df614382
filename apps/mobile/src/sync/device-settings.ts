import { getChangedFields, resolveLocale } from '@vault/domain';
import type { AccountServices } from '../store/local-store';
import { saveMutation } from '../store/record-edits';
import { selectProfile } from '../store/selectors';

/** Not the profile's id, so that a time zone which the server lacks cannot block profile edits. */
export const DEVICE_SETTINGS_RECORD_ID = 'deviceSettings';

/** The server needs the language and the time zone for e-mails and for the expiry of links. */
export function saveDeviceSettings(services: AccountServices): Promise<void> {
  const { device } = services.platform;
  const body = getChangedFields(selectProfile(services.store.getState()), {
    locale: resolveLocale(device.getLanguageTags()),
    timeZone: device.getTimeZone(),
  });
  return saveMutation(services, {
    type: 'updateProfile',
    recordId: DEVICE_SETTINGS_RECORD_ID,
    body,
  });
}
