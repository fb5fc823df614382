import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { Image, Pressable } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { LoadingState } from '../../../ui/LoadingState';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { createStyles } from '../../../ui/theme/create-styles';
import { FileFailureBanner } from '../FileFailureBanner';
import { renderFirstPage } from '../plaintext-files';
import { useDocumentFile } from '../use-document-file';
import { ViewPagesRow } from '../ViewPagesRow';

/** The top of the first page, as rows of a `Sheet`. */
export function DocumentPreview({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { value: page, failure, retryLoad } = useDocumentFile(document, renderFirstPage);
  const { id, pageCount, sizeBytes } = document;
  const openViewer = () => navigation.navigate('DocumentViewer', { documentId: id });

  if (failure) {
    return (
      <SheetContent>
        <FileFailureBanner failure={failure} onRetry={retryLoad} />
      </SheetContent>
    );
  }
  if (pageCount === null || sizeBytes === null) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('vault.firstPage')}
        aria-busy={!page}
        onPress={openViewer}
        style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
      >
        {page ? (
          <Image source={{ uri: page.uri }} style={{ aspectRatio: page.aspectRatio }} />
        ) : (
          <LoadingState />
        )}
      </Pressable>
      <ViewPagesRow pageCount={pageCount} sizeBytes={sizeBytes} onPress={openViewer} />
    </>
  );
}

const useStyles = createStyles(({ colors, opacities, spacing }) => ({
  frame: {
    height: 200,
    overflow: 'hidden',
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.lg,
    backgroundColor: colors.surfaceMuted,
  },
  pressed: { opacity: opacities.pressed },
}));
