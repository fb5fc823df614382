import { createSelector } from '@reduxjs/toolkit';
import { suggestPosition, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../errors/FailureBanner';
import { MissingRecordScreen } from '../../navigation/MissingRecordScreen';
import type { ScreenProps } from '../../navigation/routes';
import { selectDocuments, selectPosition, selectPositionDocuments } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/controls/Button';
import { TextButton } from '../../ui/controls/TextButton';
import { ListRow } from '../../ui/rows/ListRow';
import { RowActions } from '../../ui/rows/RowActions';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetSectionList } from '../../ui/sheet/SheetSectionList';
import { DocumentRow } from '../vault/DocumentRow';
import { PositionSummarySheet } from './PositionSummarySheet';
import { useDeletePosition } from './use-delete-position';

/** The unlinked documents whose issuer or issue date matches the position. */
const selectSuggestedDocuments = createSelector(
  [selectDocuments, selectPosition],
  (documents, position) =>
    documents.filter(
      (document) =>
        position && document.positionId === null && suggestPosition(document, [position]),
    ),
);

export function PositionDetailScreen({ navigation, route }: ScreenProps<'PositionDetail'>) {
  const { t } = useTranslation();
  const { positionId } = route.params;
  const position = useAppSelector((state) => selectPosition(state, positionId));
  const documents = useAppSelector((state) => selectPositionDocuments(state, positionId));
  const suggestedDocuments = useAppSelector((state) => selectSuggestedDocuments(state, positionId));
  const deleteAction = useDeletePosition(positionId);
  if (!position) return <MissingRecordScreen />;

  const sections = [
    { key: 'linked', title: t('timeline.documents'), data: documents },
    { key: 'suggested', title: t('timeline.suggestedDocuments'), data: suggestedDocuments },
  ];

  function renderRow(document: VaultDocument) {
    return (
      <>
        <DocumentRow document={document} />
        {document.positionId === null && (
          <RowActions>
            {/* Opens the form, because it names the live links that a move affects. */}
            <TextButton
              label={t('timeline.linkDocument')}
              accessibilityHint={document.title}
              onPress={() =>
                navigation.navigate('DocumentEdit', { documentId: document.id, positionId })
              }
            />
          </RowActions>
        )}
      </>
    );
  }

  return (
    <Screen
      isScrollable={false}
      footer={
        <>
          {/* Below its row, which ends the screen, the banner would be out of view. */}
          <FailureBanner failure={deleteAction.failure} />
          <Button
            icon="scan-line"
            label={t('timeline.addDocument')}
            onPress={() => navigation.navigate('Scanner', { positionId })}
          />
        </>
      }
    >
      <SheetSectionList
        sections={sections.filter(({ data }) => data.length > 0)}
        renderRow={renderRow}
        ListHeaderComponent={
          <>
            <PositionSummarySheet position={position} />
            {documents.length === 0 && (
              <Banner
                tone="danger"
                title={t('timeline.missingEvidence')}
                message={t('timeline.missingEvidenceHint')}
              />
            )}
          </>
        }
        ListFooterComponent={
          <Sheet>
            <ListRow
              icon="trash"
              title={t('timeline.deletePosition')}
              isDestructive
              onPress={deleteAction.start}
            />
          </Sheet>
        }
      />
    </Screen>
  );
}
