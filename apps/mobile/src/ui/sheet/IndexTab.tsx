import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../Text';
import { createStyles } from '../theme/create-styles';
import { useTheme } from '../theme/use-theme';

/** The heading that rises from the top-left edge of a sheet. */
export function IndexTab({ title }: { title: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.tab}>
      <View style={styles.label}>
        <Text role="heading" variant="caption" color="accent" isTabular>
          {title}
        </Text>
      </View>
      <View aria-hidden style={styles.slantedEdge}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 20 28"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Path d="M0 .5h2q3 0 4.5 3L19.5 28H0z" fill={colors.accentMuted} />
          <Path d="M0 .5h2q3 0 4.5 3L19.5 28" fill="none" stroke={colors.border} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  tab: { flexDirection: 'row', paddingRight: spacing.sm },
  label: {
    flexShrink: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs + sizes.border,
    paddingBottom: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopWidth: sizes.border,
    borderLeftWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.accentMuted,
  },
  // Overlaps the label, because a fractional text width would leave a visible seam.
  slantedEdge: { width: 20, marginLeft: -1 },
}));
