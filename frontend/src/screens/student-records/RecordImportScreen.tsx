import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  type RecordImport,
  studentRecordEndpoints,
} from '@reencuentro/contracts/student-records';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useColumnCount } from '@/components/admin-users/useColumnCount';
import { Screen } from '@/components/layout/Screen';
import { ImportPreview } from '@/components/student-records/ImportPreview';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { PagedList } from '@/components/ui/PagedList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePagedList } from '@/hooks/usePagedList';
import { pickSpreadsheet } from '@/services/document-picker';
import { releaseFile } from '@/services/local-files';
import type { PickedMedia } from '@/services/types';
import { recordImportEntity, undoImport } from '@/store/student-records';
import { formatDate } from '@/utils/dates';
import { formatCount, formatNumber, joinDetails } from '@/utils/text';
import { showToast } from '@/utils/toast';

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1, flexBasis: 180 } });

async function confirmUndo({ id }: RecordImport) {
  const isConfirmed = await requestConfirmation({
    title: '¿Deshacer esta importación?',
    message:
      'Se eliminarán los registros que agregó, aunque un archivo posterior los repita, y los que cambió volverán a como estaban. Ninguna cuenta cambia.',
    confirmLabel: 'Deshacer',
  });
  if (!isConfirmed) return;
  await undoImport(id);
  showToast('Importación deshecha');
}

function renderImport(recordImport: RecordImport) {
  const { fileName, addedCount, updatedCount, createdAt } = recordImport;
  return (
    <Card role="article">
      <Row canWrap justify="flex-end">
        <Column style={styles.summary}>
          <Text weight="semibold">{fileName ?? 'Archivo sin nombre'}</Text>
          <Text variant="caption" color="secondaryText">
            {joinDetails(
              formatDate(createdAt, 'd MMM yyyy, HH:mm'),
              formatCount(addedCount, 'nuevo'),
              updatedCount > 0 && formatCount(updatedCount, 'actualizado'),
            )}
          </Text>
        </Column>
        <Button
          label="Deshacer"
          variant="danger"
          size="small"
          requiresNetwork
          onPress={() => confirmUndo(recordImport)}
        />
      </Row>
    </Card>
  );
}

export function RecordImportScreen() {
  const [file, setFile] = useState<PickedMedia>();
  const columnCount = useColumnCount();
  const imports = usePagedList(recordImportEntity, studentRecordEndpoints.listRecordImports, {});
  useEffect(() => () => file && releaseFile(file), [file]);

  if (file) return <ImportPreview file={file} onClose={() => setFile(undefined)} />;
  return (
    <Screen title="Importar padrón" isWide>
      <PagedList
        list={imports}
        renderItem={renderImport}
        columnCount={columnCount}
        header={
          <>
            <Card title="Sube la lista del colegio">
              <Text>
                Sirve tal como la guardas, con el nombre y la promoción de cada persona. Si trae el
                n.º de alumno y el correo, mejor. Verás una vista previa antes de guardar.
              </Text>
              <Text variant="caption" color="secondaryText">
                {`Excel (.xlsx) o CSV, hasta ${formatNumber(MAX_IMPORT_ROW_COUNT)} filas y ${MAX_IMPORT_MEGABYTES} MB.`}
              </Text>
              <Row>
                <Button
                  label="Elegir archivo"
                  icon="upload"
                  requiresNetwork
                  onPress={async () => setFile(await pickSpreadsheet())}
                />
              </Row>
            </Card>
            <SectionTitle title="Archivos importados" marginTop={8} />
          </>
        }
        emptyState={{
          icon: 'history',
          title: 'Aún no has importado ningún archivo',
          message: 'Aquí podrás deshacer una importación equivocada.',
        }}
      />
    </Screen>
  );
}
