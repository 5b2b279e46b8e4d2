import {
  accountEndpoints,
  type EmailChange,
  emailChangeSchema,
} from '@reencuentro/contracts/accounts';
import { useState } from 'react';

import { callApi } from '@/api/client';
import { EmailCodeForm } from '@/components/accounts/EmailCodeForm';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabeledValues } from '@/components/ui/LabeledValues';
import { useApiForm } from '@/hooks/useApiForm';
import { useGoBack } from '@/navigation/useGoBack';
import { useCurrentUser } from '@/store/session';
import { showToast } from '@/utils/toast';

export function ChangeEmailScreen() {
  const user = useCurrentUser();
  const goBack = useGoBack();
  const [requestedChange, setRequestedChange] = useState<EmailChange>();

  async function requestChange(body: EmailChange) {
    await callApi(accountEndpoints.requestEmailChange, { body });
    setRequestedChange(body);
  }

  function finishChange() {
    showToast('Correo actualizado');
    goBack();
  }

  const form = useApiForm({ schema: emailChangeSchema, onSubmit: requestChange });
  return (
    <Screen title="Cambiar correo">
      <ScrollContent>
        <Card gap={16}>
          <LabeledValues entries={{ 'Correo actual': user.email }} />
          {requestedChange ? (
            <>
              <EmailCodeForm
                email={requestedChange.email}
                onResend={() => requestChange(requestedChange)}
                onConfirmed={finishChange}
              />
              <Button
                label="Usar otro correo"
                variant="link"
                onPress={() => setRequestedChange(undefined)}
              />
            </>
          ) : (
            <>
              <EmailField
                form={form}
                name="email"
                label="Correo nuevo"
                hint="Te enviaremos un código a esta dirección para confirmarla."
              />
              <PasswordField
                form={form}
                name="currentPassword"
                label="Contraseña actual"
                enterKeyHint="go"
              />
              <SubmitButton form={form} label="Enviar código" />
            </>
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
