import { useNavigation } from '@react-navigation/native';
import { eventEndpoints, type SchoolEvent } from '@reencuentro/contracts/events';

import { downloadFile } from '@/api/files';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabeledValues } from '@/components/ui/LabeledValues';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { metrics } from '@/constants/theme';
import { useIsAdmin } from '@/store/session';
import { useSchool } from '@/store/settings';
import { formatDate } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';
import { formatScheduledTime } from '@/utils/time-zones';

import { AvailabilityChip, EventSummary } from './EventSummary';
import { RsvpControl } from './RsvpControl';

export function EventDetails({ event }: { event: SchoolEvent }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { timeZone } = useSchool();
  const { id, startsAt, endsAt, capacity, description } = event;
  const isOpen = !event.isPast && !event.isCancelled;
  const endsOnLaterDay = formatDate(startsAt) !== formatDate(endsAt);

  return (
    <Column gap={metrics.cardGap}>
      <Card>
        <EventSummary event={event} isDetail />
        <Row>
          <AvailabilityChip event={event} />
        </Row>
        <LabeledValues entries={{ Fecha: formatDate(startsAt, 'PPPP') }} />
        <LabeledValues
          entries={{
            Comienza: formatScheduledTime(startsAt, timeZone),
            Termina: joinDetails(
              endsOnLaterDay && formatDate(endsAt, 'd MMM'),
              formatScheduledTime(endsAt, timeZone),
            ),
            Capacidad: capacity === null ? null : formatCount(capacity, 'persona'),
          }}
        />
        <LabeledValues entries={{ Lugar: event.place }} />
        {isOpen && (
          <Button
            label="Agregar al calendario"
            icon="calendar"
            variant="outline"
            requiresNetwork
            onPress={() =>
              downloadFile(eventEndpoints.getEventCalendar, { params: { id } }, 'evento.ics')
            }
          />
        )}
        {isAdmin && (
          <Button
            label="Control de ingreso"
            icon="checklist"
            onPress={() => navigation.navigate('CheckIn', { id })}
          />
        )}
      </Card>
      {isOpen && <RsvpControl event={event} />}
      {description !== '' && (
        <Card title="Descripción">
          <Text selectable>{description}</Text>
        </Card>
      )}
      <SectionTitle title={isOpen ? 'Quiénes van' : 'Quiénes confirmaron'} />
    </Column>
  );
}
