import { type Attendee, eventEndpoints } from '@reencuentro/contracts/events';

import { EventActions } from '@/components/events/EventActions';
import { EventDetails } from '@/components/events/EventDetails';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { HeadlineRow } from '@/components/members/HeadlineRow';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { usePagedList } from '@/hooks/usePagedList';
import { useEntityQuery } from '@/hooks/useQuery';
import type { ScreenProps } from '@/navigation/types';
import { defineEntityType } from '@/store/cache';
import { eventEntity } from '@/store/events';
import { formatGradYear } from '@/utils/text';

const attendeeEntity = defineEntityType<Attendee>('attendee');

function renderAttendee(attendee: Attendee) {
  return (
    <Card>
      <HeadlineRow member={attendee} details={[formatGradYear(attendee)]}>
        {attendee.isConnection && <Chip label="Conexión" tone="positive" />}
      </HeadlineRow>
    </Card>
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const { id } = route.params;
  const eventQuery = useEntityQuery(eventEntity, eventEndpoints.getEvent, id);
  const attendees = usePagedList(attendeeEntity, eventEndpoints.listAttendees, { params: { id } });
  const event = eventQuery.data;
  return (
    <Screen title="Evento" actions={event && <EventActions event={event} />}>
      {event ? (
        <PagedList
          list={attendees}
          renderItem={renderAttendee}
          gap={10}
          header={<EventDetails event={event} />}
          emptyState={{ icon: 'people', title: 'No hay asistentes confirmados' }}
        />
      ) : (
        <ScrollContent>
          <QueryView query={eventQuery} notFoundTitle="Este evento ya no está disponible" />
        </ScrollContent>
      )}
    </Screen>
  );
}
