import { linkPaths } from '@reencuentro/contracts/links';

import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Approvals: { queue?: string; match?: string } | undefined;
    ManagedMembers: { group?: string } | undefined;
    AuditLog: undefined;
  }
}

export const importAdminScreens = () => import('@/screens/admin-users');

export const adminUserRoutes: RouteTable = {
  Approvals: {
    path: linkPaths.approvals,
    title: 'Solicitudes',
    isAdminOnly: true,
    component: createLazyScreen(async () => (await importAdminScreens()).ApprovalsScreen),
  },
  ManagedMembers: {
    path: '/admin/members',
    title: 'Miembros',
    isAdminOnly: true,
    component: createLazyScreen(async () => (await importAdminScreens()).ManagedMembersScreen),
  },
  AuditLog: {
    path: '/admin/audit-log',
    title: 'Registro de actividad',
    isAdminOnly: true,
    component: createLazyScreen(async () => (await importAdminScreens()).AuditLogScreen),
  },
};
