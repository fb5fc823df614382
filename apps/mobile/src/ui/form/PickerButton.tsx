import { Keyboard, Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { InputFrame } from '../controls/InputFrame';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { spacing } from '../theme/tokens';

interface PickerButtonProps extends AccessibilityProps {
  valueText: string | undefined;
  placeholder: string;
  isInvalid: boolean;
  isHighlighted: boolean;
  onPress: () => void;
}

/** Looks like an input, shows the chosen value and opens a picker. */
export function PickerButton({
  valueText,
  placeholder,
  isInvalid,
  isHighlighted,
  onPress,
  ...accessibilityProps
}: PickerButtonProps) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-valuetext={valueText ?? placeholder}
      onPress={handlePress}
      {...accessibilityProps}
    >
      {({ pressed }) => (
        <InputFrame isActive={pressed} isInvalid={isInvalid} isHighlighted={isHighlighted}>
          <View style={styles.content}>
            <Text color={valueText === undefined ? 'textMuted' : 'text'} style={styles.text}>
              {valueText ?? placeholder}
            </Text>
            <Icon name="chevron-down" color="accent" />
          </View>
        </InputFrame>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
