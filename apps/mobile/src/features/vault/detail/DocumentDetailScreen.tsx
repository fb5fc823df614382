import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureBanner } from '../../../errors/FailureBanner';
import { MissingRecordScreen } from '../../../navigation/MissingRecordScreen';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { selectDocument } from '../../../store/selectors';
import { useAppSelector } from '../../../store/store';
import { Banner } from '../../../ui/Banner';
import { ListRow } from '../../../ui/rows/ListRow';
import { Screen } from '../../../ui/screen/Screen';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { SendPdfButton } from '../../application/SendPdfButton';
import { RedactionRow } from '../../redaction/RedactionRow';
import { DocumentStatus } from '../DocumentStatus';
import { PendingRemovalBanner } from '../PendingRemovalBanner';
import { usePendingRemoval } from '../use-shared-links';
import { BackupFailureBanner } from './BackupFailureBanner';
import { DocumentFieldsSheet } from './DocumentFieldsSheet';
import { DocumentPreview } from './DocumentPreview';
import { RenewalRow } from './RenewalRow';
import { SharedInSheet } from './SharedInSheet';
import { useDeleteDocument } from './use-delete-document';

function ActionsSheet({ document, onDelete }: { document: VaultDocument; onDelete: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Sheet>
      <RedactionRow document={document} />
      <ListRow
        icon="refresh-cw"
        title={t('vault.replace')}
        subtitle={t('vault.replaceHint')}
        hasChevron
        onPress={() => navigation.navigate('Scanner', { replacedDocumentId: document.id })}
      />
      <ListRow icon="trash" title={t('common.delete')} isDestructive onPress={onDelete} />
    </Sheet>
  );
}

function DocumentDetail({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const pendingRemoval = usePendingRemoval(document.id);
  const deleteAction = useDeleteDocument(document);

  const footer = (
    <>
      {/* Below its row, which ends the screen, the banner would be out of view. */}
      <FailureBanner failure={deleteAction.failure} />
      <SendPdfButton document={document} />
    </>
  );
  return (
    <Screen footer={footer}>
      {pendingRemoval && <PendingRemovalBanner removal={pendingRemoval} />}
      <BackupFailureBanner documentId={document.id} />
      <Sheet title={t(`review.categories.${document.category}`)}>
        <SheetContent>
          <View style={styles.summary}>
            <Text variant="heading">{document.title}</Text>
            <DocumentStatus document={document} />
          </View>
        </SheetContent>
        <RenewalRow document={document} />
        <DocumentPreview document={document} />
      </Sheet>
      <DocumentFieldsSheet document={document} />
      <SharedInSheet document={document} />
      {document.isSigned && (
        <Banner
          icon="badge-check"
          title={t('vault.signedTitle')}
          message={t('vault.signedMessage')}
        />
      )}
      <ActionsSheet document={document} onDelete={deleteAction.start} />
    </Screen>
  );
}

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>) {
  const document = useAppSelector((state) => selectDocument(state, route.params.documentId));
  return document ? <DocumentDetail document={document} /> : <MissingRecordScreen />;
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
