import { type AuditEntry, auditLogEndpoints } from '@reencuentro/contracts/audit-log';

import { useSearchText } from '@/components/admin-users/useSearchText';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { SearchInput } from '@/components/ui/SearchInput';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePagedList } from '@/hooks/usePagedList';
import { defineEntityType } from '@/store/cache';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const auditEntryEntity = defineEntityType<AuditEntry>('auditEntry');

function renderEntry({ actionLabel, targetLabel, actorLabel, createdAt }: AuditEntry) {
  return (
    <Card role="article">
      <Row canWrap gap={4} justify="space-between">
        <Text>
          <Text weight="semibold">{actionLabel}</Text>
          {targetLabel && `: ${targetLabel}`}
        </Text>
        <Text variant="caption" color="secondaryText">
          {joinDetails(actorLabel, formatDate(createdAt, 'd MMM yyyy, HH:mm'))}
        </Text>
      </Row>
    </Card>
  );
}

export function AuditLogScreen() {
  const search = useSearchText();
  const entries = usePagedList(auditEntryEntity, auditLogEndpoints.listAuditEntries, {
    query: { q: search.q },
  });
  return (
    <Screen title="Registro de actividad" isWide>
      <PagedList
        list={entries}
        renderItem={renderEntry}
        gap={12}
        keepsPreviousItems
        header={<SearchInput label="Buscar por persona" {...search.inputProps} />}
        emptyState={
          search.emptyState ?? {
            icon: 'history',
            title: 'Aún no hay actividad',
            message: 'Aquí quedará cada acción de quienes administran la comunidad.',
          }
        }
      />
    </Screen>
  );
}
