import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { useTheme } from './theme/use-theme';

const WIDTH = 200;
const HEIGHT = 144;

/** A drawing of three tabbed sheets and a page, with `icon` on the front sheet. */
export function Illustration({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={WIDTH} height={HEIGHT}>
        <G
          strokeWidth={1.5}
          strokeLinejoin="round"
          strokeLinecap="round"
          stroke={colors.borderStrong}
        >
          <Path
            d="M32 120V42q0-4 4-4h88V28q0-4 4-4h28l8 14q4 0 4 4v78z"
            fill={colors.surfaceMuted}
          />
          <Path d="M52 100V6q0-4 4-4h44l16 16v82z" fill={colors.surface} />
          <Path d="M100 2v12q0 4 4 4h12M63 18h24M63 28h42" fill="none" />
          <Path
            d="M22 130V58q0-4 4-4h52V44q0-4 4-4h40l8 14h44q4 0 4 4v72z"
            fill={colors.accentMuted}
            stroke={colors.accent}
          />
          <Path
            d="M12 70h172q4 0 4 4v64q0 4-4 4H16q-4 0-4-4z"
            fill={colors.surface}
            stroke={colors.accent}
          />
          <Path d="M12 70V60q0-4 4-4h44l8 14z" fill={colors.accent} stroke={colors.accent} />
          <Path
            d="M32 84h36q4 0 4 4v36q0 4-4 4H32q-4 0-4-4V88q0-4 4-4z"
            fill={colors.accentMuted}
            stroke="none"
          />
          <Path d="M86 94h62" stroke={colors.accent} strokeWidth={3} />
          <Path d="M86 107h84M86 118h48" />
        </G>
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={24} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: WIDTH, height: HEIGHT, alignSelf: 'center' },
  icon: { position: 'absolute', left: 38, top: 94 },
});
