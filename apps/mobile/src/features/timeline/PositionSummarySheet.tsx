import type { Position } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/rows/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { POSITION_ICONS } from './position-icons';
import { usePeriodFormatter } from './use-period-formatter';

export function PositionSummarySheet({ position }: { position: Position }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatPeriod = usePeriodFormatter();
  const { id, type, title, organisation, note } = position;

  return (
    <Sheet title={formatPeriod(position)}>
      <SheetContent>
        <View style={styles.summary}>
          <Text variant="heading">{title}</Text>
          {organisation !== null && <Text color="textMuted">{organisation}</Text>}
          <Badge icon={POSITION_ICONS[type]} label={t(`timeline.types.${type}`)} />
        </View>
        {note !== null && <Text>{note}</Text>}
      </SheetContent>
      <ListRow
        icon="pencil"
        title={t('common.edit')}
        hasChevron
        onPress={() => navigation.navigate('PositionForm', { positionId: id })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
