import { accountEndpoints, loginSchema } from '@reencuentro/contracts/accounts';

import { callApi } from '@/api/client';
import { AccessLayout } from '@/components/accounts/AccessLayout';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import type { ScreenProps } from '@/navigation/types';
import { startSession } from '@/store/session-actions';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const form = useApiForm({
    schema: loginSchema,
    onSubmit: (body) => startSession(() => callApi(accountEndpoints.login, { body })),
  });
  return (
    <AccessLayout title="Hola de nuevo" subtitle="Inicia sesión para continuar">
      <EmailField
        form={form}
        name="email"
        label="Correo electrónico"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Column>
        <PasswordField
          form={form}
          name="password"
          label="Contraseña"
          placeholder="Tu contraseña"
          enterKeyHint="go"
        />
        <Row justify="flex-end">
          <Button
            label="¿Olvidaste tu contraseña?"
            variant="link"
            size="small"
            onPress={() => navigation.navigate('ForgotPassword')}
          />
        </Row>
        <SubmitButton form={form} label="Iniciar sesión" />
      </Column>
      <Row gap={3} justify="center" canWrap>
        <Text color="secondaryText" align="center">
          ¿Aún no tienes cuenta?
        </Text>
        <Button label="Regístrate" variant="link" onPress={() => navigation.replace('Register')} />
      </Row>
    </AccessLayout>
  );
}
