import { getCalendarDate, SYSTEM_TIME_ZONE, type CalendarDate } from '@vault/domain';
import { useSyncExternalStore } from 'react';
import { usePlatform } from '../../platform/PlatformContext';

/** Updates on foreground, because a screen can stay mounted in the background for days. */
export function useToday(): CalendarDate {
  const { clock, device } = usePlatform();
  return useSyncExternalStore(device.onAppStateChange, () =>
    getCalendarDate(clock.getNow(), SYSTEM_TIME_ZONE),
  );
}
