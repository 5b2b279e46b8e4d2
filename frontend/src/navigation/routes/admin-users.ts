import { linkPaths } from '@reencuentro/contracts/links';

import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Approvals: undefined;
  }
}

export const adminUserRoutes: RouteTable = {
  Approvals: {
    path: linkPaths.approvals,
    title: 'Solicitudes de ingreso',
    isAdminOnly: true,
    component: createLazyScreen(
      async () => (await import('@/screens/admin-users/ApprovalsScreen')).ApprovalsScreen,
    ),
  },
};
