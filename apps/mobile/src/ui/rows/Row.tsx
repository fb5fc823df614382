import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import { useRowStyles } from './use-row-styles';

interface RowProps extends AccessibilityProps {
  onPress?: () => void;
  /** Does not reduce the row's opacity, because its subtitle states the reason. */
  isDisabled?: boolean;
  children: ReactNode;
}

/** The container of a row in a sheet: padding, separator and pressed state. */
export function Row({ onPress, isDisabled, children, ...accessibilityProps }: RowProps) {
  const styles = useRowStyles();
  const style = [styles.separator, styles.row];
  if (!onPress) {
    return (
      <View style={style} {...accessibilityProps}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...accessibilityProps}
    >
      {children}
    </Pressable>
  );
}
