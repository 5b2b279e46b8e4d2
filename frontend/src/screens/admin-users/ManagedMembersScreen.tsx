import { adminUserEndpoints, type ManagedUser } from '@reencuentro/contracts/admin-users';

import { downloadFile } from '@/api/files';
import { ManagedMemberCard } from '@/components/admin-users/ManagedMemberCard';
import { useColumnCount } from '@/components/admin-users/useColumnCount';
import { useSearchText } from '@/components/admin-users/useSearchText';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { SearchInput } from '@/components/ui/SearchInput';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/types';
import { managedUserEntity } from '@/store/admin-users';

const GROUPS = [
  { value: 'active', label: 'Activos', filters: { status: 'approved' } },
  { value: 'suspended', label: 'Suspendidos', filters: { status: 'suspended' } },
  { value: 'admins', label: 'Oficina', filters: { role: 'admin' } },
] as const;

function renderMember(member: ManagedUser) {
  return <ManagedMemberCard member={member} />;
}

export function ManagedMembersScreen({ route, navigation }: ScreenProps<'ManagedMembers'>) {
  const group = GROUPS.find(({ value }) => value === route.params?.group) ?? GROUPS[0];
  const search = useSearchText();
  const query = { ...group.filters, q: search.q };
  const members = usePagedList(managedUserEntity, adminUserEndpoints.listUsers, {
    query: { ...query, sort: 'name' },
  });
  return (
    <Screen title="Miembros" isWide>
      <PagedList
        list={members}
        renderItem={renderMember}
        columnCount={useColumnCount()}
        keepsPreviousItems={search.q !== undefined}
        header={
          <>
            <SearchInput
              label="Buscar miembros"
              placeholder="Nombre, año, n.º o correo"
              {...search.inputProps}
            />
            <Row canWrap justify="space-between">
              <SegmentedControl
                label="Grupo"
                options={GROUPS}
                value={group.value}
                onChange={(value) => navigation.setParams({ group: value })}
              />
              <Button
                label="Exportar CSV"
                icon="download"
                variant="outline"
                size="small"
                requiresNetwork
                onPress={() =>
                  downloadFile(adminUserEndpoints.exportUsers, { query }, 'miembros.csv')
                }
              />
            </Row>
          </>
        }
        emptyState={search.emptyState ?? { icon: 'people', title: 'No hay nadie en este grupo' }}
      />
    </Screen>
  );
}
