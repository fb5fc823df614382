import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAccountManager } from '../../account/AccountContext';
import { ActionRow } from '../../errors/ActionRow';
import { useAction } from '../../errors/use-action';
import { useConfirmation } from '../../ui/use-confirmation';
import { endCurrentSession, endOtherSessions } from './account-api';
import { describeUnsentChanges } from './unsent-changes';

export function SignOutRow() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const account = useAccount();
  const manager = useAccountManager();
  const signOutAction = useAction(async () => {
    const unsentChanges = await describeUnsentChanges(account, t);
    const variant = unsentChanges.length > 0 ? 'unsent' : 'synced';
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: [...unsentChanges, t(`settings.signOut.${variant}.message`)].join('\n\n'),
      confirmLabel: t(`settings.signOut.${variant}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await endCurrentSession(account);
    await manager.signOut();
  });

  return <ActionRow icon="log-out" title={t('settings.signOut.label')} action={signOutAction} />;
}

export function SignOutOtherPhonesRow() {
  const { t } = useTranslation();
  const account = useAccount();
  const [isDone, setIsDone] = useState(false);
  const signOutAction = useAction(async () => {
    setIsDone(false);
    await endOtherSessions(account);
    setIsDone(true);
  });

  return (
    <ActionRow
      icon="smartphone"
      title={t('settings.signOutOthers')}
      action={signOutAction}
      resultMessage={isDone ? t('settings.othersSignedOut') : null}
    />
  );
}
