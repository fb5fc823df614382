import type { Mutation } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import type { OutboxEntry } from '../../database/queue-items';
import type { Failure } from '../../errors/app-error';
import { useAction } from '../../errors/use-action';
import { useFailureMessage } from '../../errors/use-failure-message';
import { discardOutboxEntry } from '../../store/record-edits';
import { selectDocument, selectPosition } from '../../store/selectors';
import { useAppSelector, type RootState } from '../../store/store';
import { Banner } from '../../ui/Banner';
import { useConfirmation } from '../../ui/use-confirmation';

function selectRecordName(state: RootState, mutation: Mutation): string | undefined {
  if (mutation.type === 'saveCertType') return mutation.body.name;
  const { recordId } = mutation;
  return (selectPosition(state, recordId) ?? selectDocument(state, recordId))?.title;
}

function useRefusalTitle(mutation: Mutation): string {
  const { t } = useTranslation();
  const name = useAppSelector((state) => selectRecordName(state, mutation));
  if (mutation.type === 'updateProfile') return t('sync.refusedProfileEdit');
  return name ? t('sync.refusedNamedEdit', { name }) : t('sync.refusedEdit');
}

export function RefusedEditBanner({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const account = useAccount();
  const getFailureMessage = useFailureMessage();
  const title = useRefusalTitle(entry.mutation);
  const [actionFailure, setActionFailure] = useState<Failure | null>(null);
  const retryAction = useAction(
    () => account.sync.retryRecord(entry.mutation.recordId),
    setActionFailure,
  );
  const discardAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardOutboxEntry(account, entry.id);
  }, setActionFailure);
  const failure = actionFailure ?? entry.refusal;
  if (!failure) return null;

  return (
    <Banner
      tone="danger"
      icon="cloud-alert"
      title={title}
      message={getFailureMessage(failure)}
      actions={[
        { label: t('common.retry'), onPress: retryAction.start },
        { label: t('common.discard'), onPress: discardAction.start },
      ]}
    />
  );
}
