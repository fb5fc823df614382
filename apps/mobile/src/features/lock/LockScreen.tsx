import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/screen/Screen';
import { useAppLock } from './AppLockContext';
import { WindowOverlay } from './WindowOverlay';

export function LockScreen() {
  const { t } = useTranslation();
  const unlockAction = useAction(useAppLock().confirmOwner);
  const startUnlock = useEffectEvent(unlockAction.start);

  // On mount, not on each foreground: a cancelled prompt itself returns the app to the foreground.
  useEffect(() => startUnlock(), []);

  return (
    <WindowOverlay>
      <Screen
        hasTopInset
        footer={<ActionButton icon="lock-open" label={t('lock.unlock')} action={unlockAction} />}
      >
        <EmptyState icon="lock" title={t('lock.lockedTitle')} message={t('lock.lockedMessage')} />
      </Screen>
    </WindowOverlay>
  );
}
