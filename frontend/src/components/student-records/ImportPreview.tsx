import type { ImportReport } from '@reencuentro/contracts/student-records';

import { getErrorMessage } from '@/api/error-messages';
import { hasErrorCode } from '@/api/request-error';
import { CardColumns } from '@/components/admin-users/CardColumns';
import { Figures } from '@/components/admin-users/Figures';
import { StatusLine } from '@/components/admin-users/StatusLine';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { PickedMedia } from '@/services/types';
import { uploadRecordFile } from '@/store/student-records';
import { formatCount } from '@/utils/text';
import { showToast } from '@/utils/toast';

import { ColumnChoiceCard } from './ColumnChoiceCard';
import { RecordSummary } from './RecordSummary';
import { RowProblemsCard } from './RowProblemsCard';
import { useImportPreview } from './useImportPreview';

const missingFieldMessages = {
  fullName: 'Indica qué columna tiene el nombre completo, o cuáles tienen nombres y apellidos.',
  gradYear: 'Indica qué columna tiene la promoción, o elige una para todo el archivo.',
};

function countChanges(report: ImportReport | undefined): number {
  return report ? report.addedCount + report.updatedCount : 0;
}

function SummaryCard({ fileName, report }: { fileName: string; report: ImportReport }) {
  const { missingFields, skippedSheetNames, unchangedCount } = report;
  return (
    <Card title="Vista previa">
      <Text color="secondaryText">{`Aún no se ha guardado nada de «${fileName}».`}</Text>
      {missingFields.map((field) => (
        <StatusLine key={field} tone="warning" text={missingFieldMessages[field]} />
      ))}
      {missingFields.length === 0 && (
        <Figures
          entries={{
            Nuevos: report.addedCount,
            Cambian: report.updatedCount,
            Iguales: unchangedCount,
            Omitidos: report.skippedCount,
          }}
        />
      )}
      {unchangedCount > 0 && countChanges(report) === 0 && (
        <StatusLine tone="positive" text="El padrón ya tiene estos registros." />
      )}
      {skippedSheetNames.length > 0 && (
        <StatusLine
          tone="warning"
          text={`Hojas omitidas, sin columna de nombre o de promoción: ${skippedSheetNames.join(', ')}`}
        />
      )}
    </Card>
  );
}

export function ImportPreview({ file, onClose }: { file: PickedMedia; onClose: () => void }) {
  const { report, error, choice, setChoice, isLoading } = useImportPreview(file);

  async function importFile() {
    const changeCount = countChanges(await uploadRecordFile(file, { ...choice, dryRun: false }));
    showToast(formatCount(changeCount, 'registro importado', 'registros importados'));
    onClose();
  }

  const footer = (
    <ButtonRow
      buttons={[
        { label: 'Cancelar', variant: 'outline', onPress: onClose },
        {
          label: 'Importar',
          isBusy: isLoading,
          isDisabled: !isLoading && countChanges(report) === 0,
          requiresNetwork: true,
          onPress: importFile,
        },
      ]}
    />
  );
  return (
    <Screen title="Importar padrón" isWide footer={footer}>
      <ScrollContent>
        {!report && isLoading && <SkeletonCards count={2} />}
        {!report && !isLoading && (
          <EmptyState
            icon="alert"
            title={`No pudimos revisar «${file.name}»`}
            message={getErrorMessage(error)}
            action={
              hasErrorCode(error, 'offline') && {
                label: 'Reintentar',
                variant: 'outline',
                onPress: () => setChoice({ ...choice }),
              }
            }
          />
        )}
        {report && (
          <CardColumns
            first={
              <>
                <SummaryCard fileName={file.name} report={report} />
                <RowProblemsCard report={report} />
                {report.sampleRecords.length > 0 && (
                  <Card title="Primeros registros">
                    {report.sampleRecords.map((record, index) => (
                      <RecordSummary key={index} record={record} />
                    ))}
                  </Card>
                )}
              </>
            }
            second={<ColumnChoiceCard report={report} choice={choice} onChange={setChoice} />}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
