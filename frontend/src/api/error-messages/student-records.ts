import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@reencuentro/contracts/student-records';

import { formatNumber } from '@/utils/text';

export const studentRecordErrorMessages = {
  record_columns_missing: 'Indica qué columnas tienen el nombre y la promoción.',
  empty_record_file: 'El archivo está vacío.',
  record_file_too_large: `El archivo es demasiado grande. Divídelo en partes de hasta ${formatNumber(MAX_IMPORT_ROW_COUNT)} filas y ${MAX_IMPORT_MEGABYTES} MB.`,
  unreadable_record_file:
    'No pudimos leer el archivo. Guárdalo como Excel (.xlsx) sin contraseña o como CSV UTF-8.',
};
