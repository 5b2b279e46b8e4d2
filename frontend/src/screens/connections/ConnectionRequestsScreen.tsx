import { connectionEndpoints, type RequestDirection } from '@reencuentro/contracts/connections';
import type { Member } from '@reencuentro/contracts/members';

import { Screen } from '@/components/layout/Screen';
import { MemberCard } from '@/components/members/MemberCard';
import { PagedList } from '@/components/ui/PagedList';
import { type Option, SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/types';
import { memberEntity } from '@/store/members';

const DIRECTION_OPTIONS: Option<RequestDirection>[] = [
  { value: 'received', label: 'Recibidas' },
  { value: 'sent', label: 'Enviadas' },
];

const EMPTY_MESSAGES: Record<RequestDirection, string> = {
  received: 'Cuando alguien quiera conectar contigo, lo verás aquí.',
  sent: 'Aquí verás las que envíes, hasta que las acepten.',
};

function renderRequest(member: Member) {
  return <MemberCard member={member} canDecline />;
}

export function ConnectionRequestsScreen({ navigation, route }: ScreenProps<'ConnectionRequests'>) {
  const direction = route.params?.direction === 'sent' ? 'sent' : 'received';
  const requests = usePagedList(memberEntity, connectionEndpoints.listConnectionRequests, {
    query: { direction },
  });
  return (
    <Screen title="Solicitudes">
      <PagedList
        list={requests}
        renderItem={renderRequest}
        header={
          <SegmentedControl
            label="Solicitudes"
            options={DIRECTION_OPTIONS}
            value={direction}
            onChange={(value) => navigation.setParams({ direction: value })}
          />
        }
        emptyState={{
          icon: 'person-add',
          title: 'No tienes solicitudes pendientes',
          message: EMPTY_MESSAGES[direction],
          action: {
            label: 'Buscar compañeros',
            onPress: () => navigation.popTo('Tabs', { screen: 'Directory' }),
          },
        }}
      />
    </Screen>
  );
}
