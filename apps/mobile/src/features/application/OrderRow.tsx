import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/controls/IconButton';
import { ListRow } from '../../ui/rows/ListRow';
import { spacing } from '../../ui/theme/tokens';
import { DocumentMetadata } from './DocumentMetadata';

interface OrderRowProps {
  document: VaultDocument;
  index: number;
  rowCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function OrderRow({ document, index, rowCount, onMove, onRemove }: OrderRowProps) {
  const { t } = useTranslation();
  const { title } = document;
  return (
    <ListRow title={`${index + 1}.\u00A0${title}`}>
      <View style={styles.content}>
        <View style={styles.metadata}>
          <DocumentMetadata document={document} />
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-up"
            label={t('application.moveUp', { title })}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('application.moveDown', { title })}
            isDisabled={index === rowCount - 1}
            onPress={() => onMove(index + 1)}
          />
          <IconButton
            icon="x"
            color="textMuted"
            label={t('application.leaveOut', { title })}
            isDisabled={rowCount === 1}
            onPress={onRemove}
          />
        </View>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'flex-end' },
  metadata: { flex: 1, gap: spacing.xs },
  // The touch targets extend into the row's padding.
  buttons: { flexDirection: 'row', marginVertical: -spacing.md, marginRight: -spacing.md },
});
