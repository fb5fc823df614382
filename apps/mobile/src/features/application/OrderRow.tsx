import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/controls/IconButton';
import { Row } from '../../ui/rows/Row';
import { RowText } from '../../ui/rows/RowText';
import { spacing } from '../../ui/theme/tokens';
import { DocumentMetadata } from './DocumentMetadata';

const MIN_TEXT_WIDTH = 170;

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
    <Row>
      <View style={styles.content}>
        <View style={styles.text}>
          <RowText title={`${index + 1}.\u00A0${title}`}>
            <DocumentMetadata document={document} />
          </RowText>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  text: { flexDirection: 'row', flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
  buttons: { flexDirection: 'row', marginRight: -spacing.sm },
});
