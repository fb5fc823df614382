import { hasOutdatedRedactions, isPrivateDocument, type VaultDocument } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../store/store';
import { ListRow } from '../../../ui/rows/ListRow';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { Text } from '../../../ui/Text';
import { LinkRow } from '../../links/LinkRow';
import { useSharedLinks } from '../use-shared-links';

/** A CV can be in every link, which would push Replace and Delete far down. */
const COLLAPSED_LINK_COUNT = 5;

function getNoteKey(document: VaultDocument, linkCount: number, hasQueuedFile: boolean) {
  if (linkCount === 0) return isPrivateDocument(document) ? 'private' : 'notShared';
  if (document.fileVersion === 0) return 'fileQueued';
  if (hasOutdatedRedactions(document)) return 'redactionsOutdated';
  return hasQueuedFile ? 'replacementQueued' : null;
}

export function SharedInSheet({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const links = useSharedLinks(document.id);
  const hasQueuedFile = useAppSelector(({ data }) =>
    data.uploads.some(({ documentId }) => documentId === document.id),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLinks = isExpanded ? links : links.slice(0, COLLAPSED_LINK_COUNT);
  const noteKey = getNoteKey(document, links.length, hasQueuedFile);

  return (
    <Sheet title={t('vault.sharedIn')}>
      {noteKey && (
        <SheetContent>
          <Text color="textMuted">{t(`vault.sharingNotes.${noteKey}`)}</Text>
        </SheetContent>
      )}
      {visibleLinks.map((link) => (
        <LinkRow key={link.id} link={link} />
      ))}
      {visibleLinks.length < links.length && (
        <ListRow
          icon="chevron-down"
          title={t('vault.showAllLinks', { linkCount: links.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Sheet>
  );
}
