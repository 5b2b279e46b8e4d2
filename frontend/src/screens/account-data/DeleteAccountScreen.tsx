import { DELETION_CONSEQUENCES } from '@reencuentro/contracts/account-data';
import { loginSchema } from '@reencuentro/contracts/accounts';

import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EmailField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useGoBack } from '@/navigation/useGoBack';
import { deleteAccount, downloadOwnData } from '@/store/account-data';
import { useSessionStore } from '@/store/session';
import { showToast } from '@/utils/toast';

/** It also works without a session, because a suspended member cannot sign in. */
export function DeleteAccountScreen() {
  const goBack = useGoBack();
  const email = useSessionStore((state) => state.user?.email);
  const isSignedIn = email !== undefined;
  const form = useApiForm({
    schema: loginSchema,
    defaultValues: { email },
    async onSubmit(login) {
      const isConfirmed = await requestConfirmation({
        title: '¿Eliminar tu cuenta para siempre?',
        message: `Borraremos todos los datos de ${login.email}.`,
        confirmLabel: 'Eliminar',
      });
      if (!isConfirmed) return;
      await deleteAccount(login);
      showToast('Tu cuenta fue eliminada');
      if (!isSignedIn) goBack();
    },
  });

  return (
    <Screen title="Eliminar cuenta">
      <ScrollContent>
        <Card title="Antes de irte">
          {DELETION_CONSEQUENCES.map((consequence) => (
            <Row key={consequence} align="flex-start">
              <Text aria-hidden>•</Text>
              <Column isFlexible>
                <Text>{consequence}</Text>
              </Column>
            </Row>
          ))}
          {isSignedIn && (
            <Button
              label="Descargar mis datos"
              icon="download"
              variant="outline"
              requiresNetwork
              onPress={downloadOwnData}
            />
          )}
        </Card>
        <Card title="Confirma que eres tú" gap={16}>
          {!isSignedIn && <EmailField form={form} name="email" label="Correo electrónico" />}
          <PasswordField form={form} name="password" label="Contraseña" enterKeyHint="go" />
          <SubmitButton form={form} label="Eliminar mi cuenta" variant="danger" />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
