import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createQrPath } from './qr-path';
import { radii } from './theme/tokens';

interface QrCodeProps {
  value: string;
  /** The name that screen readers announce. */
  label: string;
  /** The side length, including the quiet zone. */
  size: number;
}

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ value, label, size }: QrCodeProps) {
  const { pathData, moduleCount } = useMemo(() => createQrPath(value), [value]);
  return (
    <View
      accessible
      accessibilityIgnoresInvertColors
      role="img"
      aria-label={label}
      style={styles.background}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={pathData} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { alignSelf: 'center', borderRadius: radii.sheet, backgroundColor: 'white' },
});
