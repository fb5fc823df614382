import { createSelector } from '@reduxjs/toolkit';
import { getLinkState } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppSelector } from '../../store/store';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/EmptyState';
import { RadioRow } from '../../ui/rows/RadioRow';
import { Screen } from '../../ui/screen/Screen';
import { SheetList } from '../../ui/sheet/SheetList';
import { Text } from '../../ui/Text';
import { selectUnwithdrawnLinks } from '../links/link-selectors';
import { LinkBadges } from '../links/LinkBadges';
import { useOpenNewLink } from '../links/use-open-new-link';
import { getFairName } from './fair-name';

const selectFairLinks = createSelector([selectUnwithdrawnLinks], (links) =>
  links.filter(({ isFair }) => isFair),
);

function NewFairLinkButton({ variant }: { variant: 'primary' | 'plain' }) {
  const { t } = useTranslation();
  const openNewLink = useOpenNewLink();
  return (
    <Button
      variant={variant}
      icon="plus"
      label={t('fair.newLink')}
      onPress={() => openNewLink({ isFair: true })}
    />
  );
}

export function FairModeScreen({ navigation }: ScreenProps<'FairMode'>) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const links = useAppSelector(selectFairLinks);
  const [chosenLinkId, setChosenLinkId] = useState<string>();
  const selectedLink =
    links.find(({ id }) => id === chosenLinkId) ??
    links.find((link) => getLinkState(link, clock.getNow()) === 'active') ??
    links[0];

  if (!selectedLink) {
    return (
      <Screen footer={<NewFairLinkButton variant="primary" />}>
        <EmptyState icon="qr-code" title={t('fair.emptyTitle')} message={t('fair.introduction')} />
      </Screen>
    );
  }

  const params = { linkId: selectedLink.id };
  const footer = (
    <>
      <Button
        variant="secondary"
        icon="users"
        label={t('navigation.titles.Contacts')}
        onPress={() => navigation.navigate('Contacts', params)}
      />
      <Button
        icon="qr-code"
        label={t('fair.showQrCode')}
        onPress={() => navigation.navigate('FairQrCode', params)}
      />
    </>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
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
        ListHeaderComponent={<Text color="textMuted">{t('fair.introduction')}</Text>}
        ListFooterComponent={<NewFairLinkButton variant="plain" />}
      />
    </Screen>
  );
}
