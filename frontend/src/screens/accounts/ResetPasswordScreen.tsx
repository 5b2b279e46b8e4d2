import {
  accountEndpoints,
  EMAIL_CODE_LIFETIME_MINUTES,
  resetConfirmationSchema,
} from '@reencuentro/contracts/accounts';

import { callApi } from '@/api/client';
import { AccessLayout } from '@/components/accounts/AccessLayout';
import { CodeField } from '@/components/form/CodeField';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { useApiForm } from '@/hooks/useApiForm';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/utils/toast';

export function ResetPasswordScreen({ route, navigation }: ScreenProps<'ResetPassword'>) {
  const email = route.params?.email;
  const form = useApiForm({
    schema: resetConfirmationSchema,
    defaultValues: { email },
    async onSubmit(body) {
      await callApi(accountEndpoints.confirmPasswordReset, { body });
      showToast('Contraseña actualizada. Ya puedes iniciar sesión.');
      navigation.popTo('SignIn');
    },
  });

  async function resendCode() {
    if (!(await form.trigger('email'))) return;
    await callApi(accountEndpoints.requestPasswordReset, {
      body: { email: form.getValues('email') },
    });
    showToast('Te enviamos un código nuevo');
  }

  return (
    <AccessLayout
      title="Revisa tu correo"
      subtitle={`Si ${email ?? 'tu correo'} tiene una cuenta, recibirá un código`}
    >
      {!email && <EmailField form={form} name="email" label="Correo de tu cuenta" />}
      <CodeField
        form={form}
        name="code"
        label="Código de 6 dígitos"
        hint={`Vence en ${EMAIL_CODE_LIFETIME_MINUTES} minutos.`}
      />
      <PasswordField form={form} name="password" label="Contraseña nueva" isNew enterKeyHint="go" />
      <SubmitButton form={form} label="Guardar contraseña" />
      <Button label="Enviar otro código" variant="link" onPress={resendCode} requiresNetwork />
    </AccessLayout>
  );
}
