import { isPrivateDocument, type VaultDocument } from '@vault/domain';
import { memo } from 'react';
import { useFormatters } from '../../i18n/use-formatters';
import { useThumbnailUri } from '../../indexing/use-file-index';
import { useAppNavigation } from '../../navigation/routes';
import { DocumentThumbnail } from '../../ui/DocumentThumbnail';
import { ListRow } from '../../ui/rows/ListRow';
import { Text } from '../../ui/Text';
import { DocumentStatus } from './DocumentStatus';

export const DocumentRow = memo(function DocumentRow({ document }: { document: VaultDocument }) {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { id, title, issuer, issueDate, fileSha256 } = document;
  const isPrivate = isPrivateDocument(document);
  const thumbnailUri = useThumbnailUri(isPrivate ? null : fileSha256);

  return (
    <ListRow
      title={title}
      subtitle={issuer}
      leading={<DocumentThumbnail uri={thumbnailUri} isPrivate={isPrivate} />}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: id })}
    >
      <DocumentStatus document={document} isCompact>
        {issueDate !== null && (
          <Text variant="secondary" color="textMuted" isTabular>
            {formatDate(issueDate)}
          </Text>
        )}
      </DocumentStatus>
    </ListRow>
  );
});
