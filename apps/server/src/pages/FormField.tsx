interface FormFieldProps {
  name: string;
  label: string;
  value?: string;
  error?: string;
  autocomplete?: string;
  /** Selects the on-screen keyboard. Only the server validates the value. */
  inputmode?: 'email' | 'numeric';
  autofocus?: boolean;
  isOptional?: boolean;
  isMultiline?: boolean;
}

export function FormField({ label, error, isOptional, isMultiline, ...field }: FormFieldProps) {
  const errorId = `${field.name}-error`;
  const errorAttributes = { 'aria-invalid': true, 'aria-describedby': errorId, autofocus: true };
  const attributes = {
    ...field,
    ...(error ? errorAttributes : {}),
    id: field.name,
    required: !isOptional,
  };
  return (
    <div>
      <label for={field.name}>{label}</label>
      {isMultiline ? <textarea rows={3} {...attributes} /> : <input {...attributes} />}
      {error && (
        <p id={errorId} class="error">
          {error}
        </p>
      )}
    </div>
  );
}
