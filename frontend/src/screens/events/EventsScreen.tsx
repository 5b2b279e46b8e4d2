import { useNavigation } from '@react-navigation/native';
import type { EventPeriod, SchoolEvent } from '@reencuentro/contracts/events';
import { useState } from 'react';

import { EventCard } from '@/components/events/EventCard';
import { useEventList } from '@/components/events/useEventList';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { type Option, SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import { useIsAdmin } from '@/store/session';

const periodOptions: Option<EventPeriod>[] = [
  { value: 'upcoming', label: 'Próximos' },
  { value: 'past', label: 'Pasados' },
];

const emptyStates = {
  upcoming: {
    icon: 'calendar',
    title: 'No hay eventos próximos',
    message: 'Te avisaremos cuando haya uno nuevo.',
  },
  past: {
    icon: 'history',
    title: 'Aún no hay eventos pasados',
    message: 'Aquí quedarán los encuentros que ya terminaron.',
  },
} as const;

function renderEvent(event: SchoolEvent) {
  return <EventCard event={event} />;
}

export function EventsScreen() {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const events = useEventList(period);
  return (
    <Screen>
      <PagedList
        list={events}
        renderItem={renderEvent}
        emptyState={{
          ...emptyStates[period],
          action: period === 'upcoming' && {
            label: 'Ver eventos pasados',
            variant: 'outline',
            onPress: () => setPeriod('past'),
          },
        }}
        header={
          <>
            <TabHeader title="Eventos" />
            <Row justify="space-between" canWrap>
              <SegmentedControl
                label="Período"
                options={periodOptions}
                value={period}
                onChange={setPeriod}
              />
              {isAdmin && (
                <Button
                  label="Crear"
                  accessibilityLabel="Crear evento"
                  icon="plus"
                  size="small"
                  onPress={() => navigation.navigate('EventForm')}
                />
              )}
            </Row>
          </>
        }
      />
    </Screen>
  );
}
