import { accountEndpoints, resetRequestSchema } from '@reencuentro/contracts/accounts';

import { callApi } from '@/api/client';
import { AccessLayout } from '@/components/accounts/AccessLayout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField } from '@/components/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import type { ScreenProps } from '@/navigation/types';

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>) {
  const form = useApiForm({
    schema: resetRequestSchema,
    async onSubmit(body) {
      await callApi(accountEndpoints.requestPasswordReset, { body });
      navigation.navigate('ResetPassword', body);
    },
  });
  return (
    <AccessLayout title="Recupera tu acceso" subtitle="Te enviaremos un código por correo">
      <EmailField form={form} name="email" label="Correo de tu cuenta" enterKeyHint="go" />
      <SubmitButton form={form} label="Enviar código" />
    </AccessLayout>
  );
}
