import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { selectDocuments } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { EmptyState } from '../../ui/EmptyState';
import { useToday } from '../../ui/form/use-today';
import { ListRow } from '../../ui/rows/ListRow';
import { TabScreen } from '../../ui/screen/TabScreen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetSectionList } from '../../ui/sheet/SheetSectionList';
import { SyncBanner } from '../sync-status/SyncBanner';
import { usePullToRefresh } from '../sync-status/use-pull-to-refresh';
import { findCollapsibleGroup, groupReminders } from './group-reminders';
import { ReminderNotice } from './ReminderNotice';
import { ReminderRow } from './ReminderRow';

export function RemindersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshProps = usePullToRefresh();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = groupReminders(useAppSelector(selectDocuments), today);
  const collapsedGroup = isExpanded ? undefined : findCollapsibleGroup(groups);
  const sections = groups
    .filter((group) => group !== collapsedGroup)
    .map(({ name, certificates }) => ({
      key: name,
      title: t(`reminders.groups.${name}`),
      data: certificates,
    }));

  return (
    <TabScreen
      title={t('navigation.titles.Reminders')}
      isScrollable={false}
      actions={
        <IconButton
          icon="settings"
          label={t('navigation.titles.CertTypes')}
          onPress={() => navigation.navigate('CertTypes')}
        />
      }
    >
      <SyncBanner />
      <SheetSectionList
        {...refreshProps}
        sections={sections}
        renderRow={(certificate) => <ReminderRow certificate={certificate} today={today} />}
        ListHeaderComponent={
          <>
            <ReminderNotice />
            {collapsedGroup && (
              <Sheet>
                <ListRow
                  icon="chevron-down"
                  title={t('reminders.showLongExpired', {
                    certificateCount: collapsedGroup.certificates.length,
                  })}
                  onPress={() => setIsExpanded(true)}
                />
              </Sheet>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="bell"
            title={t('reminders.emptyTitle')}
            message={t('reminders.emptyMessage')}
          >
            <Button
              icon="scan-line"
              label={t('reminders.scanCertificate')}
              onPress={() => navigation.navigate('Scanner', {})}
            />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
