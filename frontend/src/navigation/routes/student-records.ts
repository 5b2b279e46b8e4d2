import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable } from '@/navigation/types';

import { importAdminScreens } from './admin-users';

declare module '@/navigation/types' {
  interface RouteParams {
    StudentRecords: undefined;
    RecordImport: undefined;
  }
}

export const studentRecordRoutes: RouteTable = {
  StudentRecords: {
    path: '/admin/records',
    title: 'Padrón',
    isAdminOnly: true,
    component: createLazyScreen(async () => (await importAdminScreens()).StudentRecordsScreen),
  },
  RecordImport: {
    path: '/admin/records/import',
    title: 'Importar padrón',
    isAdminOnly: true,
    component: createLazyScreen(async () => (await importAdminScreens()).RecordImportScreen),
  },
};
