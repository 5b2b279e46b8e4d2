import { accountEndpoints, applicationSchema } from '@reencuentro/contracts/accounts';

import { callApi } from '@/api/client';
import { ApplicationFields } from '@/components/accounts/ApplicationFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Card } from '@/components/ui/Card';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { updateCurrentUser, useCurrentUser } from '@/store/session';
import { showToast } from '@/utils/toast';

export function EditApplicationScreen({ navigation }: ScreenProps<'EditApplication'>) {
  const { fullName, gradYear, country, city, studentId, status } = useCurrentUser();
  const isRejected = status === 'rejected';
  const form = useApiForm({
    schema: applicationSchema,
    defaultValues: {
      fullName,
      gradYear: gradYear ?? undefined,
      country: country ?? '',
      city: city ?? '',
      studentId,
    },
    async onSubmit(body) {
      updateCurrentUser(await callApi(accountEndpoints.updateMe, { body }));
      if (isRejected) updateCurrentUser(await callApi(accountEndpoints.resubmitApplication));
      showToast(isRejected ? 'Solicitud enviada de nuevo' : 'Datos guardados');
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  return (
    <Screen title="Editar solicitud">
      <ScrollContent>
        <Card gap={16}>
          <ApplicationFields form={form} />
          <SubmitButton form={form} label={isRejected ? 'Enviar de nuevo' : 'Guardar'} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
