import { memberEndpoints } from '@reencuentro/contracts/members';

import { Screen } from '@/components/layout/Screen';
import { renderMemberCard } from '@/components/members/MemberCard';
import { PagedList } from '@/components/ui/PagedList';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/types';
import { useGoBack } from '@/navigation/useGoBack';
import { memberEntity } from '@/store/members';

export function MutualConnectionsScreen({ route }: ScreenProps<'MutualConnections'>) {
  const goBack = useGoBack();
  const members = usePagedList(memberEntity, memberEndpoints.listMutualConnections, {
    params: { id: route.params.id },
  });
  return (
    <Screen title="Conexiones en común">
      <PagedList
        list={members}
        renderItem={renderMemberCard}
        emptyState={{
          icon: 'people',
          title: 'No tienen conexiones en común',
          action: { label: 'Regresar', variant: 'outline', onPress: goBack },
        }}
      />
    </Screen>
  );
}
