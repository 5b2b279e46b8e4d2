import { checkInEndpoints, type GuestQuery } from '@reencuentro/contracts/check-ins';
import { eventEndpoints, type SchoolEvent } from '@reencuentro/contracts/events';
import { lazy, Suspense, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { downloadFile } from '@/api/files';
import { CheckInCodeDialog } from '@/components/events/CheckInCodeDialog';
import { CheckInOutcome } from '@/components/events/CheckInOutcome';
import { GuestCard } from '@/components/events/GuestCard';
import { GuestCountsCard } from '@/components/events/GuestCountsCard';
import { useCheckInController } from '@/components/events/useCheckInController';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { SearchInput } from '@/components/ui/SearchInput';
import { type Option, SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedList } from '@/hooks/usePagedList';
import { useEntityQuery } from '@/hooks/useQuery';
import type { ScreenProps } from '@/navigation/types';
import { guestEntity } from '@/store/check-ins';
import { eventEntity } from '@/store/events';
import { formatDate } from '@/utils/dates';

const QrScanner = lazy(() => import('@/components/events/QrScanner'));

const filterOptions: Option<GuestQuery['filter']>[] = [
  { value: 'all', label: 'Todos' },
  { value: 'expected', label: 'Faltan' },
  { value: 'checkedIn', label: 'Ingresaron' },
];

const emptyStates = {
  all: {
    icon: 'people',
    title: 'Nadie ha confirmado',
    message: 'Busca por su nombre a cualquier miembro para registrar su ingreso.',
  },
  expected: { icon: 'check-circle', title: 'No falta nadie por llegar' },
  checkedIn: { icon: 'sign-in', title: 'Aún no ha ingresado nadie' },
  search: {
    icon: 'search',
    title: 'No encontramos a nadie',
    message: 'Revisa el nombre y el filtro elegido.',
  },
} as const;

function exportGuests({ id, startsAt }: SchoolEvent): Promise<void> {
  return downloadFile(
    checkInEndpoints.exportGuests,
    { params: { id } },
    `asistentes-${formatDate(startsAt, 'yyyy-MM-dd')}.csv`,
  );
}

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>) {
  const { id } = route.params;
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<GuestQuery['filter']>('all');
  const [overlay, setOverlay] = useState<'scanner' | 'code'>();
  const q = useDebouncedValue(searchText.trim());
  const controller = useCheckInController(id);
  const guests = usePagedList(guestEntity, checkInEndpoints.listGuests, {
    params: { id },
    query: { q, filter },
  });
  const eventQuery = useEntityQuery(eventEntity, eventEndpoints.getEvent, id);
  const event = eventQuery.data;
  // With large text, the outcome can be taller than the window.
  const maxFooterHeight = useWindowDimensions().height / 2;
  const closeOverlay = () => setOverlay(undefined);
  const outcome = controller.attempt && <CheckInOutcome controller={controller} />;

  function openOverlay(name: typeof overlay) {
    controller.dismissAttempt();
    setOverlay(name);
  }

  return (
    <Screen
      title="Control de ingreso"
      isWide
      actions={
        event && (
          <IconButton icon="download" label="Exportar lista" onPress={() => exportGuests(event)} />
        )
      }
      footer={
        !overlay &&
        outcome && <ScrollView style={{ maxHeight: maxFooterHeight }}>{outcome}</ScrollView>
      }
    >
      {event ? (
        <PagedList
          list={guests}
          renderItem={(guest) => <GuestCard guest={guest} controller={controller} />}
          gap={10}
          keepsPreviousItems
          emptyState={emptyStates[q ? 'search' : filter]}
          header={
            <>
              <GuestCountsCard event={event}>
                <ButtonRow
                  buttons={[
                    {
                      label: 'Escanear QR',
                      requiresNetwork: true,
                      onPress: () => openOverlay('scanner'),
                    },
                    {
                      label: 'Escribir código',
                      variant: 'outline',
                      requiresNetwork: true,
                      onPress: () => openOverlay('code'),
                    },
                  ]}
                />
              </GuestCountsCard>
              <SearchInput
                label="Buscar asistente"
                placeholder="Nombre o n.º de socio"
                value={searchText}
                onChange={setSearchText}
              />
              <SegmentedControl
                label="Estado del ingreso"
                options={filterOptions}
                value={filter}
                onChange={setFilter}
              />
            </>
          }
        />
      ) : (
        <ScrollContent>
          <QueryView query={eventQuery} />
        </ScrollContent>
      )}
      {overlay === 'code' && (
        <CheckInCodeDialog onSubmit={controller.submitTypedCode} onClose={closeOverlay} />
      )}
      {overlay === 'scanner' && (
        <Sheet title="Escanear credenciales" onClose={closeOverlay}>
          <Suspense>
            <QrScanner onScan={controller.submitScannedCode} />
          </Suspense>
          {outcome ?? (
            <Text color="secondaryText" align="center">
              Apunta la cámara al QR de cada credencial.
            </Text>
          )}
        </Sheet>
      )}
    </Screen>
  );
}
