import {
  caseStatusSchema,
  type ModerationCase,
  moderationEndpoints,
} from '@reencuentro/contracts/moderation';

import { Screen } from '@/components/layout/Screen';
import { CaseCard } from '@/components/moderation/CaseCard';
import { PagedList } from '@/components/ui/PagedList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePagedList } from '@/hooks/usePagedList';
import { useQuery } from '@/hooks/useQuery';
import type { ScreenProps } from '@/navigation/types';
import { moderationCaseEntity } from '@/store/moderation';
import { formatNumber } from '@/utils/text';

const emptyStates = {
  open: {
    icon: 'check-circle',
    title: 'No hay reportes pendientes',
    message: 'Te avisaremos cuando alguien reporte algo.',
  },
  hidden: {
    icon: 'eye-closed',
    title: 'No hay contenido oculto',
    message: 'Lo que ocultes quedará aquí, por si quieres restaurarlo.',
  },
  closed: {
    icon: 'inbox',
    title: 'No hay reportes cerrados',
    message: 'Aquí verás lo descartado, lo restaurado y los perfiles suspendidos tras un reporte.',
  },
} as const;

function renderCase(moderationCase: ModerationCase) {
  return <CaseCard moderationCase={moderationCase} />;
}

export function ReportsScreen({ navigation, route }: ScreenProps<'Reports'>) {
  const status = caseStatusSchema.safeParse(route.params?.status).data ?? 'open';
  const cases = usePagedList(moderationCaseEntity, moderationEndpoints.listModerationCases, {
    query: { status },
  });
  const openCount = useQuery(moderationEndpoints.countOpenReports, {}).data?.openCount;
  return (
    <Screen title="Reportes" isWide>
      <PagedList
        list={cases}
        renderItem={renderCase}
        emptyState={emptyStates[status]}
        header={
          <SegmentedControl
            label="Estado del reporte"
            value={status}
            onChange={(value) => navigation.setParams({ status: value })}
            options={[
              {
                value: 'open',
                label: openCount ? `Abiertos (${formatNumber(openCount)})` : 'Abiertos',
              },
              { value: 'hidden', label: 'Ocultos' },
              { value: 'closed', label: 'Cerrados' },
            ]}
          />
        }
      />
    </Screen>
  );
}
