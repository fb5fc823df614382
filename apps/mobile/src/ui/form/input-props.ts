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

/** Wraps a long single-line value, so that all of it is visible. */
export const WRAPPING_INPUT_PROPS = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
} satisfies TextInputProps;
