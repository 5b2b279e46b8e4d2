import { adminUserEndpoints } from '@reencuentro/contracts/admin-users';
import { BYTES_PER_MEGABYTE } from '@reencuentro/contracts/media';
import {
  type ColumnChoice,
  type ImportReport,
  MAX_IMPORT_MEGABYTES,
  type RecordImport,
  type StudentRecord,
  studentRecordEndpoints,
} from '@reencuentro/contracts/student-records';

import { callApi } from '@/api/client';
import { PROCESSING_TIMEOUT_MS, uploadFile } from '@/api/files';
import { RequestError } from '@/api/request-error';
import type { PickedMedia } from '@/services/types';

import { defineEntityType, invalidateQueries, removeEntity } from './cache';

export const studentRecordEntity = defineEntityType<StudentRecord>('studentRecord');
export const recordImportEntity = defineEntityType<RecordImport>('recordImport');

function invalidateRecordQueries(): void {
  invalidateQueries(
    studentRecordEndpoints.listStudentRecords,
    studentRecordEndpoints.listRecordImports,
    adminUserEndpoints.listUsers,
    adminUserEndpoints.getOverview,
  );
}

export async function uploadRecordFile(
  file: PickedMedia,
  { dryRun, columns, gradYear }: ColumnChoice & { dryRun: boolean },
  signal?: AbortSignal,
): Promise<ImportReport> {
  if ((file.byteCount ?? 0) > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE)
    throw new RequestError('record_file_too_large');
  const query = { columns: columns?.join(), gradYear, dryRun: String(dryRun), fileName: file.name };
  const report = await uploadFile(studentRecordEndpoints.importStudentRecords, { query }, file, {
    signal,
  });
  if (report.importId) invalidateRecordQueries();
  return report;
}

export async function deleteRecord(id: string): Promise<void> {
  await callApi(studentRecordEndpoints.deleteStudentRecord, { params: { id } });
  removeEntity(studentRecordEntity, id);
  invalidateRecordQueries();
}

export async function undoImport(id: string): Promise<void> {
  // Undoing a file of the maximum size takes about as long as importing it.
  await callApi(
    studentRecordEndpoints.undoRecordImport,
    { params: { id } },
    { timeout: PROCESSING_TIMEOUT_MS },
  );
  removeEntity(recordImportEntity, id);
  invalidateRecordQueries();
}
