import { connectionEndpoints } from '@reencuentro/contracts/connections';
import { useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { renderMemberCard } from '@/components/members/MemberCard';
import { PagedList } from '@/components/ui/PagedList';
import { SearchInput } from '@/components/ui/SearchInput';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/types';
import { memberEntity } from '@/store/members';

export function ConnectionsScreen({ navigation }: ScreenProps<'Connections'>) {
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const connections = usePagedList(memberEntity, connectionEndpoints.listConnections, {
    query: { q },
  });
  return (
    <Screen title="Mis conexiones">
      <PagedList
        list={connections}
        renderItem={renderMemberCard}
        keepsPreviousItems
        header={<SearchInput label="Buscar por nombre" value={text} onChange={setText} />}
        emptyState={{
          icon: 'people',
          title: q ? 'Ninguna conexión tiene ese nombre' : 'Aún no tienes conexiones',
          message: 'Encuentra a tus compañeros en el directorio y envíales una solicitud.',
          action: {
            label: 'Ir al directorio',
            onPress: () => navigation.popTo('Tabs', { screen: 'Directory' }),
          },
        }}
      />
    </Screen>
  );
}
