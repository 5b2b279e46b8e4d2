import { linkPaths } from '@reencuentro/contracts/links';

import { createLazyScreen } from '@/navigation/lazy-screen';
import type { RouteTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface RouteParams {
    Credential: undefined;
  }
}

export const credentialRoutes: RouteTable = {
  Credential: {
    path: linkPaths.credential,
    title: 'Credencial',
    component: createLazyScreen(
      async () => (await import('@/screens/credentials/CredentialScreen')).CredentialScreen,
    ),
  },
};
