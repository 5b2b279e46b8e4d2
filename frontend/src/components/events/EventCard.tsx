import { useNavigation } from '@react-navigation/native';
import type { RsvpAnswer, SchoolEvent } from '@reencuentro/contracts/events';

import { Card } from '@/components/ui/Card';
import { Chip, type ChipProps } from '@/components/ui/Chip';
import { LabeledValues } from '@/components/ui/LabeledValues';
import { Row } from '@/components/ui/Stack';
import { useSchool } from '@/store/settings';
import { formatDate } from '@/utils/dates';
import { formatScheduledTime } from '@/utils/time-zones';

import { AvailabilityChip, EventSummary } from './EventSummary';

const answerChips: Record<RsvpAnswer, ChipProps> = {
  going: { label: 'Asistirás', tone: 'positive', icon: 'check' },
  maybe: { label: 'Tal vez asistas', icon: 'question' },
  no: { label: 'No irás', icon: 'x' },
};

export function EventCard({ event }: { event: SchoolEvent }) {
  const navigation = useNavigation();
  const { timeZone } = useSchool();
  return (
    <Card onPress={() => navigation.navigate('Event', { id: event.id })}>
      <EventSummary event={event} />
      <LabeledValues
        columnCount={2}
        entries={{
          Fecha: formatDate(event.startsAt, 'EEE d MMM yyyy'),
          Hora: formatScheduledTime(event.startsAt, timeZone),
          Lugar: event.place,
        }}
      />
      <Row canWrap>
        {event.answer && !event.isPast && !event.isCancelled && (
          <Chip {...answerChips[event.answer]} />
        )}
        <AvailabilityChip event={event} />
      </Row>
    </Card>
  );
}
