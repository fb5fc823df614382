import { getCalendarDate, SYSTEM_TIME_ZONE, type CalendarDate } from '@vault/domain';
import { usePlatform } from '../../platform/PlatformContext';

export function useToday(): CalendarDate {
  return getCalendarDate(usePlatform().clock.getNow(), SYSTEM_TIME_ZONE);
}
