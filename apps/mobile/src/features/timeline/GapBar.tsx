import { addMonths, getCalendarMonth, type CalendarMonth } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/create-styles';
import { TimelineRail } from './TimelineRail';
import { usePeriodFormatter } from './use-period-formatter';

interface GapBarProps {
  monthCount: number;
  /** The `startMonth` of the position that ends the gap. */
  nextStartMonth: CalendarMonth;
}

export function GapBar({ monthCount, nextStartMonth }: GapBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatPeriod = usePeriodFormatter();
  const subtractMonths = (count: number) =>
    getCalendarMonth(addMonths(`${nextStartMonth}-01`, -count));
  return (
    <TimelineRail lineStyle="dashed">
      <View style={styles.bar}>
        <Text variant="label" color="textMuted" isTabular>
          {t('timeline.gap', { monthCount })}
        </Text>
        <Text variant="secondary" color="textMuted" isTabular>
          {formatPeriod({ startMonth: subtractMonths(monthCount), endMonth: subtractMonths(1) })}
        </Text>
      </View>
    </TimelineRail>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
}));
