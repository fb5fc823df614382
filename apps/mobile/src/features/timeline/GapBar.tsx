import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/create-styles';
import { TimelineRail } from './TimelineRail';

export function GapBar({ monthCount }: { monthCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TimelineRail lineStyle="dashed">
      <View style={styles.bar}>
        <Text variant="caption" color="textMuted" isTabular>
          {t('timeline.gap', { monthCount })}
        </Text>
      </View>
    </TimelineRail>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
}));
