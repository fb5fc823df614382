import {
  hasOutdatedRedactions,
  MAX_MERGE_DOCUMENT_COUNT,
  MAX_MERGE_PAGE_COUNT,
  type VaultDocument,
} from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../errors/FailureBanner';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { CheckboxRow } from '../../ui/rows/CheckboxRow';
import { ListRow } from '../../ui/rows/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { SheetSectionList } from '../../ui/sheet/SheetSectionList';
import { Text } from '../../ui/Text';
import { WrapRow } from '../../ui/WrapRow';
import { useDocumentSubtitle } from '../links/use-document-subtitle';
import { ContentSummary } from './ContentSummary';
import { DocumentMetadata } from './DocumentMetadata';
import { exceedsMergeLimits, type DocumentSection } from './selection';
import { useDocumentSelection } from './use-document-selection';

const LIMITS = { maxDocumentCount: MAX_MERGE_DOCUMENT_COUNT, maxPageCount: MAX_MERGE_PAGE_COUNT };

interface SelectionProps {
  selection: ReturnType<typeof useDocumentSelection>;
}

function SelectionHeader({ selection }: SelectionProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="secondary" color="textMuted">
        {t('application.introduction', LIMITS)}
      </Text>
      <WrapRow>
        {selection.selectedDocuments.length === 0 ? (
          <Chip label={t('application.selectAll')} onPress={selection.selectNonPrivateDocuments} />
        ) : (
          <Chip label={t('application.clearSelection')} onPress={selection.clearSelection} />
        )}
      </WrapRow>
    </>
  );
}

function SelectionRow({ document, selection }: SelectionProps & { document: VaultDocument }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { selectedDocuments, addDocument, removeDocument } = selection;
  const subtitle = useDocumentSubtitle(document);
  const hasFile = document.fileSha256 !== null;

  if (hasFile && hasOutdatedRedactions(document)) {
    return (
      <ListRow
        icon="highlighter"
        title={document.title}
        subtitle={t('redaction.notice.replaced')}
        hasChevron
        onPress={() => navigation.navigate('Redaction', { documentId: document.id })}
      />
    );
  }
  return (
    <CheckboxRow
      title={document.title}
      subtitle={subtitle}
      isChecked={selectedDocuments.includes(document)}
      isDisabled={!hasFile}
      onChange={(isChecked) => (isChecked ? void addDocument(document) : removeDocument(document))}
    >
      <DocumentMetadata document={document} />
    </CheckboxRow>
  );
}

function SelectionFooter({ selection }: SelectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { selectedDocuments, confirmedPrivateIds } = selection;
  const documentIds = selectedDocuments.map(({ id }) => id);
  const isLimitExceeded = exceedsMergeLimits(selectedDocuments);
  return (
    <>
      {isLimitExceeded && <FailureBanner failure={{ code: 'merge_limit_exceeded' }} />}
      <ContentSummary documents={selectedDocuments} />
      <Button
        label={t('common.continue')}
        isDisabled={documentIds.length === 0 || isLimitExceeded}
        onPress={() =>
          navigation.navigate('ApplicationOrder', { documentIds, confirmedPrivateIds })
        }
      />
    </>
  );
}

export function ApplicationPdfScreen({ navigation }: ScreenProps<'ApplicationPdf'>) {
  const { t } = useTranslation();
  const selection = useDocumentSelection();
  const getTitle = ({ key, position }: DocumentSection) =>
    position?.title ?? t(key === 'cv' ? 'review.categories.cv' : 'vault.filters.unlinked');

  if (selection.sections.length === 0) {
    const openScanner = () => navigation.navigate('Scanner', {});
    return (
      <Screen footer={<Button label={t('application.addDocument')} onPress={openScanner} />}>
        <EmptyState
          icon="files"
          title={t('application.emptyTitle')}
          message={t('application.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} footer={<SelectionFooter selection={selection} />}>
      <SheetSectionList
        sections={selection.sections.map((section) => ({ ...section, title: getTitle(section) }))}
        ListHeaderComponent={<SelectionHeader selection={selection} />}
        renderRow={(document) => <SelectionRow document={document} selection={selection} />}
      />
    </Screen>
  );
}
