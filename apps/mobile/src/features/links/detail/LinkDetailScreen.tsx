import type { Link, VaultDocument } from '@vault/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { SectionList } from 'react-native';
import { MissingRecordScreen } from '../../../navigation/MissingRecordScreen';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/store';
import { Button } from '../../../ui/controls/Button';
import { ListRow } from '../../../ui/rows/ListRow';
import { Screen } from '../../../ui/screen/Screen';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetSectionList } from '../../../ui/sheet/SheetSectionList';
import { spacing } from '../../../ui/theme/tokens';
import { SensitiveDataNotice } from '../../redaction/detection/SensitiveDataNotice';
import { AvailabilityBadge } from '../AvailabilityBadge';
import { selectLink } from '../link-selectors';
import { LinkBadges } from '../LinkBadges';
import { LinkWarnings } from '../LinkWarnings';
import { useDocumentSubtitle } from '../use-document-subtitle';
import { useLinkState } from '../use-link-state';
import { useSelectedDocuments } from '../use-selected-documents';
import { LinkActions } from './LinkActions';
import { LinkAddress } from './LinkAddress';
import { LinkNotices } from './LinkNotices';
import { LinkSummary } from './LinkSummary';
import { ShareButtons } from './ShareButtons';

const HEADER_STYLE = { gap: spacing.lg, marginBottom: spacing.lg };

export function LinkDetailScreen({ route }: ScreenProps<'LinkDetail'>) {
  const link = useAppSelector((state) => selectLink(state, route.params.linkId));
  return link ? <LinkDetail link={link} newPin={route.params.newPin} /> : <MissingRecordScreen />;
}

function SharedDocumentRow({ document }: { document: VaultDocument }) {
  const navigation = useAppNavigation();
  const subtitle = useDocumentSubtitle(document);
  return (
    <ListRow
      title={document.title}
      subtitle={subtitle}
      hasChevron
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
    >
      <AvailabilityBadge document={document} />
    </ListRow>
  );
}

function LinkDetail({ link, newPin }: { link: Link; newPin: string | null | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = useLinkState(link);
  const documents = useSelectedDocuments(state === 'withdrawn' ? [] : link.documentIds);
  const listRef = useRef<SectionList<VaultDocument, { title: string }>>(null);

  // `newPin` is shown only once, at the top, but Link Editor returns to the previous scroll offset.
  useEffect(() => {
    if (newPin) listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [newPin]);

  const footerByState = {
    active: (
      <>
        <LinkWarnings link={link} />
        <ShareButtons url={link.url} />
      </>
    ),
    expired: (
      <Button
        icon="calendar-clock"
        label={t('navigation.titles.LinkExpiry')}
        onPress={() => navigation.navigate('LinkExpiry', { linkId: link.id })}
      />
    ),
    withdrawn: null,
  };
  const header = (
    <>
      <LinkNotices link={link} state={state} newPin={newPin} />
      <Sheet>
        <ListRow title={link.label} subtitle={link.recipientName}>
          <LinkBadges link={link} />
        </ListRow>
        {state === 'active' && <LinkAddress link={link} />}
      </Sheet>
      <LinkActions link={link} state={state} />
      <SensitiveDataNotice
        documents={documents}
        hideAge={link.hideAge}
        hideGender={link.hideGender}
      />
      {state !== 'withdrawn' && <LinkSummary link={link} />}
    </>
  );
  return (
    <Screen isScrollable={false} footer={footerByState[state]}>
      <SheetSectionList
        ref={listRef}
        sections={documents.length > 0 ? [{ title: t('links.documents'), data: documents }] : []}
        renderRow={(document) => <SharedDocumentRow document={document} />}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={HEADER_STYLE}
      />
    </Screen>
  );
}
