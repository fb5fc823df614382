import { useTranslation } from 'react-i18next';
import { RowFailure } from '../../errors/RowFailure';
import { useAction } from '../../errors/use-action';
import { SwitchRow } from '../../ui/rows/SwitchRow';
import { useAppLock } from './AppLockContext';
import { useHasScreenLock } from './use-has-screen-lock';

/** A row for a `Sheet`. */
export function AppLockRow() {
  const { t } = useTranslation();
  const { isEnabled, setEnabled } = useAppLock();
  const hasScreenLock = useHasScreenLock();
  const switchAction = useAction(setEnabled);

  return (
    <>
      <SwitchRow
        icon="shield-check"
        title={t('lock.title')}
        subtitle={hasScreenLock ? t('lock.hint') : t('lock.needsScreenLock')}
        value={isEnabled}
        isDisabled={!hasScreenLock && !isEnabled}
        onChange={switchAction.start}
      />
      <RowFailure failure={switchAction.failure} />
    </>
  );
}
