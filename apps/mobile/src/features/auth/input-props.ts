import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
} satisfies TextInputProps;

export const CODE_INPUT_PROPS = {
  autoComplete: 'one-time-code',
  autoFocus: true,
  inputMode: 'numeric',
} satisfies TextInputProps;
