import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Icon } from '../../ui/Icon';
import type { IconName } from '../../ui/icons';
import { createStyles } from '../../ui/theme/create-styles';
import { useTheme } from '../../ui/theme/use-theme';

const RAIL_WIDTH = 36;

interface TimelineRailProps {
  icon?: IconName;
  lineStyle: 'solid' | 'dashed';
  children: ReactNode;
}

/** One section of the vertical rail, with its content to the right. */
export function TimelineRail({ icon, lineStyle, children }: TimelineRailProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const stroke =
    lineStyle === 'solid'
      ? { stroke: colors.accent }
      : { stroke: colors.borderStrong, strokeDasharray: '3 5' };

  return (
    <View style={styles.section}>
      <View aria-hidden style={styles.rail}>
        <Svg width={RAIL_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
          <Line
            x1={RAIL_WIDTH / 2}
            x2={RAIL_WIDTH / 2}
            y1={0}
            y2="100%"
            strokeWidth={2}
            {...stroke}
          />
        </Svg>
        {icon && (
          <View style={styles.marker}>
            <Icon name={icon} color="onAccent" />
          </View>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  section: { flexDirection: 'row', gap: spacing.md },
  rail: { width: RAIL_WIDTH },
  marker: {
    height: RAIL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accent,
  },
  content: { flex: 1, paddingBottom: spacing.lg },
}));
