import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from './Icon';
import { createStyles } from './theme/create-styles';
import { useTheme } from './theme/use-theme';

const A4_HEIGHT_RATIO = Math.SQRT2;
const FOLD_SIZE = 12;

interface DocumentThumbnailProps {
  uri?: string | null;
  /** Shows a lock and never loads `uri`. */
  isPrivate?: boolean;
  width?: number;
}

/** A page with a folded corner. The corner is masked in the surface colour, so it needs a sheet. */
export function DocumentThumbnail({ uri, isPrivate = false, width = 40 }: DocumentThumbnailProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const height = Math.round(width * A4_HEIGHT_RATIO);
  const foldLeft = width - FOLD_SIZE;
  return (
    <View aria-hidden style={[styles.page, isPrivate && styles.privatePage, { width, height }]}>
      {uri && !isPrivate ? (
        <Image source={{ uri }} resizeMethod="resize" style={{ width, height }} />
      ) : (
        <Icon name={isPrivate ? 'lock' : 'file-text'} color={isPrivate ? 'textMuted' : 'accent'} />
      )}
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={`M${foldLeft} 0H${width}V${FOLD_SIZE}H${foldLeft}z`} fill={colors.surface} />
        <Path
          d={`M${foldLeft} .5H.5V${height - 0.5}H${width - 0.5}V${FOLD_SIZE}L${foldLeft} .5V${FOLD_SIZE}H${width - 0.5}`}
          fill="none"
          stroke={colors.borderStrong}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  privatePage: { backgroundColor: colors.surfaceMuted },
}));
