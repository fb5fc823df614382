import type { AccessEventPage } from '@vault/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../errors/ActionButton';
import { FailureBanner } from '../../../errors/FailureBanner';
import type { ScreenProps } from '../../../navigation/routes';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/screen/Screen';
import { SheetSectionList } from '../../../ui/sheet/SheetSectionList';
import { Text } from '../../../ui/Text';
import { PendingListScreen } from '../PendingListScreen';
import { AccessEventRow } from './AccessEventRow';
import { groupEventsByVisitor, isAnonymousVisitor, isLoneOpen } from './group-events';
import { useAccessLog } from './use-access-log';

function buildSections({ items, nextCursor }: AccessEventPage, t: TFunction) {
  return groupEventsByVisitor(items).map((visitor) => {
    const { visitorNumber, viewerLabel, events } = visitor;
    const numberLabel = t('links.log.visitor', { visitorNumber });
    // A page that is not loaded yet can hold more events of this visitor.
    const mayBeMailScanner = nextCursor === null && isLoneOpen(visitor);
    return {
      key: String(visitorNumber),
      title: isAnonymousVisitor(visitor) ? numberLabel : `${viewerLabel} · ${numberLabel}`,
      data: events.map((event) => ({ id: event.id, event, mayBeMailScanner })),
    };
  });
}

export function AccessLogScreen({ route }: ScreenProps<'AccessLog'>) {
  const { t } = useTranslation();
  const { log, reloadAction, nextPageAction } = useAccessLog(route.params.linkId);
  const failureProps = { failure: reloadAction.failure, onRetry: reloadAction.start };
  if (!log) return <PendingListScreen {...failureProps} />;

  const count = log.items.length;
  const countKey = log.nextCursor === null ? 'links.log.entryCount' : 'links.log.latestEntries';
  return (
    <Screen isScrollable={false}>
      <SheetSectionList
        sections={buildSections(log, t)}
        renderRow={({ event, mayBeMailScanner }) => (
          <AccessEventRow event={event} mayBeMailScanner={mayBeMailScanner} />
        )}
        refreshing={reloadAction.isRunning}
        onRefresh={reloadAction.start}
        ListHeaderComponent={
          <>
            <FailureBanner {...failureProps} />
            {count > 0 && <Text color="textMuted">{t(countKey, { count })}</Text>}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title={t('links.log.emptyTitle')}
            message={t('links.log.emptyMessage')}
          />
        }
        ListFooterComponent={
          log.nextCursor === null ? null : (
            <ActionButton
              variant="secondary"
              label={t('links.log.loadOlder')}
              action={nextPageAction}
            />
          )
        }
      />
    </Screen>
  );
}
