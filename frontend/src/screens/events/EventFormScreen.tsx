import { StackActions, useNavigation } from '@react-navigation/native';
import {
  eventEndpoints,
  MAX_EVENT_DESCRIPTION_LENGTH,
  newEventSchema,
  type SchoolEvent,
} from '@reencuentro/contracts/events';

import { DateTimeField } from '@/components/form/DateTimeField';
import { EntityFormScreen } from '@/components/form/EntityFormScreen';
import { PhotoField } from '@/components/form/PhotoField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { eventEntity, saveEvent } from '@/store/events';
import { showToast } from '@/utils/toast';

function EventForm({ event }: { event?: SchoolEvent }) {
  const navigation = useNavigation();
  const form = useApiForm({
    schema: newEventSchema,
    defaultValues: event,
    async onSubmit(values) {
      const { id } = await saveEvent(event?.id, values);
      showToast(event ? 'Cambios guardados.' : 'Evento publicado.');
      navigation.dispatch(
        event ? StackActions.popTo('Event', { id }) : StackActions.replace('Event', { id }),
      );
    },
  });
  useDiscardGuard(form);

  return (
    <>
      <Card title="El evento">
        <TextField form={form} name="title" label="Título" placeholder="Cena anual de exalumnos" />
        <TextField
          form={form}
          name="description"
          label="Descripción (opcional)"
          multiline
          maxLength={MAX_EVENT_DESCRIPTION_LENGTH}
        />
        <PhotoField
          form={form}
          name="coverKey"
          label="Portada (opcional)"
          shape="cover"
          savedPhoto={event?.cover}
        />
      </Card>
      <Card title="Cuándo y dónde">
        <DateTimeField form={form} name="startsAt" label="Comienza" />
        <DateTimeField form={form} name="endsAt" label="Termina" />
        <TextField form={form} name="place" label="Lugar" />
        <TextField
          form={form}
          name="capacity"
          label="Capacidad (opcional)"
          placeholder="Sin límite"
          hint={event && 'Si la reduces, quienes ya confirmaron conservan su lugar.'}
          isNumeric
        />
      </Card>
      <Text variant="caption" color="secondaryText" align="center">
        {event
          ? 'Si cambias el texto, el horario o el lugar, avisaremos a quienes piensan ir.'
          : 'Toda la comunidad recibirá una notificación.'}
      </Text>
      <SubmitButton form={form} label={event ? 'Guardar' : 'Publicar evento'} />
    </>
  );
}

export function EventFormScreen({ route }: ScreenProps<'EventForm'>) {
  const id = route.params?.id;
  return (
    <EntityFormScreen
      title={id ? 'Editar evento' : 'Nuevo evento'}
      entityType={eventEntity}
      endpoint={eventEndpoints.getEvent}
      id={id}
      isWide
    >
      {(event) => <EventForm event={event} />}
    </EntityFormScreen>
  );
}
