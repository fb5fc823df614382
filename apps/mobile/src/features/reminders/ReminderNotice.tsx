import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { Banner } from '../../ui/Banner';
import { usePaidFeature } from '../links/use-paid-feature';
import { TierNotice } from '../plans/TierNotice';
import { useIsTierFallback } from '../plans/use-is-tier-fallback';

function useIsPermissionDenied(): boolean {
  const { device, notifications } = usePlatform();
  const [isDenied, setIsDenied] = useState(false);

  useFocusEffect(
    useCallback(() => {
      function readPermission(): void {
        void notifications
          .getPermission()
          .then((permission) => setIsDenied(permission === 'denied'));
      }
      readPermission();
      return device.onAppStateChange(readPermission);
    }, [device, notifications]),
  );
  return isDenied;
}

/** Says why reminders are limited, if they are. */
export function ReminderNotice() {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { isAvailable, openPlans } = usePaidFeature('reminders');
  const isFallback = useIsTierFallback();
  const isPermissionDenied = useIsPermissionDenied();

  if (isFallback) return <TierNotice />;
  if (!isAvailable) {
    return (
      <Banner
        icon="bell-off"
        title={t('reminders.freeTitle')}
        message={t('reminders.freeMessage')}
        actions={[{ label: t('plans.seePlans'), onPress: openPlans }]}
      />
    );
  }
  if (!isPermissionDenied) return null;
  return (
    <Banner
      tone="danger"
      icon="bell-off"
      title={t('reminders.deniedTitle')}
      message={t('reminders.deniedMessage')}
      actions={[{ label: t('common.openSettings'), onPress: () => void device.openSettings() }]}
    />
  );
}
