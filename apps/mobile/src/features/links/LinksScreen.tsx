import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { selectLinks } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TabScreen } from '../../ui/screen/TabScreen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetList } from '../../ui/sheet/SheetList';
import { SyncBanner } from '../sync-status/SyncBanner';
import { usePullToRefresh } from '../sync-status/use-pull-to-refresh';
import { selectUnwithdrawnLinks } from './link-selectors';
import { LinkRow } from './LinkRow';
import { PaidFeatureRow } from './PaidFeatureRow';
import { useOpenNewLink } from './use-open-new-link';

const selectLinksWithdrawnLast = createSelector(
  [selectUnwithdrawnLinks, selectLinks],
  (unwithdrawnLinks, links) => [
    ...unwithdrawnLinks,
    ...links.filter(({ state }) => state === 'withdrawn'),
  ],
);

export function LinksScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshProps = usePullToRefresh();
  const openNewLink = useOpenNewLink();
  const links = useAppSelector(selectLinksWithdrawnLast);

  return (
    <TabScreen
      title={t('navigation.titles.Links')}
      isScrollable={false}
      footer={<Button icon="plus" label={t('links.newLink')} onPress={() => openNewLink({})} />}
    >
      <SyncBanner />
      <SheetList
        {...refreshProps}
        data={links}
        renderRow={(link) => <LinkRow link={link} />}
        ListHeaderComponent={
          <Sheet>
            <PaidFeatureRow
              feature="fairMode"
              icon="qr-code"
              title={t('navigation.titles.FairMode')}
              subtitle={t('links.fairModeHint')}
              onPress={() => navigation.navigate('FairMode')}
            />
          </Sheet>
        }
        ListEmptyComponent={
          <EmptyState icon="link" title={t('links.emptyTitle')} message={t('links.emptyMessage')} />
        }
      />
    </TabScreen>
  );
}
