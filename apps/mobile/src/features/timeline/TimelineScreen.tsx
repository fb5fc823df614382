import { createSelector } from '@reduxjs/toolkit';
import { findTimelineGaps, type Position } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { selectPositions } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { EmptyState } from '../../ui/EmptyState';
import { listProps } from '../../ui/screen/scroll-props';
import { TabScreen } from '../../ui/screen/TabScreen';
import { ScanDraftBanner } from '../scanner/ScanDraftBanner';
import { SyncBanner } from '../sync-status/SyncBanner';
import { usePullToRefresh } from '../sync-status/use-pull-to-refresh';
import { GapBar } from './GapBar';
import { PositionCard } from './PositionCard';

const selectGapsByNextPositionId = createSelector(
  [selectPositions],
  (positions) => new Map(findTimelineGaps(positions).map((gap) => [gap.nextPositionId, gap])),
);

export function TimelineScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshProps = usePullToRefresh();
  const positions = useAppSelector(selectPositions);
  const gapsByNextPositionId = useAppSelector(selectGapsByNextPositionId);

  function addPosition(): void {
    navigation.navigate('PositionForm', {});
  }

  function renderPosition({ item }: { item: Position }) {
    const precedingGap = gapsByNextPositionId.get(item.id);
    return (
      <>
        <PositionCard position={item} />
        {precedingGap && (
          <GapBar monthCount={precedingGap.monthCount} nextStartMonth={item.startMonth} />
        )}
      </>
    );
  }

  return (
    <TabScreen
      title={t('navigation.titles.Timeline')}
      isScrollable={false}
      actions={<IconButton icon="plus" label={t('timeline.addPosition')} onPress={addPosition} />}
      footer={
        <Button
          icon="scan-line"
          variant={positions.length > 0 ? 'primary' : 'secondary'}
          label={t('timeline.scanDocument')}
          onPress={() => navigation.navigate('Scanner', {})}
        />
      }
    >
      <SyncBanner />
      <FlatList
        {...listProps}
        {...refreshProps}
        data={positions}
        renderItem={renderPosition}
        ListHeaderComponent={<ScanDraftBanner />}
        ListEmptyComponent={
          <EmptyState
            icon="milestone"
            title={t('timeline.emptyTitle')}
            message={t('timeline.emptyMessage')}
          >
            <Button label={t('timeline.addFirstPosition')} onPress={addPosition} />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
