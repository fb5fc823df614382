import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useAccount } from '../../account/AccountContext';
import { useLoader } from '../../errors/use-loader';
import { createJpegUri } from '../../indexing/page-images';
import { IconButton } from '../../ui/controls/IconButton';
import { moveItem } from '../../ui/move-item';
import { Row } from '../../ui/rows/Row';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/create-styles';
import { useConfirmation } from '../../ui/use-confirmation';
import { deletePage, rotatePage } from './draft-page-edits';
import { readPageThumbnail, type DraftPage, type DraftPagesUpdate } from './scan-draft';

function DraftPageThumbnail({ page }: { page: DraftPage }) {
  const styles = useStyles();
  const { connection } = useAccount();
  const { value: base64 } = useLoader(
    useCallback(() => readPageThumbnail(connection, page.id), [connection, page.id]),
  );

  return (
    <View aria-hidden style={styles.thumbnail}>
      {base64 !== null && (
        <Image
          source={{ uri: createJpegUri(base64) }}
          resizeMode="contain"
          style={[styles.image, { transform: [{ rotate: `${page.rotationDegrees}deg` }] }]}
        />
      )}
    </View>
  );
}

interface DraftPageRowProps {
  page: DraftPage;
  pageIndex: number;
  isLast: boolean;
  isDisabled: boolean;
  onEdit: (updatePages: DraftPagesUpdate) => void;
}

export function DraftPageRow({ page, pageIndex, isLast, isDisabled, onEdit }: DraftPageRowProps) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const styles = useStyles();
  const pageNumber = pageIndex + 1;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('scanner.deletePageTitle', { pageNumber }),
      message: t('scanner.deletePageMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onEdit((pages) => deletePage(pages, page.id));
  }

  return (
    <Row>
      <DraftPageThumbnail page={page} />
      <View style={styles.controls}>
        <Text variant="rowTitle" isTabular style={styles.title}>
          {t('scanner.page', { pageNumber })}
        </Text>
        <View style={styles.buttons}>
          <View style={styles.buttonPair}>
            <IconButton
              icon="arrow-up"
              label={t('scanner.movePageUp', { pageNumber })}
              isDisabled={isDisabled || pageIndex === 0}
              onPress={() => onEdit((pages) => moveItem(pages, page.id, pageIndex - 1))}
            />
            <IconButton
              icon="arrow-down"
              label={t('scanner.movePageDown', { pageNumber })}
              isDisabled={isDisabled || isLast}
              onPress={() => onEdit((pages) => moveItem(pages, page.id, pageIndex + 1))}
            />
          </View>
          <View style={styles.buttonPair}>
            <IconButton
              icon="rotate-cw"
              label={t('scanner.rotatePage', { pageNumber })}
              isDisabled={isDisabled}
              onPress={() => onEdit((pages) => rotatePage(pages, page.id))}
            />
            <IconButton
              icon="trash"
              color="danger"
              label={t('scanner.deletePage', { pageNumber })}
              isDisabled={isDisabled}
              onPress={() => void confirmDeletion()}
            />
          </View>
        </View>
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  thumbnail: {
    width: 120,
    aspectRatio: 1,
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  image: { flex: 1 },
  title: { paddingLeft: spacing.md },
  controls: { flex: 1 },
  // On a narrow screen the pairs wrap, so that the thumbnail stays legible.
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
  buttonPair: { flexDirection: 'row' },
}));
