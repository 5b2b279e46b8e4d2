import { adminUserEndpoints, type Overview } from '@reencuentro/contracts/admin-users';

import { CardColumns } from '@/components/admin-users/CardColumns';
import { Figures } from '@/components/admin-users/Figures';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { GradYearChart } from '@/components/more/GradYearChart';
import { useWaitingWork } from '@/components/more/useWaitingWork';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { QueryView } from '@/components/ui/QueryView';
import { useQuery } from '@/hooks/useQuery';
import type { ScreenProps } from '@/navigation/types';

function renderOverview({ memberCount, suspendedCount, recordCount, membersByGradYear }: Overview) {
  return (
    <>
      <Card title="La comunidad">
        <Figures
          entries={{
            Miembros: memberCount,
            Suspendidos: suspendedCount,
            'En el padrón': recordCount,
          }}
        />
      </Card>
      <Card title="Miembros por promoción" gap={4}>
        <GradYearChart classes={membersByGradYear} />
      </Card>
    </>
  );
}

export function AdminScreen({ navigation }: ScreenProps<'Admin'>) {
  const waitingWork = useWaitingWork();
  const overview = useQuery(adminUserEndpoints.getOverview, {});
  const menu = (
    <>
      <Card title="Por revisar" gap={0}>
        <MenuRow
          icon="person-add"
          label="Solicitudes de ingreso"
          badgeCount={waitingWork.pendingCount}
          onPress={() => navigation.navigate('Approvals')}
        />
        <MenuRow
          icon="pencil"
          label="Cambios de datos"
          badgeCount={waitingWork.changeRequestCount}
          onPress={() => navigation.navigate('Approvals', { queue: 'changes' })}
        />
        <MenuRow
          icon="report"
          label="Reportes"
          badgeCount={waitingWork.reportCount}
          onPress={() => navigation.navigate('Reports')}
        />
      </Card>
      <Card title="Personas" gap={0}>
        <MenuRow
          icon="people"
          label="Miembros"
          onPress={() => navigation.navigate('ManagedMembers')}
        />
        <MenuRow
          icon="database"
          label="Padrón"
          onPress={() => navigation.navigate('StudentRecords')}
        />
        <MenuRow
          icon="history"
          label="Registro de actividad"
          onPress={() => navigation.navigate('AuditLog')}
        />
      </Card>
      <Card title="Contenido" gap={0}>
        <MenuRow
          icon="calendar"
          label="Crear un evento"
          onPress={() => navigation.navigate('EventForm')}
        />
        <MenuRow
          icon="image"
          label="Crear un álbum"
          onPress={() => navigation.navigate('AlbumForm')}
        />
        <MenuRow
          icon="trophy"
          label="Crear un torneo"
          onPress={() => navigation.navigate('TournamentForm')}
        />
        <MenuRow
          icon="briefcase"
          label="Publicar una oportunidad"
          onPress={() => navigation.navigate('OpportunityForm')}
        />
      </Card>
    </>
  );
  return (
    <Screen title="Administración" isWide>
      <ScrollContent>
        <CardColumns
          first={menu}
          second={<QueryView query={overview}>{renderOverview}</QueryView>}
        />
      </ScrollContent>
    </Screen>
  );
}
