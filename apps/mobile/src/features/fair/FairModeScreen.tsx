import { createSelector } from '@reduxjs/toolkit';
import { getLinkState, type Link } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppSelector } from '../../store/store';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/rows/ListRow';
import { RadioRow } from '../../ui/rows/RadioRow';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetList } from '../../ui/sheet/SheetList';
import { Text } from '../../ui/Text';
import { selectUnwithdrawnLinks } from '../links/link-selectors';
import { LinkBadges } from '../links/LinkBadges';
import { LinkWarnings } from '../links/LinkWarnings';
import { useLinkState } from '../links/use-link-state';
import { useOpenNewLink } from '../links/use-open-new-link';
import { useAppLock } from '../lock/AppLockContext';
import { getFairName } from './fair-name';

const selectFairLinks = createSelector([selectUnwithdrawnLinks], (links) =>
  links.filter(({ isFair }) => isFair),
);

function FairModeFooter({ link }: { link: Link }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = useLinkState(link);
  const params = { linkId: link.id };

  if (state === 'expired') {
    return (
      <Button
        icon="calendar-clock"
        label={t('navigation.titles.LinkExpiry')}
        onPress={() => navigation.navigate('LinkExpiry', params)}
      />
    );
  }
  return (
    <>
      <LinkWarnings link={link} />
      <Button
        icon="qr-code"
        label={t('fair.showQrCode')}
        onPress={() => navigation.navigate('FairQrCode', params)}
      />
    </>
  );
}

function FairModeActions({ linkId, onNewLink }: { linkId: string; onNewLink: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Sheet>
      <ListRow
        icon="users"
        title={t('navigation.titles.Contacts')}
        hasChevron
        onPress={() => navigation.navigate('Contacts', { linkId })}
      />
      <ListRow
        icon="link"
        title={t('fair.linkDetails')}
        hasChevron
        onPress={() => navigation.navigate('LinkDetail', { linkId })}
      />
      <ListRow icon="plus" title={t('fair.newLink')} hasChevron onPress={onNewLink} />
    </Sheet>
  );
}

export function FairModeScreen() {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { isEnabled: isAppLockEnabled } = useAppLock();
  const openNewLink = useOpenNewLink();
  const openNewFairLink = () => openNewLink({ isFair: true });
  const links = useAppSelector(selectFairLinks);
  const [chosenLinkId, setChosenLinkId] = useState<string>();
  const selectedLink =
    links.find(({ id }) => id === chosenLinkId) ??
    links.find((link) => getLinkState(link, clock.getNow()) === 'active') ??
    links[0];

  if (!selectedLink) {
    return (
      <Screen footer={<Button icon="plus" label={t('fair.newLink')} onPress={openNewFairLink} />}>
        <EmptyState icon="qr-code" title={t('fair.emptyTitle')} message={t('fair.introduction')} />
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false} footer={<FairModeFooter link={selectedLink} />}>
      <SheetList
        data={links}
        renderRow={(link) => (
          <RadioRow
            title={getFairName(link)}
            subtitle={t('timeline.documentCount', { count: link.documentIds.length })}
            isSelected={link === selectedLink}
            onSelect={() => setChosenLinkId(link.id)}
          >
            <LinkBadges link={link} />
          </RadioRow>
        )}
        ListHeaderComponent={
          <Text variant="secondary" color="textMuted">
            {t('fair.offlineHint')} {!isAppLockEnabled && t('fair.lockHint')}
          </Text>
        }
        ListFooterComponent={
          <FairModeActions linkId={selectedLink.id} onNewLink={openNewFairLink} />
        }
      />
    </Screen>
  );
}
