import { isPrivateDocument, type VaultDocument } from '@vault/domain';
import { useAppNavigation } from '../../navigation/routes';
import { DocumentThumbnail } from '../../ui/DocumentThumbnail';
import { ListRow } from '../../ui/ListRow';

export function DocumentRow({ document }: { document: VaultDocument }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={document.title}
      subtitle={document.issuer}
      leading={<DocumentThumbnail isPrivate={isPrivateDocument(document)} />}
      hasChevron
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
    />
  );
}
