import { adminUserEndpoints, type ManagedUser } from '@reencuentro/contracts/admin-users';
import { useState } from 'react';

import { BulkApprovalBar } from '@/components/admin-users/BulkApprovalBar';
import { Checkbox } from '@/components/admin-users/Checkbox';
import { ReviewCard } from '@/components/admin-users/ReviewCard';
import { useColumnCount } from '@/components/admin-users/useColumnCount';
import { useSearchText } from '@/components/admin-users/useSearchText';
import { Screen } from '@/components/layout/Screen';
import { Chip } from '@/components/ui/Chip';
import { PagedList } from '@/components/ui/PagedList';
import { SearchInput } from '@/components/ui/SearchInput';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { usePagedList } from '@/hooks/usePagedList';
import { useQuery } from '@/hooks/useQuery';
import type { ScreenProps } from '@/navigation/types';
import { reviewedUserEntity } from '@/store/admin-users';
import { getEntity } from '@/store/cache';
import { formatNumber } from '@/utils/text';

const QUEUES = [
  {
    value: 'pending',
    label: 'Pendientes',
    filters: { status: 'pending' },
    emptyTitle: 'No hay solicitudes pendientes',
  },
  {
    value: 'changes',
    label: 'Cambios',
    filters: { hasChangeRequest: 'true' },
    emptyTitle: 'No hay cambios de nombre o promoción por revisar',
  },
  {
    value: 'rejected',
    label: 'Rechazadas',
    filters: { status: 'rejected' },
    emptyTitle: 'No hay solicitudes rechazadas',
  },
] as const;

const MATCH_FILTERS = [
  { value: 'any', label: 'Todas' },
  { value: 'strong', label: 'Coinciden' },
  { value: 'possible', label: 'Dudosas' },
  { value: 'none', label: 'No figuran' },
] as const;

export function ApprovalsScreen({ route, navigation }: ScreenProps<'Approvals'>) {
  const queue = QUEUES.find(({ value }) => value === route.params?.queue) ?? QUEUES[0];
  const match = MATCH_FILTERS.find(({ value }) => value === route.params?.match)?.value ?? 'any';
  const search = useSearchText();
  const columnCount = useColumnCount();
  const users = usePagedList(reviewedUserEntity, adminUserEndpoints.listUsers, {
    query: { ...queue.filters, q: search.q, match: match === 'any' ? undefined : match },
  });
  const counts = useQuery(adminUserEndpoints.countApplicants, {}).data;
  const countsByQueue = {
    pending: counts?.pendingCount,
    changes: counts?.changeRequestCount,
    rejected: 0,
  };

  const [checkedUsers, setCheckedUsers] = useState<ManagedUser[]>([]);
  const selectableIds = new Set(queue.value === 'pending' ? users.ids : []);
  // Only what the list shows can be approved.
  const selection = checkedUsers.filter(({ id }) => selectableIds.has(id));
  const selectedIds = new Set(selection.map(({ id }) => id));

  function renderUser(user: ManagedUser) {
    const checkbox = selectableIds.has(user.id) && (
      <Checkbox
        label={`Seleccionar a ${user.fullName}`}
        isChecked={selectedIds.has(user.id)}
        onChange={(isChecked) =>
          setCheckedUsers(
            isChecked ? [...checkedUsers, user] : checkedUsers.filter(({ id }) => id !== user.id),
          )
        }
      />
    );
    return <ReviewCard user={user} checkbox={checkbox} />;
  }

  const header = (
    <Column gap={12}>
      <SegmentedControl
        label="Tipo de solicitud"
        isFullWidth={columnCount === 1}
        value={queue.value}
        onChange={(value) => navigation.setParams({ queue: value, match: undefined })}
        options={QUEUES.map(({ value, label }) => {
          const count = countsByQueue[value];
          return { value, label: count ? `${label} (${formatNumber(count)})` : label };
        })}
      />
      <SearchInput
        label="Buscar solicitudes"
        placeholder="Nombre, año o correo"
        {...search.inputProps}
      />
      <Row canWrap justify="space-between">
        <Row canWrap role="group" aria-label="Coincidencia con el padrón" style={{ flexShrink: 1 }}>
          {MATCH_FILTERS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              accessibilityLabel={value === match ? `${label}, filtro activo` : label}
              tone={value === match ? 'selected' : 'neutral'}
              onPress={() => navigation.setParams({ match: value })}
            />
          ))}
        </Row>
        {selectableIds.size > 1 && (
          <Checkbox
            label={`Seleccionar estas ${selectableIds.size}`}
            showsLabel
            isChecked={selection.length === selectableIds.size}
            onChange={(isChecked) =>
              setCheckedUsers(
                isChecked
                  ? [...selectableIds].flatMap((id) => getEntity(reviewedUserEntity, id) ?? [])
                  : [],
              )
            }
          />
        )}
      </Row>
    </Column>
  );

  return (
    <Screen
      title="Solicitudes"
      isWide
      footer={
        selection.length > 0 && (
          <BulkApprovalBar applicants={selection} onClear={() => setCheckedUsers([])} />
        )
      }
    >
      <PagedList
        list={users}
        renderItem={renderUser}
        columnCount={columnCount}
        header={header}
        keepsPreviousItems={search.q !== undefined}
        emptyState={
          search.emptyState ?? {
            icon: 'check-circle',
            title: match === 'any' ? queue.emptyTitle : 'No quedan solicitudes con este filtro',
            action: match !== 'any' && {
              label: 'Ver todas',
              variant: 'outline',
              onPress: () => navigation.setParams({ match: undefined }),
            },
          }
        }
      />
    </Screen>
  );
}
