import { type StudentRecord, studentRecordEndpoints } from '@reencuentro/contracts/student-records';

import { useColumnCount } from '@/components/admin-users/useColumnCount';
import { useSearchText } from '@/components/admin-users/useSearchText';
import { Screen } from '@/components/layout/Screen';
import { RecordSummary } from '@/components/student-records/RecordSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { PagedList } from '@/components/ui/PagedList';
import { SearchInput } from '@/components/ui/SearchInput';
import { Column, Row } from '@/components/ui/Stack';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/types';
import { deleteRecord, studentRecordEntity } from '@/store/student-records';

function renderRecord(record: StudentRecord) {
  return (
    <Card role="article" fillsCell>
      <Row>
        <Column isFlexible>
          <RecordSummary record={record} />
        </Column>
        <OverflowMenu
          label={`Opciones de ${record.fullName}`}
          isInCard
          items={[
            {
              icon: 'trash',
              label: 'Eliminar del padrón',
              isDestructive: true,
              confirmation: {
                title: '¿Eliminar este registro?',
                message: `Si ${record.fullName} tiene una cuenta, la conserva.`,
                confirmLabel: 'Eliminar',
              },
              onPress: () => deleteRecord(record.id),
            },
          ]}
        />
      </Row>
    </Card>
  );
}

export function StudentRecordsScreen({ navigation }: ScreenProps<'StudentRecords'>) {
  const search = useSearchText();
  const records = usePagedList(studentRecordEntity, studentRecordEndpoints.listStudentRecords, {
    query: { q: search.q },
  });
  const openImports = () => navigation.navigate('RecordImport');
  return (
    <Screen title="Padrón" isWide>
      <PagedList
        list={records}
        renderItem={renderRecord}
        columnCount={useColumnCount()}
        gap={12}
        keepsPreviousItems
        header={
          <>
            <SearchInput
              label="Buscar en el padrón"
              placeholder="Nombre, año, n.º o correo"
              {...search.inputProps}
            />
            <Row>
              <Button
                label="Importar o deshacer"
                icon="upload"
                variant="outline"
                size="small"
                onPress={openImports}
              />
            </Row>
          </>
        }
        emptyState={
          search.emptyState ?? {
            icon: 'database',
            title: 'El padrón está vacío',
            message: 'Importa la lista de exalumnos y verás qué solicitudes coinciden con ella.',
            action: { label: 'Importar padrón', onPress: openImports },
          }
        }
      />
    </Screen>
  );
}
