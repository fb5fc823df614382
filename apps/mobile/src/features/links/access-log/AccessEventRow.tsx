import type { AccessAction, AccessEvent } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { selectDocument } from '../../../store/selectors';
import { useAppSelector } from '../../../store/store';
import type { IconName } from '../../../ui/icons';
import { ListRow } from '../../../ui/rows/ListRow';
import { Text } from '../../../ui/Text';

const ACTION_ICONS: Record<AccessAction, IconName> = {
  open: 'link',
  view: 'eye',
  download: 'download',
  pinFail: 'triangle-alert',
};

interface AccessEventRowProps {
  event: AccessEvent;
  mayBeMailScanner: boolean;
}

/** The title of the viewed or downloaded document, or `null` for an event of the link itself. */
function useDocumentTitle({ action, documentId }: AccessEvent): string | null {
  const { t } = useTranslation();
  const document = useAppSelector((state) =>
    documentId === null ? undefined : selectDocument(state, documentId),
  );
  if (action === 'open' || action === 'pinFail') return null;
  if (documentId === null) return t('links.log.allDocuments');
  return document?.title ?? t('links.log.deletedDocument');
}

export function AccessEventRow({ event, mayBeMailScanner }: AccessEventRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const documentTitle = useDocumentTitle(event);
  const actionText = t(`links.log.${event.action}`);
  const timeText = formatDateTime(event.at);
  return (
    <ListRow
      icon={ACTION_ICONS[event.action]}
      title={documentTitle ?? actionText}
      subtitle={documentTitle === null ? timeText : `${actionText}\n${timeText}`}
      isDestructive={event.action === 'pinFail'}
    >
      {mayBeMailScanner && (
        <Text variant="secondary" color="textMuted">
          {t('links.log.mailScanner')}
        </Text>
      )}
    </ListRow>
  );
}
