import { isPrivateDocument, type VaultDocument } from '@vault/domain';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoader } from '../../errors/use-loader';
import { createJpegUri, renderThumbnail } from '../../indexing/page-images';
import { useThumbnailUri } from '../../indexing/use-file-index';
import { useAppNavigation } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { DocumentThumbnail } from '../../ui/DocumentThumbnail';
import { ListRow } from '../../ui/rows/ListRow';
import { ViewPagesRow } from '../vault/ViewPagesRow';
import type { PreparedPdf } from './preparation/prepare-pdf';

const THUMBNAIL_WIDTH = 64;

/** The unsaved file. `children` show the state of its recognition. */
export function NewFileRow({ pdf, children }: { pdf: PreparedPdf; children: ReactNode }) {
  const navigation = useAppNavigation();
  const platform = usePlatform();
  const { value: base64 } = useLoader(
    useCallback(() => renderThumbnail(platform, pdf.path), [pdf.path, platform]),
  );

  return (
    <ViewPagesRow
      leading={<DocumentThumbnail uri={base64 && createJpegUri(base64)} width={THUMBNAIL_WIDTH} />}
      pageCount={pdf.pageCount}
      sizeBytes={pdf.sizeBytes}
      onPress={() => navigation.navigate('DocumentViewer', { path: pdf.path })}
    >
      {children}
    </ViewPagesRow>
  );
}

export function StoredFileRow({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, fileSha256, pageCount, sizeBytes } = document;
  const isPrivate = isPrivateDocument(document);
  const uri = useThumbnailUri(isPrivate ? null : fileSha256);
  if (pageCount === null || sizeBytes === null) {
    return <ListRow icon="clock" title={t('vault.fileMissing')} />;
  }

  return (
    <ViewPagesRow
      leading={<DocumentThumbnail uri={uri} isPrivate={isPrivate} width={THUMBNAIL_WIDTH} />}
      pageCount={pageCount}
      sizeBytes={sizeBytes}
      onPress={() => navigation.navigate('DocumentViewer', { documentId: id })}
    />
  );
}
