import { accountEndpoints, registrationSchema } from '@reencuentro/contracts/accounts';

import { callApi } from '@/api/client';
import { AccessLayout } from '@/components/accounts/AccessLayout';
import { ApplicationFields } from '@/components/accounts/ApplicationFields';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField } from '@/components/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { startSession } from '@/store/session-actions';

export function RegisterScreen() {
  const form = useApiForm({
    schema: registrationSchema,
    onSubmit: (body) => startSession(() => callApi(accountEndpoints.register, { body })),
  });
  useDiscardGuard(form);
  return (
    <AccessLayout title="Crea tu cuenta" subtitle="La oficina de exalumnos revisará tus datos">
      <ApplicationFields form={form}>
        <EmailField form={form} name="email" label="Correo electrónico" />
        <PasswordField
          form={form}
          name="password"
          label="Contraseña"
          placeholder="Elige una contraseña"
          isNew
        />
      </ApplicationFields>
      <SubmitButton form={form} label="Enviar solicitud" />
    </AccessLayout>
  );
}
