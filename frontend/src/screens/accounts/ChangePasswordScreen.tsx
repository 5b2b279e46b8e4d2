import { accountEndpoints, passwordChangeSchema } from '@reencuentro/contracts/accounts';

import { callApi } from '@/api/client';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/utils/toast';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const form = useApiForm({
    schema: passwordChangeSchema,
    async onSubmit(body) {
      await callApi(accountEndpoints.changePassword, { body });
      showToast('Contraseña actualizada');
      navigation.goBack();
    },
  });
  return (
    <Screen title="Cambiar contraseña">
      <ScrollContent>
        <Card gap={16}>
          <PasswordField form={form} name="currentPassword" label="Contraseña actual" />
          <PasswordField
            form={form}
            name="newPassword"
            label="Contraseña nueva"
            isNew
            enterKeyHint="go"
          />
          <Text variant="caption" color="secondaryText">
            Cerraremos tu sesión en los demás dispositivos.
          </Text>
          <SubmitButton form={form} label="Guardar contraseña" />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
