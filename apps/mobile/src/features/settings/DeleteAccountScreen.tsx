import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAccountManager } from '../../account/AccountContext';
import { hasErrorCode } from '../../errors/app-error';
import { useAction } from '../../errors/use-action';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/rows/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { Text } from '../../ui/Text';
import { useConfirmation } from '../../ui/use-confirmation';
import { AuthButton } from '../auth/AuthButton';
import { ManageSubscriptionRow } from '../plans/StoreRows';
import { deleteAccount } from './account-api';
import { ExportRow } from './ExportRow';
import { Reauthentication } from './Reauthentication';
import { useExportAction, type ExportAction } from './use-export-action';

type Step = 'explanation' | 'reauthentication' | 'deletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const account = useAccount();
  const manager = useAccountManager();
  const [step, setStep] = useState<Step>('explanation');
  const exportAction = useExportAction();
  const deleteAction = useAction(async () => {
    setStep('deletion');
    const isConfirmed = await requestConfirmation({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.consequences'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteAccount(account);
      await manager.signOut();
    } catch (error) {
      if (!hasErrorCode(error, 'recent_sign_in_required')) throw error;
      setStep('reauthentication');
    }
  });

  if (step === 'reauthentication') return <Reauthentication onSuccess={deleteAction.start} />;
  // Deleting the account would also erase the ZIP of a running export.
  const footer =
    step === 'explanation' ? (
      <Button
        variant="destructive"
        label={t('common.continue')}
        isDisabled={exportAction.isRunning}
        onPress={() => setStep('reauthentication')}
      />
    ) : (
      <AuthButton
        variant="destructive"
        label={t('settings.deletion.confirm')}
        isDisabled={exportAction.isRunning}
        action={deleteAction}
      />
    );
  return (
    <Screen footer={footer}>
      <Explanation exportAction={exportAction} />
    </Screen>
  );
}

function Explanation({ exportAction }: { exportAction: ExportAction }) {
  const { t } = useTranslation();
  return (
    <>
      <Sheet>
        <ListRow
          icon="triangle-alert"
          title={t('settings.deletion.warning')}
          subtitle={t('settings.deletion.consequences')}
          isDestructive
        />
      </Sheet>
      <Sheet title={t('settings.deletion.exportTitle')}>
        <ExportRow action={exportAction} />
      </Sheet>
      <Sheet title={t('settings.deletion.billingTitle')}>
        <SheetContent>
          <Text>{t('settings.deletion.billing')}</Text>
        </SheetContent>
        <ManageSubscriptionRow />
      </Sheet>
    </>
  );
}
