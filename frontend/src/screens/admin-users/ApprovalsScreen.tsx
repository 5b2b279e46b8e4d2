import { adminUserEndpoints } from '@reencuentro/contracts/admin-users';
import type { User } from '@reencuentro/contracts/users';
import { useState } from 'react';

import { ApplicantCard } from '@/components/admin-users/ApplicantCard';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/ui/PagedList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePagedList } from '@/hooks/usePagedList';
import { useQuery } from '@/hooks/useQuery';
import { userEntity } from '@/store/admin-users';

const emptyStates = {
  pending: {
    icon: 'check-circle',
    title: 'No hay solicitudes pendientes',
    message: 'Las nuevas aparecerán aquí.',
  },
  rejected: { icon: 'inbox', title: 'No hay solicitudes rechazadas' },
} as const;

function renderApplicant(applicant: User) {
  return <ApplicantCard applicant={applicant} />;
}

export function ApprovalsScreen() {
  const [status, setStatus] = useState<keyof typeof emptyStates>('pending');
  const applicants = usePagedList(userEntity, adminUserEndpoints.listUsers, { query: { status } });
  const pendingCount = useQuery(adminUserEndpoints.countApplicants, {}).data?.pendingCount;
  return (
    <Screen title="Solicitudes de ingreso" isWide>
      <PagedList
        list={applicants}
        renderItem={renderApplicant}
        header={
          <SegmentedControl
            label="Estado de la solicitud"
            value={status}
            onChange={setStatus}
            options={[
              {
                value: 'pending',
                label: pendingCount ? `Pendientes (${pendingCount})` : 'Pendientes',
              },
              { value: 'rejected', label: 'Rechazadas' },
            ]}
          />
        }
        emptyState={emptyStates[status]}
      />
    </Screen>
  );
}
