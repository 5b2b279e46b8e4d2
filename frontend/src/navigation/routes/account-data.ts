import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Account: undefined;
    DeleteAccount: undefined;
  }
}

const importScreens = () => import('@/screens/account-data');

export const accountDataRoutes: RouteTable = {
  Account: {
    path: '/account',
    title: 'Privacidad y cuenta',
    component: createLazyScreen(async () => (await importScreens()).AccountScreen),
  },
  DeleteAccount: {
    path: '/account/delete',
    title: 'Eliminar cuenta',
    component: createLazyScreen(async () => (await importScreens()).DeleteAccountScreen),
  },
};
