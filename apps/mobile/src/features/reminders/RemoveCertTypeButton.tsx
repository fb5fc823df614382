import type { CertType } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { saveMutation } from '../../store/record-edits';
import { useConfirmation } from '../../ui/use-confirmation';
import { findTypicalMonths, hasEditedPeriod } from './typical-period';

interface RemoveCertTypeButtonProps {
  certType: CertType;
  onRemove: () => void;
}

/** Deletes the user's own type, or resets the edited period of a default type. */
export function RemoveCertTypeButton({ certType, onRemove }: RemoveCertTypeButtonProps) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const account = useAccount();
  const typicalMonths = findTypicalMonths(certType);

  async function removeCertType(): Promise<void> {
    await saveMutation(account, { type: 'deleteCertType', recordId: certType.code });
    onRemove();
  }

  const resetAction = useAction(removeCertType);
  const deleteAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('reminders.certTypes.deleteTitle', { name: certType.name }),
      message: t('reminders.certTypes.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await removeCertType();
  });

  if (typicalMonths === undefined) {
    return <ActionButton variant="destructive" label={t('common.delete')} action={deleteAction} />;
  }
  if (!hasEditedPeriod(certType)) return null;
  const label = t('reminders.certTypes.reset', { monthCount: typicalMonths });
  return <ActionButton variant="secondary" label={label} action={resetAction} />;
}
