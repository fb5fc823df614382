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

function useEventDescription({ action, documentId }: AccessEvent): string {
  const { t } = useTranslation();
  const document = useAppSelector((state) =>
    documentId === null ? undefined : selectDocument(state, documentId),
  );
  if (action === 'open' || action === 'pinFail') return t(`links.log.${action}`);
  if (documentId === null) return t('links.log.downloadAll');
  if (!document) return t(`links.log.${action}Deleted`);
  return t(`links.log.${action}`, { title: document.title });
}

export function AccessEventRow({ event, mayBeMailScanner }: AccessEventRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const description = useEventDescription(event);
  return (
    <ListRow
      icon={ACTION_ICONS[event.action]}
      title={description}
      subtitle={formatDateTime(event.at)}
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
