import { studentRecordEndpoints } from '@reencuentro/contracts/student-records';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { importRecordFile } from './file-import';
import { refreshMatchesJob } from './matches';
import { deleteRecord, listImports, listRecords, undoImport } from './service';

export const studentRecordsModule: ServerModule = {
  routes: implementEndpoints(studentRecordEndpoints, {
    importStudentRecords: (context, request) => importRecordFile(context, request, request.query),
    listStudentRecords: (context, { query }) => listRecords(context, query),
    deleteStudentRecord: (context, { params }) => deleteRecord(context, params.id),
    listRecordImports: (context, { query }) => listImports(context, query.cursor),
    undoRecordImport: (context, { params }) => undoImport(context, params.id),
  }),
  jobs: [refreshMatchesJob],
};
