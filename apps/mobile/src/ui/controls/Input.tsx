import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { useTheme } from '../theme/use-theme';
import { InputFrame } from './InputFrame';

interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  isHighlighted?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** An outlined text input without a visible label. Forms use `TextField`. */
export function Input({
  isInvalid,
  isHighlighted,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // With `blurAndSubmit`, `multiline` only wraps a long value, and Return adds no line.
  const isTextArea = inputProps.multiline && inputProps.submitBehavior !== 'blurAndSubmit';
  return (
    <InputFrame isActive={isFocused} isInvalid={isInvalid} isHighlighted={isHighlighted}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isTextArea && styles.textArea,
        ]}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing, typography }) => ({
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    maxHeight: 176,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  textArea: { minHeight: 96 },
}));
