import { getLinkState, isPrivateDocument, type Link, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useAppNavigation } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppSelector } from '../../store/store';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { SheetContent } from '../../ui/SheetContent';
import { Text } from '../../ui/Text';
import { useSharedLinks } from './use-shared-links';

function getNoteKey(document: VaultDocument, linkCount: number, hasQueuedFile: boolean) {
  if (linkCount === 0) return isPrivateDocument(document) ? 'private' : 'notShared';
  if (document.fileVersion === 0) return 'fileQueued';
  return hasQueuedFile ? 'replacementQueued' : null;
}

function SharedLinkRow({ link }: { link: Link }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const date = useFormatters().formatDate(link.lastDay);
  const isActive = getLinkState(link, usePlatform().clock.getNow()) === 'active';
  return (
    <ListRow
      icon="link"
      title={link.label}
      subtitle={isActive ? t('vault.linkActive', { date }) : t('vault.linkExpired', { date })}
      hasChevron
      onPress={() => navigation.navigate('LinkDetail', { linkId: link.id })}
    />
  );
}

export function SharedInSheet({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const links = useSharedLinks(document.id);
  const hasQueuedFile = useAppSelector(({ data }) =>
    data.uploads.some(({ documentId }) => documentId === document.id),
  );
  const noteKey = getNoteKey(document, links.length, hasQueuedFile);

  return (
    <Sheet title={t('vault.sharedIn')}>
      {noteKey && (
        <SheetContent>
          <Text color="textMuted">{t(`vault.sharingNotes.${noteKey}`)}</Text>
        </SheetContent>
      )}
      {links.map((link) => (
        <SharedLinkRow key={link.id} link={link} />
      ))}
    </Sheet>
  );
}
