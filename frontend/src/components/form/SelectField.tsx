import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { Option } from '@/components/ui/SegmentedControl';
import { SelectSheet } from '@/components/ui/SelectSheet';

import { FieldFrame, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  options: readonly Option<string | number | null>[];
  placeholder?: string;
}

export function SelectField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  options,
  placeholder,
}: SelectFieldProps<Input, Output>) {
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        ref={ref}
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
