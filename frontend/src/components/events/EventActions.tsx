import { useNavigation } from '@react-navigation/native';
import type { SchoolEvent } from '@reencuentro/contracts/events';
import { buildPath, linkPaths } from '@reencuentro/contracts/links';

import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, OverflowMenu } from '@/components/ui/OverflowMenu';
import { useGoBack } from '@/navigation/useGoBack';
import { cancelEvent, deleteEvent } from '@/store/events';
import { useIsAdmin } from '@/store/session';
import { formatDate } from '@/utils/dates';
import { shareLink } from '@/utils/share';
import { joinDetails } from '@/utils/text';

export function EventActions({ event }: { event: SchoolEvent }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isAdmin = useIsAdmin();
  const { id } = event;
  const summary = joinDetails(event.title, formatDate(event.startsAt), event.place);

  const adminItems: (MenuItem | false)[] = [
    {
      icon: 'pencil',
      label: 'Editar evento',
      onPress: () => navigation.navigate('EventForm', { id }),
    },
    !event.isPast &&
      !event.isCancelled && {
        icon: 'circle-slash',
        label: 'Cancelar evento',
        isDestructive: true,
        confirmation: {
          title: '¿Cancelar este evento?',
          message:
            'Avisaremos a quienes pensaban ir. Seguirá en la lista como cancelado y no podrás reabrirlo.',
          confirmLabel: 'Cancelar evento',
          cancelLabel: 'Mantener',
        },
        onPress: () => cancelEvent(id),
      },
    {
      icon: 'trash',
      label: 'Eliminar evento',
      isDestructive: true,
      confirmation: {
        title: '¿Eliminar este evento?',
        message: `Se borrarán también las respuestas y los ingresos registrados.${event.isPast ? '' : ' Avisaremos a quienes pensaban ir.'}`,
        confirmLabel: 'Eliminar',
      },
      onPress: () => deleteEvent(id).then(goBack),
    },
  ];

  return (
    <>
      <IconButton
        icon="share"
        label="Compartir evento"
        onPress={() => shareLink(summary, buildPath(linkPaths.event, { id }))}
      />
      {isAdmin && <OverflowMenu label="Opciones del evento" items={adminItems} />}
    </>
  );
}
