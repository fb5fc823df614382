import { use, useImperativeHandle, useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import { ScrollTargetContext } from '../screen/ScrollTargetContext';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Shows "Optional" beside the label. */
  isOptional?: boolean;
  /** Marks the field as "Not recognised" for as long as it is empty. */
  isHighlighted?: boolean;
}

/** Binds a field to its form. Spread `layoutProps` on `FieldLayout` and `inputProps` on `Input`. */
export function useField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  isHighlighted = false,
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerHandle, onChange, onBlur } = field;
  const setScrollTarget = use(ScrollTargetContext);
  const layoutRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  function scrollToField() {
    setScrollTarget?.(layoutRef.current);
  }

  function handleBlur() {
    setScrollTarget?.(null);
    onBlur();
  }

  // react-hook-form calls focus() on the first invalid field after a failed submit.
  useImperativeHandle(registerHandle, () => ({
    focus() {
      inputRef.current?.focus();
      scrollToField();
    },
  }));

  const value: unknown = field.value;
  const setValue: (value: unknown) => void = onChange;
  const error = fieldState.error?.message;
  const stateProps = {
    'aria-label': label,
    accessibilityHint: error ?? hint,
    isInvalid: fieldState.invalid,
    isHighlighted: isHighlighted && (value ?? '') === '',
  };
  return {
    value,
    setValue,
    stateProps,
    layoutProps: {
      ref: layoutRef,
      label,
      hint,
      error,
      isOptional,
      isHighlighted: stateProps.isHighlighted,
    },
    inputProps: { ...stateProps, ref: inputRef, onFocus: scrollToField, onBlur: handleBlur },
  };
}
