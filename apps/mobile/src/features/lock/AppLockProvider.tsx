import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../account/AccountContext';
import { ConcealableView } from '../../ui/ConcealableView';
import { ConcealmentContext } from '../../ui/ConcealmentContext';
import { createStyles } from '../../ui/theme/create-styles';
import { useConfirmation } from '../../ui/use-confirmation';
import { createAppLock, INITIAL_APP_LOCK_STATE } from './app-lock';
import { AppLockContext } from './AppLockContext';
import { LockScreen } from './LockScreen';

/** Mounts `children` on the first unlock. A later lock only conceals them, so forms keep input. */
export function AppLockProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const styles = useStyles();
  const account = useAccount();
  const { device } = account.platform;
  const [{ isEnabled, status }, setState] = useState(INITIAL_APP_LOCK_STATE);
  const [lock] = useState(() =>
    createAppLock(account, { title: t('lock.prompt'), cancelLabel: t('common.cancel') }, setState),
  );
  const [wasUnlocked, setWasUnlocked] = useState(false);
  if (status === 'unlocked' && !wasUnlocked) setWasUnlocked(true);

  useEffect(() => lock.startLock(), [lock]);
  useEffect(() => {
    if (!isEnabled) return;
    device.setPrivacyScreen(true);
    return () => device.setPrivacyScreen(false);
  }, [device, isEnabled]);

  function requestConsent(): Promise<boolean> {
    return requestConfirmation({
      title: t('lock.offerTitle'),
      message: t('lock.offerMessage'),
      confirmLabel: t('lock.turnOn'),
      cancelLabel: t('common.notNow'),
    });
  }

  const { confirmOwner, setEnabled } = lock;
  // The caller's document is already saved, so a failed offer must not look like a failed save.
  const offerAppLock = () => lock.offerLock(requestConsent).catch(() => undefined);
  return (
    <AppLockContext value={{ isEnabled, setEnabled, confirmOwner, offerAppLock }}>
      <View style={styles.container}>
        <ConcealmentContext value={status !== 'unlocked'}>
          <ConcealableView>{wasUnlocked && children}</ConcealableView>
        </ConcealmentContext>
        {status === 'locked' && <LockScreen />}
      </View>
    </AppLockContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
}));
