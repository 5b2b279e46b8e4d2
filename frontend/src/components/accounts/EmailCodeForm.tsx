import {
  accountEndpoints,
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  emailConfirmationSchema,
} from '@reencuentro/contracts/accounts';

import { callApi } from '@/api/client';
import { CodeField } from '@/components/form/CodeField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { useApiForm } from '@/hooks/useApiForm';
import { updateCurrentUser } from '@/store/session';
import { showToast } from '@/utils/toast';

interface EmailCodeFormProps {
  /** The address that the code was sent to. */
  email: string;
  onResend: () => Promise<unknown>;
  onConfirmed: () => void;
}

export function EmailCodeForm({ email, onResend, onConfirmed }: EmailCodeFormProps) {
  const form = useApiForm({
    schema: emailConfirmationSchema,
    async onSubmit(body) {
      updateCurrentUser(await callApi(accountEndpoints.confirmEmail, { body }));
      onConfirmed();
    },
  });

  async function resendCode() {
    await onResend();
    showToast('Te enviamos un código nuevo');
  }

  return (
    <>
      <CodeField
        form={form}
        name="code"
        label={`Código de ${EMAIL_CODE_LENGTH} dígitos`}
        hint={`Lo enviamos a ${email}. Vence en ${EMAIL_CODE_LIFETIME_MINUTES} minutos.`}
      />
      <SubmitButton form={form} label="Confirmar correo" />
      <Button label="Enviar otro código" variant="link" onPress={resendCode} requiresNetwork />
    </>
  );
}
