import { linkPaths } from '@reencuentro/contracts/links';
import type { CaseStatus } from '@reencuentro/contracts/moderation';

import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Reports: { status?: CaseStatus } | undefined;
    BlockedMembers: undefined;
  }
}

const importScreens = () => import('@/screens/moderation');

export const moderationRoutes: RouteTable = {
  Reports: {
    path: linkPaths.reports,
    title: 'Reportes',
    isAdminOnly: true,
    component: createLazyScreen(async () => (await importScreens()).ReportsScreen),
  },
  BlockedMembers: {
    path: '/account/blocked',
    title: 'Personas bloqueadas',
    component: createLazyScreen(async () => (await importScreens()).BlockedMembersScreen),
  },
};
