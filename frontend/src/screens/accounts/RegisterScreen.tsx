import { accountEndpoints, registrationSchema } from '@reencuentro/contracts/accounts';
import { serverPaths } from '@reencuentro/contracts/links';

import { callApi } from '@/api/client';
import { AccessLayout } from '@/components/accounts/AccessLayout';
import { ApplicationFields } from '@/components/accounts/ApplicationFields';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField } from '@/components/form/TextField';
import { InlineLink } from '@/components/ui/LinkedText';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { getServices } from '@/services/registry';
import { startSession } from '@/store/session-actions';

export function RegisterScreen() {
  const form = useApiForm({
    schema: registrationSchema,
    onSubmit: (body) => startSession(() => callApi(accountEndpoints.register, { body })),
  });
  useDiscardGuard(form);
  const { serverUrl } = getServices();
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
      <Text variant="caption" color="secondaryText">
        Al enviar tu solicitud aceptas los{' '}
        <InlineLink variant="caption" href={serverUrl + serverPaths.terms}>
          términos de uso
        </InlineLink>{' '}
        y la{' '}
        <InlineLink variant="caption" href={serverUrl + serverPaths.privacy}>
          política de privacidad
        </InlineLink>
        .
      </Text>
      <SubmitButton form={form} label="Enviar solicitud" />
    </AccessLayout>
  );
}
