import { type FieldValues, useController } from 'react-hook-form';

import { TextInput, type TextInputProps } from '@/components/ui/TextInput';

import { FieldFrame, type FieldProps, LengthCounter } from './Field';

export interface TextFieldProps<Input extends FieldValues, Output>
  extends FieldProps<Input, Output>, Omit<TextInputProps, 'maxLength'> {
  /** Shows a counter. Longer text is kept and reported, never cut. */
  maxLength?: number;
  /** The field's value is a number, or null while empty. */
  isNumeric?: boolean;
}

// Text that is no whole number stays as typed, so that the schema reports it.
function parseNumericText(text: string): number | string | null {
  if (text.trim() === '') return null;
  return /^\s*\d{1,15}\s*$/.test(text) ? Number(text) : text;
}

export function TextField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  maxLength,
  isNumeric,
  ...inputProps
}: TextFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const text = String(value ?? '');
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
      counter={maxLength !== undefined && <LengthCounter text={text} maxLength={maxLength} />}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={(newText) => onChange(isNumeric ? parseNumericText(newText) : newText)}
        onBlur={onBlur}
        onSubmitEditing={inputProps.enterKeyHint === 'go' ? form.submitForm : undefined}
        isInvalid={fieldState.invalid}
        inputMode={isNumeric ? 'numeric' : undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function EmailField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
) {
  return (
    <TextField
      placeholder="nombre@correo.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
