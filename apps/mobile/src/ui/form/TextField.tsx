import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Input } from '../controls/Input';
import { FieldLayout } from './FieldLayout';
import { useField, type FieldProps } from './use-field';

// Keeps a revealed password out of the keyboard's corrections and learned words.
const PASSWORD_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Omit<
      TextInputProps,
      'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'secureTextEntry' | 'style'
    > {
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  isHighlighted,
  isPassword = false,
  ...textInputProps
}: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { value, setValue, layoutProps, inputProps } = useField({
    control,
    name,
    label,
    hint,
    isOptional,
    isHighlighted,
  });
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off' : 'eye'}
      label={t(isRevealed ? 'common.form.hidePassword' : 'common.form.showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <FieldLayout {...layoutProps}>
      <Input
        {...inputProps}
        {...(isPassword && PASSWORD_INPUT_PROPS)}
        {...textInputProps}
        value={typeof value === 'string' ? value : ''}
        onChangeText={setValue}
        secureTextEntry={isPassword && !isRevealed}
        trailing={isPassword && revealButton}
      />
    </FieldLayout>
  );
}
