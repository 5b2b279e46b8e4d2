import { MIN_PASSWORD_LENGTH, passwordSchema } from '@reencuentro/contracts/users';
import { useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps<Input extends FieldValues, Output> extends TextFieldProps<
  Input,
  Output
> {
  /** A password being chosen: shows whether it meets the rule while typing. */
  isNew?: boolean;
}

export function PasswordField<Input extends FieldValues, Output>({
  isNew,
  ...props
}: PasswordFieldProps<Input, Output>) {
  const [isVisible, setIsVisible] = useState(false);
  const isValid = passwordSchema.safeParse(
    useWatch({ control: props.form.control, name: props.name }),
  ).success;
  const ruleColor = isValid ? 'primaryText' : 'secondaryText';
  return (
    <Column gap={6}>
      <TextField
        secureTextEntry={!isVisible}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton
            icon={isVisible ? 'eye-closed' : 'eye'}
            color="secondaryText"
            label={isVisible ? 'Ocultar lo escrito' : 'Mostrar lo escrito'}
            onPress={() => setIsVisible(!isVisible)}
          />
        }
        {...props}
      />
      {isNew && (
        <Row gap={6}>
          <Icon name={isValid ? 'check-circle-fill' : 'circle'} size={14} color={ruleColor} />
          <Text
            variant="caption"
            color={ruleColor}
          >{`${MIN_PASSWORD_LENGTH} caracteres o más`}</Text>
        </Row>
      )}
    </Column>
  );
}
