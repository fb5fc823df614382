import type { VaultDocument } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { useLocale } from '../../i18n/use-locale';
import { useRecognizedPages } from '../../indexing/use-file-index';
import { MissingRecordScreen } from '../../navigation/MissingRecordScreen';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { saveMutation } from '../../store/record-edits';
import { selectCertTypes, selectDocument } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { useAppLock } from '../lock/AppLockContext';
import {
  ReviewRedactionNotice,
  ReviewRedactionSummary,
} from '../redaction/detection/ReviewRedactionNotice';
import { useReviewRedactions } from '../redaction/detection/use-review-redactions';
import { StoredFileRow } from './FileRows';
import { DetailsSheet } from './form/DetailsSheet';
import { buildDocumentPatch } from './form/document-patch';
import { getDocumentValues } from './form/form-values';
import { useDocumentForm } from './form/use-document-form';
import { useLiveLinks } from './form/use-live-links';
import { ValiditySheet } from './form/ValiditySheet';
import { VisibilityNote } from './form/VisibilityNote';
import { VisibilitySheets } from './form/VisibilitySheets';

interface DocumentEditFormProps {
  document: VaultDocument;
  positionId: string | null;
}

function DocumentEditForm({ document, positionId }: DocumentEditFormProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const locale = useLocale();
  const navigation = useAppNavigation();
  const { offerAppLock } = useAppLock();
  const [original] = useState(document);
  const [initialValues] = useState(() => ({
    ...getDocumentValues(original, selectCertTypes(account.store.getState(), locale)),
    positionId,
  }));
  const form = useDocumentForm({ initialValues, extractedFields: null, defaultTitle: '' });
  const liveLinks = useLiveLinks(form.values, original);
  const pages = useRecognizedPages(document.fileSha256);
  const reviewRedactions = useReviewRedactions(document, pages, liveLinks.selectedLinks);
  const markSaved = useDiscardConfirmation(form.hasUserInput);

  const saveAction = useAction(
    form.handleSubmit(async (fields) => {
      const linkIds = liveLinks.selectedLinks.map(({ id }) => id);
      const body = { ...buildDocumentPatch(original, fields, linkIds), ...reviewRedactions.patch };
      await saveMutation(account, { type: 'updateDocument', recordId: original.id, body });
      markSaved();
      navigation.goBack();
      if (fields.isPrivate && !initialValues.isPrivate) await offerAppLock();
    }),
  );

  const footer = (
    <>
      <VisibilityNote values={form.values} links={liveLinks.selectedLinks} />
      <ReviewRedactionSummary review={reviewRedactions} />
      <ActionButton label={t('common.save')} action={saveAction} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Sheet>
        <StoredFileRow document={document} />
      </Sheet>
      <DetailsSheet form={form} />
      <ValiditySheet form={form} />
      <VisibilitySheets form={form} liveLinks={liveLinks} />
      <ReviewRedactionNotice review={reviewRedactions} />
    </Screen>
  );
}

export function DocumentEditScreen({ route }: ScreenProps<'DocumentEdit'>) {
  const document = useAppSelector((state) => selectDocument(state, route.params.documentId));
  if (!document) return <MissingRecordScreen />;

  const positionId = route.params.positionId ?? document.positionId;
  return <DocumentEditForm document={document} positionId={positionId} />;
}
