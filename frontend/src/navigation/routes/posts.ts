import { linkPaths } from '@reencuentro/contracts/links';

import type { RouteTable, TabDefinition } from '@/navigation/types';
import { ComposeScreen } from '@/screens/posts/ComposeScreen';
import { PostScreen } from '@/screens/posts/PostScreen';
import { WallScreen } from '@/screens/posts/WallScreen';

declare module '@/navigation/types' {
  interface RouteParams {
    Compose: { tournamentId: string } | undefined;
    Post: { id: string };
  }
}

export const wallTab: TabDefinition = {
  name: 'Wall',
  path: linkPaths.wall,
  title: 'Muro',
  icon: 'home',
  component: WallScreen,
};

export const postRoutes: RouteTable = {
  Compose: { path: '/compose', title: 'Nueva publicación', component: ComposeScreen },
  Post: { path: linkPaths.post, title: 'Publicación', component: PostScreen },
};
