import { EMAIL_CODE_LENGTH } from '@reencuentro/contracts/accounts';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/theme';

import { FieldFrame, type FieldProps } from './Field';

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.inputBackground,
  },
  activeBox: { borderColor: colors.primaryText },
  invalidBox: { borderColor: colors.error },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent', fontSize: 16 },
}));

/** Six boxes over one real input, so that pasting and the system's code autofill work. */
export function CodeField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Input, Output>) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const code = String(value ?? '');
  const activeIndex = isFocused ? Math.min(code.length, EMAIL_CODE_LENGTH - 1) : -1;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View>
        <Row aria-hidden gap={6}>
          {Array.from({ length: EMAIL_CODE_LENGTH }, (_value, index) => (
            <View
              key={index}
              style={[
                styles.box,
                fieldState.invalid && styles.invalidBox,
                index === activeIndex && styles.activeBox,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={label}
          value={code}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}
