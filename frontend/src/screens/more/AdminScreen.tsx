import { adminUserEndpoints } from '@reencuentro/contracts/admin-users';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { useQuery } from '@/hooks/useQuery';
import type { ScreenProps } from '@/navigation/types';

export function AdminScreen({ navigation }: ScreenProps<'Admin'>) {
  const applicantCount = useQuery(adminUserEndpoints.countApplicants, {});
  return (
    <Screen title="Administración" isWide>
      <ScrollContent>
        <Card title="Personas" gap={0}>
          <MenuRow
            icon="person-add"
            label="Solicitudes de ingreso"
            badgeCount={applicantCount.data?.pendingCount}
            onPress={() => navigation.navigate('Approvals')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
