import { countCodePoints } from '@reencuentro/contracts/text';
import type { PropsWithChildren, ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** What every form field takes. `form` is the result of `useApiForm`. */
export interface FieldProps<Input extends FieldValues, Output> {
  form: {
    control: Control<Input, unknown, Output>;
    submitForm: () => void;
    addPrerequisite: (task: Promise<boolean>) => void;
  };
  name: Path<Input>;
  label: string;
  hint?: string;
}

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  errorMessage?: string;
  counter?: ReactNode;
}

const styles = StyleSheet.create({
  labelRow: { rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1 },
});

/** The label above an input, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, counter, children }: FieldFrameProps) {
  return (
    <Column gap={6}>
      <Row canWrap justify="flex-end" style={styles.labelRow}>
        <Text style={styles.label}>{label}</Text>
        {counter}
      </Row>
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" color="error">
          {errorMessage}
        </Text>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function LengthCounter({ text, maxLength }: { text: string; maxLength: number }) {
  const length = countCodePoints(text.trim());
  return (
    <Text variant="caption" align="right" color={length > maxLength ? 'error' : 'secondaryText'}>
      {`${length}/${maxLength}`}
    </Text>
  );
}
