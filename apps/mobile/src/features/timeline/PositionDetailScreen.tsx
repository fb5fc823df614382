import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../errors/FailureBanner';
import { MissingRecordScreen } from '../../navigation/MissingRecordScreen';
import type { ScreenProps } from '../../navigation/routes';
import { selectPosition, selectPositionDocuments } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/rows/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { SheetSectionList } from '../../ui/sheet/SheetSectionList';
import { Text } from '../../ui/Text';
import { DocumentRow } from '../vault/DocumentRow';
import { useDeletePosition } from './use-delete-position';
import { usePeriodFormatter } from './use-period-formatter';

export function PositionDetailScreen({ navigation, route }: ScreenProps<'PositionDetail'>) {
  const { t } = useTranslation();
  const formatPeriod = usePeriodFormatter();
  const { positionId } = route.params;
  const position = useAppSelector((state) => selectPosition(state, positionId));
  const documents = useAppSelector((state) => selectPositionDocuments(state, positionId));
  const deleteAction = useDeletePosition(positionId);
  if (!position) return <MissingRecordScreen />;

  const summarySheet = (
    <Sheet title={formatPeriod(position)}>
      <SheetContent>
        <Text variant="heading">{position.title}</Text>
        <Text color="textMuted">
          {[t(`timeline.types.${position.type}`), position.organisation]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {position.note ? <Text>{position.note}</Text> : null}
      </SheetContent>
      <ListRow
        icon="pencil"
        title={t('common.edit')}
        hasChevron
        onPress={() => navigation.navigate('PositionForm', { positionId })}
      />
    </Sheet>
  );
  const deleteSheet = (
    <Sheet>
      <ListRow
        icon="trash"
        title={t('timeline.deletePosition')}
        isDestructive
        onPress={deleteAction.start}
      >
        <FailureBanner failure={deleteAction.failure} />
      </ListRow>
    </Sheet>
  );
  return (
    <Screen
      isScrollable={false}
      footer={
        <Button
          icon="scan-line"
          label={t('timeline.addDocument')}
          onPress={() => navigation.navigate('Scanner', { positionId })}
        />
      }
    >
      <SheetSectionList
        sections={documents.length > 0 ? [{ title: t('timeline.documents'), data: documents }] : []}
        renderRow={(document) => <DocumentRow document={document} />}
        ListHeaderComponent={summarySheet}
        ListFooterComponent={deleteSheet}
        ListEmptyComponent={
          <Banner
            tone="danger"
            title={t('timeline.missingEvidence')}
            message={t('timeline.missingEvidenceHint')}
          />
        }
      />
    </Screen>
  );
}
